import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiClient } from './support/client.js';
import { serverFor } from './support/server.js';

const GUESTS = 100;
const A_VISIT = [
  ...[
    '/catalog',
    '/crowd',
    '/me',
    '/taste-profile',
    '/ratings',
    '/recommendations',
    '/itinerary',
    '/bookings',
  ],
  ...['/wineries?priceTier=1', '/wineries/quail', '/slots?offeringId=quail-bar', '/payment-methods'],
];

test('a hundred guests on one address sign in, look around and sign out within the default limits', async (t) => {
  const server = await serverFor(t, { env: { RATE_LIMIT: 'on' } });
  const refused = [];
  for (let room = 0; room < GUESTS; room += 1) {
    const email = `room-${room}@example.com`;
    const requested = await server.guest.post('/auth/code/request', { email, birthDate: '1990-01-01' });
    const verified = await server.guest.post('/auth/code/verify', { email, code: server.codeFor(email) });
    const me = apiClient(server.url, verified.body.token);
    const looks = await Promise.all(A_VISIT.map((path) => me.get(path)));
    const replies = [requested, verified, ...looks, await me.post('/auth/sign-out')];
    refused.push(...replies.filter(({ status }) => status >= 400).map(({ body }) => body.error.code));
  }
  assert.deepEqual(refused, []);
});
