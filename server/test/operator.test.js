import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readServerConfig } from '../config.js';
import { serverFor } from './support/server.js';

test("a guest reads the operator's details, and null for those that are not set", async (t) => {
  const env = {
    SUPPORT_EMAIL: 'help@trips.example',
    PRIVACY_URL: 'https://trips.example/legal?page=privacy',
  };
  const { guest } = await serverFor(t, { env });
  assert.deepEqual((await guest.get('/operator')).body, {
    name: null,
    supportEmail: env.SUPPORT_EMAIL,
    privacyUrl: env.PRIVACY_URL,
    termsUrl: null,
  });
});

test('a link that is no web page, or a support address that is none, stops the server and is named', () => {
  const env = { SUPPORT_EMAIL: 'help', PRIVACY_URL: 'javascript:alert(1)', TERMS_URL: 'trips.example' };
  assert.throws(
    () => readServerConfig(env, { demo: true }),
    /SUPPORT_EMAIL: must be an email.*PRIVACY_URL: must be an http.*TERMS_URL: must be an http/s,
  );
});
