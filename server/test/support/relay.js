// A TCP relay on loopback that stands for the network between a server and its database.
import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/**
 * `cut` resets every connection. `hang` swallows all traffic, from now or from the first request that matches
 * `at`. `mend` lets new connections through; those that hung stay silent, and neither end is told.
 */
export async function startRelay(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const links = new Set();
  let state = 'up';
  let trigger;

  const close = (link) => {
    links.delete(link);
    link.sockets.forEach((socket) => socket.destroy());
  };
  const hangNow = () => {
    [state, trigger] = ['hung', undefined];
    for (const link of links) link.hung = true;
  };

  const server = createServer({ noDelay: true }, (client) => {
    if (state === 'cut') return client.resetAndDestroy();
    const database = connect({ host: hostname, port: port || 5432, noDelay: true });
    const link = { sockets: [client, database], hung: state === 'hung' };
    client.on('data', (bytes) => trigger?.test(bytes) && hangNow());
    for (const [from, to] of [link.sockets, link.sockets.toReversed()]) {
      from.on('data', (bytes) => link.hung || to.write(bytes));
      from.on('close', () => link.hung || close(link)).on('error', () => {});
    }
    return links.add(link);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const relay = {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${server.address().port}` }).href,
    cut() {
      state = 'cut';
      links.forEach(close);
    },
    hang: ({ at } = {}) => (at ? (trigger = at) : hangNow()),
    isUp: () => state === 'up',
    mend: () => (state = 'up'),
    stop() {
      relay.cut();
      server.close();
    },
  };
  return relay;
}
