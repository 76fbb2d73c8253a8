// The real server on an in-memory database, in a process of its own because Jest cannot load it.
import { furnish } from '../../../e2e/support/tour.js';
import { generateValley } from '../../../server/demo/generate.js';
import { startFakeStripe } from '../../../server/test/support/fakeStripe.js';
import { PRODUCTION_SETTINGS } from '../../../server/test/support/production.js';
import { startTestServer } from '../../../server/test/support/server.js';

const stripe = process.argv[2] === 'stripe' ? await startFakeStripe() : undefined;
const server = await startTestServer(
  stripe && { demo: false, env: { ...PRODUCTION_SETTINGS, STRIPE_API_URL: stripe.url } },
);
if (stripe) server.context.publicUrl = server.url;

const CALLS = {
  url: () => server.url,
  codeFor: server.codeFor,
  addToCatalog: server.addToCatalog,
  /** Adds the fictional valley, and gives the count of wineries and the last wine. */
  async addValley(scale) {
    const valley = generateValley({ scale });
    await server.addToCatalog(valley);
    return { count: server.context.catalog.current.wineries.length, wine: valley.wines.at(-1) };
  },
  furnish: () => furnish(server),
  runJobs: server.runJobs,
  setStripe: (next) => Object.assign(stripe.next, next),
  setClock: server.clock.set,
  signIn: async (fields) => {
    const { token, user } = await server.signIn(fields);
    return { token, user };
  },
};

process.on('message', async ({ id, call, args }) => process.send({ id, result: await CALLS[call](...args) }));
process.on('disconnect', () => Promise.all([server.stop(), stripe?.stop()]));
process.send({ ready: true });
