import express from 'express';
import { invalidInput } from '../lib/errors.js';

const MAX_BODY = '100kb';
const NO_NUL = 'must not hold a NUL character';

const parseJson = express.json({
  limit: MAX_BODY,
  // PostgreSQL cannot store NUL, so neither database is offered one.
  reviver(field, value) {
    if (typeof value === 'string' && value.includes('\0')) throw new SyntaxError(`${field} ${NO_NUL}`);
    return value;
  },
});

/** Runs a connect-style middleware as a promise. */
export const runMiddleware = (middleware, req, res) =>
  new Promise((resolve, reject) => middleware(req, res, (error) => (error ? reject(error) : resolve())));

function parse(schema, value, source) {
  if (!schema) return undefined;
  const { success, data, error } = schema.safeParse(value);
  if (success) return data;
  const [{ path, keys = [], message }] = error.issues;
  throw invalidInput([...path, ...keys.slice(0, 1)].join('.') || source, message);
}

/** A request's params, query, headers and body, each as the route's schema gives it. */
export async function readInput(route, req, res) {
  if (req.url.includes('%00')) throw invalidInput('address', NO_NUL);
  if (route.body) await runMiddleware(parseJson, req, res);
  return {
    params: parse(route.params, req.params, 'address'),
    query: route.query && parse(route.query, req.query, 'query'),
    headers: parse(route.headers, req.headers, 'headers'),
    body: parse(route.body, req.body ?? {}, 'body'),
  };
}
