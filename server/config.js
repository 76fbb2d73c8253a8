// Settings, checked once at start. A bad or missing one stops the program and is named.
import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import { OperatorError } from './lib/errors.js';

const WEB_DIR = fileURLToPath(new URL('../web', import.meta.url));

const whole = (min, max) => z.coerce.number('must be a number').int().min(min).max(max);
const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http or https address' });
const origin = webAddress.transform((address) => new URL(address).origin);
const commaList = (item) =>
  z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .pipe(z.array(item));

const storageSettings = z.object({
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// address' }).optional(),
});

const demoSettings = storageSettings.extend({
  PORT: whole(0, 65535).default(4000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: origin.optional(),
  CORS_ORIGINS: commaList(origin).default([]),
  TRUSTED_PROXIES: commaList(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])).default([]),
  RATE_LIMIT: z.enum(['on', 'off']).default('on'),
  REQUESTS_PER_MINUTE: whole(1, Number.MAX_SAFE_INTEGER).default(3000),
  DATABASE_TIMEOUT_MS: whole(100, 600_000).default(7000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  OPERATOR_NAME: z.string().optional(),
  SUPPORT_EMAIL: z.email('must be an email address').optional(),
  PRIVACY_URL: webAddress.optional(),
  TERMS_URL: webAddress.optional(),
});

const stripeSettings = z.object({
  STRIPE_SECRET_KEY: z.string().regex(/^[sr]k_/, 'must be a secret or restricted key (sk_ or rk_)'),
  STRIPE_API_URL: origin.optional(),
  STRIPE_TIMEOUT_MS: whole(100, 60_000).default(6000),
});

const productionSettings = demoSettings.extend({
  PUBLIC_URL: origin,
  SESSION_SECRET: z.string().min(32, 'must be at least 32 characters'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }),
  MAIL_FROM: z.string().includes('@', 'must hold an email address'),
  ...stripeSettings.shape,
});

function check(schema, env) {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const { data, error } = schema.safeParse(given);
  if (data) return data;
  const faults = error.issues.map(
    ({ path: [name], message }) => `  ${name}: ${given[name] ? message : 'is missing'}`,
  );
  throw new OperatorError(['These settings need attention:', ...faults].join('\n'));
}

const storageOf = (settings) => ({ dataDir: resolve(settings.DATA_DIR), databaseUrl: settings.DATABASE_URL });

/** What a command that only opens the database needs. */
export const readStorageConfig = (env) => storageOf(check(storageSettings, env));

const stripeOf = (settings) => ({
  stripeSecretKey: settings.STRIPE_SECRET_KEY,
  stripeTimeoutMs: settings.STRIPE_TIMEOUT_MS,
  stripeApiUrl: settings.STRIPE_API_URL,
});

export const readStripeConfig = (env) => stripeOf(check(stripeSettings, env));

export function readServerConfig(env, { demo }) {
  const settings = check(demo ? demoSettings : productionSettings, env);
  return {
    ...storageOf(settings),
    demo,
    webDir: WEB_DIR,
    port: settings.PORT,
    host: settings.HOST,
    publicUrl: settings.PUBLIC_URL,
    corsOrigins: settings.CORS_ORIGINS,
    trustedProxies: settings.TRUSTED_PROXIES,
    rateLimited: !(demo && settings.RATE_LIMIT === 'off'),
    requestsPerMinute: settings.REQUESTS_PER_MINUTE,
    databaseTimeoutMs: settings.DATABASE_TIMEOUT_MS,
    logLevel: settings.LOG_LEVEL,
    operator: {
      name: settings.OPERATOR_NAME ?? null,
      supportEmail: settings.SUPPORT_EMAIL ?? null,
      privacyUrl: settings.PRIVACY_URL ?? null,
      termsUrl: settings.TERMS_URL ?? null,
    },
    sessionSecret: settings.SESSION_SECRET,
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM ?? 'Wine Tasting Booking <demo@wine-tasting-booking.example>',
    ...stripeOf(settings),
  };
}
