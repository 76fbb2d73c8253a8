// Serves the built web app, compressed ahead of time. Any page address gets the app, which routes it.
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import express from 'express';
import expressStaticGzip from 'express-static-gzip';

const HASHED_NAME = /[-.][0-9a-f]{32}\./;

export function webApp({ webDir }) {
  const router = express.Router();
  if (!existsSync(join(webDir, 'index.html'))) {
    return router.get('/', (req, res) =>
      res.type('text').send('The API is at /api. For the web app, run: npm run build'),
    );
  }
  const setHeaders = (res, file) =>
    res.set('Cache-Control', HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache');
  router.use(
    expressStaticGzip(webDir, { enableBrotli: true, orderPreference: ['br'], serveStatic: { setHeaders } }),
  );
  return router.get('/{*page}', (req, res, next) =>
    req.headers.accept?.includes('text/html') ? res.sendFile('index.html', { root: webDir }) : next(),
  );
}
