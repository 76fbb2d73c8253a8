// Each folder of fixtures/ holds a database that a release wrote. Never change one: make the migration work.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { HOUR } from '#core/valley/time.js';
import { apiClient } from './support/client.js';
import { readBack } from './support/recorded.js';
import { serverFor } from './support/server.js';

const FIXTURES = new URL('../../fixtures/', import.meta.url);

const isObject = (value) => typeof value === 'object' && value !== null;

/** An answer without the fields that have been added to it since `recorded`. */
function withoutAdditions(answer, recorded) {
  if (!isObject(answer) || !isObject(recorded)) return answer;
  if (Array.isArray(answer)) return answer.map((item, index) => withoutAdditions(item, recorded[index]));
  return Object.fromEntries(
    Object.keys(recorded).map((key) => [key, withoutAdditions(answer[key], recorded[key])]),
  );
}

for (const release of readdirSync(FIXTURES)) {
  test(`the database of ${release} reads whole, and what was under way in it goes on`, async (t) => {
    const fileOf = (name) => fileURLToPath(new URL(`${release}/${name}`, FIXTURES));
    const { now, tokens, answers, signIn, bookings, proposalId } = JSON.parse(
      readFileSync(fileOf('answers.json')),
    );
    const server = await serverFor(t, { now, databaseFile: fileOf('database.sqlite') });

    const paths = Object.fromEntries(
      Object.entries(answers).map(([person, read]) => [person, Object.keys(read)]),
    );
    assert.deepEqual(withoutAdditions(await readBack(server.url, tokens, paths), answers), answers);
    const stored = await server.db.selectFrom('bookings').select('reference').execute();
    assert.equal(new Set(stored.map(({ reference }) => reference).filter(Boolean)).size, stored.length);

    const me = apiClient(server.url, (await server.guest.post('/auth/code/verify', signIn)).body.token);
    assert.equal((await me.get('/recommendations')).body.personalized, true);
    const paymentMethodId = answers.traveller['/payment-methods'].paymentMethods[0].id;
    const accepted = (await me.post(`/messages/${proposalId}/accept`, { paymentMethodId })).body.booking;
    await apiClient(server.url, tokens.concierge).post(`/bookings/${bookings.requested}/confirm`);
    await me.post(`/bookings/${bookings.stay}/cancel`);
    server.clock.advance(HOUR);
    await server.runJobs();

    const outcomes = [accepted.id, bookings.unsettled, bookings.requested, bookings.stay, bookings.owed].map(
      async (id) => {
        const { status, amount, refundedAmount } = (await me.get(`/bookings/${id}`)).body.booking;
        return [status, refundedAmount / amount];
      },
    );
    assert.deepEqual(await Promise.all(outcomes), [
      ['confirmed', 0],
      ['confirmed', 0],
      ['confirmed', 0],
      ['cancelled', 1],
      ['cancelled', 1],
    ]);
    assert.ok(server.announced.some((line) => line.startsWith(`Mail to ${signIn.email}: Declined`)));
  });
}
