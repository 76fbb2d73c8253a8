// Mounts the routes. Each file in routes/ exports a list of
// { method, path, summary, access, params?, query?, headers?, body?, status?, creates?, response?, handle },
// (or `upload` and `sends` for files), which also feeds the OpenAPI document and the tests that call every route.
import express from 'express';
import { z } from 'zod';
import { idFrom, newId } from './lib/ids.js';
import { logStaffWrite } from './lib/staffLog.js';
import { loadFolder } from './loadFolder.js';
import { ACCESS_LEVELS, admit, STAFF_ROLES } from './middleware/access.js';
import { readInput } from './middleware/input.js';

const CREATING = {
  status: 201,
  headers: z.object({ 'idempotency-key': z.string().min(1).max(255).optional() }),
};

export const ROUTES = (await loadFolder(new URL('routes/', import.meta.url))).flatMap(([resource, file]) =>
  file.default.map((route) => ({ resource, ...(route.creates && CREATING), ...route })),
);

// A route that `creates` gives its record this id. Under one Idempotency-Key it is always the same, so a repeat
// finds the first record, and nothing else need be stored.
function recordIdFor(user, req, { 'idempotency-key': key }) {
  return key ? idFrom(user.id, req.path, key) : newId();
}

// Every write on a staff route is logged, unless it is `unlogged`, and so is any that sets `res.locals.change`.
async function logIfStaffWrite(context, route, { user, recordId }, { method, originalUrl }, { locals }) {
  const isStaffWrite = route.method !== 'get' && STAFF_ROLES.includes(route.access) && !route.unlogged;
  if (!isStaffWrite && !locals.change) return;
  const path = [originalUrl.slice('/api'.length).split('?')[0], !locals.change && recordId]
    .filter(Boolean)
    .join('/');
  await logStaffWrite(context, { userId: user.id, method, path, change: locals.change });
}

// What `handle` returns is the JSON response. Nothing is a 204, unless it answered through `res` itself.
const handlerFor = (context, route) => async (req, res) => {
  const caller = await admit(context, route.access, req);
  const input = await readInput(route, req, res);
  const recordId = route.creates && recordIdFor(caller.user, req, input.headers);
  const response = await route.handle(context, { ...caller, ...input, recordId, req, res });
  await logIfStaffWrite(context, route, { ...caller, recordId }, req, res);
  if (res.headersSent) return;
  if (response === undefined) res.status(204).end();
  else res.status(route.status ?? 200).json(response);
};

export function apiRouter(context) {
  const router = express.Router().use((req, res, next) => {
    // Deadlines run on this clock, so the app follows it instead of the device's.
    res.set({ 'Cache-Control': 'no-store', 'Server-Time': context.now() });
    next();
  });
  for (const route of ROUTES) {
    if (!ACCESS_LEVELS.includes(route.access)) throw new Error(`${route.path} does not say who may call it`);
    router[route.method](route.path, handlerFor(context, route));
  }
  return router;
}
