import { ROUTES } from '../../api.js';

export const routeName = ({ method, path }) => `${method.toUpperCase()} ${path}`;

const PATTERNS = ROUTES.map((route) => [route, new RegExp(`^/api${route.path.replace(/:\w+/g, '[^/]+')}$`)]);

/** The route that answers a request. */
export const routeOf = (method, url) =>
  PATTERNS.find(
    ([route, pattern]) => route.method === method.toLowerCase() && pattern.test(new URL(url).pathname),
  )[0];

/** Runs `work`, and gives each API call that it made as { route, status, type, text, ms }. */
export async function watchCalls(work) {
  const calls = [];
  const plainFetch = globalThis.fetch;
  globalThis.fetch = async (url, options = {}) => {
    const started = performance.now();
    const response = await plainFetch(url, options);
    const text = await response.clone().text();
    calls.push({
      route: routeOf(options.method ?? 'GET', url),
      status: response.status,
      type: response.headers.get('content-type'),
      text,
      ms: performance.now() - started,
    });
    return response;
  };
  try {
    await work();
  } finally {
    globalThis.fetch = plainFetch;
  }
  return calls;
}
