// Production as an operator runs it: processes of the real command on one database, with a fake Stripe and mail server.
import { createSecretKey } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { connect } from '../../db/connect.js';
import { openSession } from '../../lib/accounts/sessions.js';
import { ensureUser } from '../../lib/accounts/users.js';
import { newId } from '../../lib/ids.js';
import { scratchInstallation } from './cli.js';
import { apiClient } from './client.js';
import { saveCatalog } from './factories.js';
import { startFakeStripe } from './fakeStripe.js';
import { mailServer } from './mailServer.js';
import { PRODUCTION_SETTINGS } from './production.js';
import { SMALL_VALLEY } from './smallValley.js';

const LOOKS = 300;
const secret = createSecretKey(Buffer.from(PRODUCTION_SETTINGS.SESSION_SECRET));

/** Repeats `check` until it stops throwing, for what another process does in its own time. */
export async function eventually(check) {
  for (let look = 1; ; look += 1) {
    try {
      return await check();
    } catch (error) {
      if (look === LOOKS) throw error;
      await sleep(100);
    }
  }
}

/** `size` servers start at once on an empty database. `envFor(installation)` may add to their settings. */
export async function startFleet({ size = 2, catalog = SMALL_VALLEY, env, envFor = () => ({}) }) {
  const [stripe, smtp] = await Promise.all([startFakeStripe(), mailServer()]);
  const installation = await scratchInstallation({
    ...PRODUCTION_SETTINGS,
    STRIPE_API_URL: stripe.url,
    SMTP_URL: smtp.url,
    DATABASE_TIMEOUT_MS: '60000',
    REQUESTS_PER_MINUTE: '1000000',
    ...env,
  });
  let db;
  async function stop() {
    await db?.destroy();
    await installation.remove();
    stripe.stop();
    await smtp.stop();
  }

  try {
    const more = await envFor(installation);
    const servers = await Promise.all(Array.from({ length: size }, () => installation.serve([], more)));
    db = connect(installation);
    await saveCatalog(db, catalog);

    /** A new account, and in `on` its API client for each server. */
    async function signIn(role) {
      const context = { db, secret, now: Date.now };
      const user = await ensureUser(context, {
        email: `${newId()}@example.com`,
        birthDate: '1990-01-01',
        role,
      });
      const { token } = await openSession(context, user);
      return { user, token, on: servers.map(({ url }) => apiClient(url, token)) };
    }
    return { stripe, smtp, installation, db, servers, signIn, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
