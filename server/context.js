// Everything that routes, jobs and lib functions work with, built once and passed as their first argument.
import { createSecretKey, randomBytes } from 'node:crypto';
import pino from 'pino';
import { openCatalog } from './lib/catalog/store.js';
import { settleFact } from './lib/installation.js';
import { createMailer } from './lib/mail/mailer.js';
import { createProcessor } from './lib/payments/processor.js';
import { openCrowd } from './lib/ratings/crowd.js';
import { watchStorage } from './lib/storage.js';

const MAX_UNWRITTEN_LOG_BYTES = 2 ** 20;

// The log's file may lie on a full disk. Unheard, that error would end the process; the lines wait for room instead.
const logDestination = () =>
  pino.destination({ sync: true, maxLength: MAX_UNWRITTEN_LOG_BYTES }).on('error', () => {});

export async function buildContext({ config, db, now, announce }) {
  const log = pino({ level: config.logLevel }, logDestination());
  const secretText = config.demo
    ? await settleFact(db, 'demoSecret', randomBytes(32).toString('hex'))
    : config.sessionSecret;
  const context = {
    config,
    db,
    now,
    log,
    storage: watchStorage({ db, config }),
    secret: createSecretKey(Buffer.from(secretText)),
    mailer: createMailer({ config, log, announce }),
    catalog: await openCatalog(db),
  };
  context.processor = await createProcessor(context);
  context.crowd = await openCrowd(context);
  return context;
}
