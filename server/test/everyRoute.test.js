// Walks the router, so that a new route is covered without anyone memoize to.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { ROUTES } from '../api.js';
import { STAFF_ROLES } from '../middleware/access.js';
import { aPayer, slotAt } from './support/bookings.js';
import { serverFor } from './support/server.js';

const ENDS_THE_SESSION = ['post /auth/sign-out', 'delete /me'];
const nameOf = ({ method, path }) => `${method} ${path}`;
const call = (client, { method, path }, id, body, query = '') =>
  client[method](path.replace(/:\w+/g, encodeURIComponent(id)) + query, method === 'get' ? undefined : body);
// The one route that redirects leads to the phone app, which fetch cannot follow.
const CALLABLE = ROUTES.filter(
  (route) => ![...ENDS_THE_SESSION, 'get /payment-methods/return'].includes(nameOf(route)),
);

test('every protected route refuses guests, and every staff route the other roles', async (t) => {
  const server = await serverFor(t);
  const accounts = await Promise.all(['traveller', ...STAFF_ROLES].map((role) => server.signIn({ role })));
  for (const route of ROUTES.filter(({ access }) => access !== 'anyone' && access !== 'optional')) {
    assert.equal((await call(server.guest, route, 'x')).status, 401, nameOf(route));
    if (route.access === 'user') continue;
    for (const account of accounts.filter(({ user }) => user.role !== route.access)) {
      assert.equal((await call(account, route, 'x')).status, 403, nameOf(route));
    }
  }
});

test("no route shows or changes another person's records", async (t) => {
  const server = await serverFor(t);
  const [owner, stranger] = [await aPayer(server), await aPayer(server)];
  const notes = 'private-words';
  await owner.post('/ratings', { wineId: 'ridge-cab', stars: 5, note: notes });
  const ids = [
    owner.user.id,
    owner.paymentMethodId,
    (await owner.book(slotAt('aloft-sunrise', '2027-06-12', '06:30'), { partySize: 1, notes })).body.booking
      .id,
    (await owner.post('/itinerary', { date: '2027-06-12', start: '12:00', title: notes })).body.item.id,
  ];
  const holdings = () =>
    Promise.all(
      ['/bookings', '/itinerary', '/ratings', '/payment-methods'].map(
        async (path) => (await owner.get(path)).body,
      ),
    );
  const before = await holdings();

  const body = {
    notes: 'changed',
    safetyAcknowledged: true,
    passengers: [{ name: 'Stranger', weightKg: 70 }],
  };
  for (const route of CALLABLE) {
    for (const id of route.path.includes(':') ? ids : ['']) {
      const reply = await call(stranger, route, id, body);
      if (id) assert.ok(reply.status >= 400, `${nameOf(route)} gave ${reply.status}`);
      assert.doesNotMatch(JSON.stringify(reply.body), new RegExp(`${notes}|${owner.user.id}`), nameOf(route));
    }
  }
  assert.equal(
    (
      await stranger.book(slotAt('fogline-tasting', '2027-06-12', '11:00'), {
        paymentMethodId: owner.paymentMethodId,
      })
    ).status,
    404,
  );
  assert.deepEqual(await holdings(), before);
});

test('malformed, oversized and deeply nested input never gives a 500', async (t) => {
  const server = await serverFor(t);
  const accounts = { user: await server.signIn() };
  for (const role of STAFF_ROLES) accounts[role] = await server.signIn({ role });
  const nested = JSON.parse(`${'['.repeat(1500)}${']'.repeat(1500)}`);
  const value = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.constantFrom('\0', 1e308, '9999-12-31', 'larkspur'),
  );

  for (const [seed, route] of CALLABLE.entries()) {
    const fields = [route.body, route.query].flatMap((schema) => Object.keys(schema?.shape ?? {}));
    const generated = fc.sample(fc.dictionary(fc.constantFrom('other', ...fields), value), {
      seed,
      numRuns: 6,
    });
    for (const input of [...generated, nested, { notes: 'x'.repeat(200_000) }]) {
      const pairs = Object.entries(input).map(([name, cell]) => [
        name,
        typeof cell === 'string' ? cell : JSON.stringify(cell),
      ]);
      const query = generated.includes(input) ? `?${new URLSearchParams(pairs)}` : '';
      const { status } = await call(
        accounts[route.access] ?? accounts.user,
        route,
        `'%<b>${seed}`,
        input,
        query,
      );
      assert.ok(status < 500, `${nameOf(route)} gave ${status} for ${query}`);
    }
  }
});
