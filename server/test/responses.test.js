import assert from 'node:assert/strict';
import { test } from 'node:test';
import { z } from 'zod';
import { ROUTES } from '../api.js';
import { successStatusOf } from '../openapi.js';
import { installationFor } from './support/cli.js';
import { grandTour, OFF_THE_TOUR } from './support/grandTour.js';
import { routeName, watchCalls } from './support/watchCalls.js';

test('every route of the demo works, and answers exactly as the OpenAPI document says', async (t) => {
  const installation = await installationFor(t);
  const tour = await grandTour(installation, await installation.serve());
  const calls = await watchCalls(tour);

  const missed = ROUTES.filter((route) => !calls.some((call) => call.route === route));
  assert.deepEqual(missed.map(routeName), OFF_THE_TOUR);
  for (const { route, status, type, text } of calls) {
    assert.equal(status, successStatusOf(route), routeName(route));
    if (route.sends) assert.equal(type, route.sends);
    if (!route.response) continue;
    const { data, error } = z.object(route.response).safeParse(JSON.parse(text));
    assert.equal(error, undefined, `${routeName(route)}: ${error && z.prettifyError(error)}`);
    // Parsing drops whatever the schema does not name.
    assert.deepEqual({ [routeName(route)]: JSON.parse(text) }, { [routeName(route)]: data });
  }
});

test('the openapi command prints a document in which every reference resolves', async (t) => {
  const { stdout } = await (await installationFor(t)).run(['openapi']);
  const { paths, components } = JSON.parse(stdout);
  assert.equal(Object.values(paths).flatMap(Object.keys).length, ROUTES.length);
  for (const [, name] of stdout.matchAll(/"#\/components\/schemas\/(\w+)"/g))
    assert.ok(components.schemas[name], name);
  const { schema } = paths['/bookings'].post.responses[201].content['application/json'];
  assert.equal(schema.properties.booking.$ref, '#/components/schemas/Booking');
  for (const [name, { type }] of Object.entries(components.schemas)) assert.equal(type, 'object', name);
  assert.ok(components.schemas.Booking.required.includes('refundedAmount'));
});
