// Mounts the routes. Each file in routes/ exports a list of
// { method, path, summary, access, params?, query?, headers?, body?, status?, answer?, handle },
// (or `upload` and `sends` for files), which also feeds the OpenAPI document and the tests that walk every route.
import express from 'express';
import { groupBy } from '#core/collections.js';
import { sendJson } from './lib/json.js';
import { logStaffWrite } from './lib/staffLog.js';
import { loadFolder } from './loadFolder.js';
import { ACCESS_LEVELS, admit, STAFF_ROLES } from './middleware/access.js';
import { readInput } from './middleware/input.js';

export const ROUTES = (await loadFolder(new URL('routes/', import.meta.url))).flatMap(([resource, file]) =>
  file.default.map((route) => ({ resource, ...route })),
);

const firstSegment = (path) => path.split(/[/?]/, 2)[1];

// Every write on a staff route is logged, unless it is `unlogged`, and so is any that sets `res.locals.change`.
async function logIfStaffWrite(context, route, user, { method, originalUrl }, { locals }) {
  const isStaffWrite = route.method !== 'get' && STAFF_ROLES.includes(route.access) && !route.unlogged;
  if (!isStaffWrite && !locals.change) return;
  const path = [originalUrl.slice('/api'.length).split('?')[0], locals.createdId].filter(Boolean).join('/');
  await logStaffWrite(context, { userId: user.id, method, path, change: locals.change });
}

// What `handle` returns is the JSON answer. Nothing is a 204, unless it answered through `res` itself.
const handlerFor = (context, route) => async (req, res) => {
  const caller = await admit(context, route.access, req);
  const input = await readInput(route, req, res);
  const answer = await route.handle(context, { ...caller, ...input, req, res });
  await logIfStaffWrite(context, route, caller.user, req, res);
  if (res.headersSent) return;
  if (answer === undefined) res.status(204).end();
  else sendJson(res.status(route.status ?? 200), JSON.stringify(answer));
};

function routerFor(context, routes) {
  const router = express.Router();
  for (const route of routes) {
    if (!ACCESS_LEVELS.includes(route.access)) throw new Error(`${route.path} does not say who may call it`);
    router[route.method](route.path, handlerFor(context, route));
  }
  return router;
}

export function apiRouter(context) {
  // Express tries its routes one by one, so a request is shown only those that share its first segment.
  const groups = groupBy(ROUTES, (route) => firstSegment(route.path));
  const routers = new Map(Array.from(groups, ([segment, routes]) => [segment, routerFor(context, routes)]));
  return (req, res, next) => {
    res.setHeader('Cache-Control', 'no-store');
    // Deadlines run on this clock, so the app follows it instead of the device's.
    res.setHeader('Server-Time', context.now());
    const router = routers.get(firstSegment(req.url));
    if (router) router(req, res, next);
    else next();
  };
}
