// The Express application: no listener and no timers, so tests run it as it is.
import compression from 'compression';
import cors from 'cors';
import express from 'express';
import { apiRouter } from './api.js';
import { notFound } from './lib/errors.js';
import { reportErrors } from './middleware/errors.js';
import { limitDayPlans, limitRequests, limitSignIns } from './middleware/limits.js';
import { apiHeaders, pageHeaders } from './middleware/security.js';
import { webApp } from './middleware/webApp.js';

const nothingHere = (req, res, next) => next(notFound('address'));

export function buildApp(context) {
  const { config } = context;
  const app = express();
  app.set('trust proxy', config.trustedProxies);
  // Answers are not cached, so hashing each one would be wasted; the catalog sets its own ETag.
  app.set('etag', false);
  app.disable('x-powered-by');

  const api = express.Router().use(apiHeaders(config));
  if (config.corsOrigins.length)
    api.use(cors({ origin: config.corsOrigins, exposedHeaders: ['ETag', 'Server-Time'] }));
  if (config.rateLimited)
    api.use(limitRequests(config)).use('/auth', limitSignIns()).use('/day-plans', limitDayPlans());
  // The desk's lists are long, and are asked for all day.
  api.use('/desk', compression());
  app.use('/api', api.use(apiRouter(context), nothingHere));
  app.use(pageHeaders(config), webApp(config), nothingHere);
  app.use(reportErrors(context));
  return app;
}
