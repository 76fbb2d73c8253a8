// Tiles are painted in a worker: the hills alone would hold the page still for a quarter of a second.
const worker = new Worker(new URL('./paintWorker', window.location.href));

/** Paints in one `look` until closed. `paint` takes a tile's { x, y, z }, and resolves to its picture. */
export function openPainter(look) {
  const { port1: port, port2: workersPort } = new MessageChannel();
  const waiting = [];
  worker.postMessage(look, [workersPort]);
  port.onmessage = ({ data: picture }) => waiting.shift()(picture);
  return {
    paint({ x, y, z }) {
      port.postMessage({ x, y, z });
      return new Promise((resolve) => waiting.push(resolve));
    },
    close: () => port.close(),
  };
}
