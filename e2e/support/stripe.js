// Production mode, with the real Stripe SDK talking to a fake on loopback.
import { startFakeStripe } from '../../server/test/support/fakeStripe.js';
import { PRODUCTION_SETTINGS } from '../../server/test/support/production.js';
import { test } from './fixtures.js';

/** A `test` that is also given the fake `stripe`. `options` are more of `startTestServer`'s. */
export const testWithStripe = ({ env, ...options } = {}) =>
  test.extend({
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async stripe({}, provide) {
      const stripe = await startFakeStripe();
      await provide(stripe);
      stripe.stop();
    },
    serverOptions: ({ stripe }, provide) =>
      provide({
        ...options,
        demo: false,
        env: { ...PRODUCTION_SETTINGS, PUBLIC_URL: 'http://127.0.0.1', STRIPE_API_URL: stripe.url, ...env },
      }),
  });
