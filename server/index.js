// Starts and stops a whole server: database, listener and timed work.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { buildApp } from './app.js';
import { buildContext } from './context.js';
import { connect } from './db/connect.js';
import { watchChanges } from './lib/changes/waiting.js';
import { OperatorError } from './lib/errors.js';
import { claimDatabase } from './lib/installation.js';
import { startJobs } from './scheduler.js';

const SHUTDOWN_GRACE_MS = 10_000;

async function listen(server, { port, host }) {
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    throw new OperatorError(`Cannot listen on ${host}:${port} (${error.code}). Set another PORT or HOST.`);
  }
  // Passkeys need a host name, so the loopback address is given as one.
  const name = ['127.0.0.1', '0.0.0.0', '::', '::1'].includes(host) ? 'localhost' : host;
  return `http://${name}:${server.address().port}`;
}

async function drain(server) {
  const forceClose = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
  const sweep = setInterval(() => server.closeIdleConnections(), 50);
  await once(server.close(), 'close');
  clearTimeout(forceClose);
  clearInterval(sweep);
}

// A migration may run for long, or wait for another server's. SQLite's limit is only on waiting for a lock.
async function withoutTimeLimit(db, { databaseUrl }, work) {
  if (!databaseUrl) return work(db);
  const unlimited = connect({ databaseUrl });
  return work(unlimited).finally(() => unlimited.destroy());
}

/** `seed` may fill the database before it is served; `announce` prints what a demo's user needs to see. */
export async function startServer(config, { seed, announce, now = Date.now, timedWork = true }) {
  const db = connect(config);
  let context;
  const release = async () => {
    await context?.crowd.close();
    await db.destroy();
  };

  try {
    await withoutTimeLimit(db, config, async (unlimited) => {
      await claimDatabase(unlimited, config);
      await seed?.({ db: unlimited, now, announce });
    });
    context = await buildContext({ config, db, now, announce });
    context.changes = watchChanges(context);
    const server = createServer(buildApp(context));
    const url = await listen(server, config);
    context.publicUrl = config.publicUrl ?? url;
    const stopJobs = timedWork ? startJobs(context) : null;
    return {
      url,
      context,
      async stop() {
        await Promise.all([context.changes.close(), drain(server), stopJobs?.()]);
        await release();
      },
    };
  } catch (error) {
    await release();
    throw error;
  }
}
