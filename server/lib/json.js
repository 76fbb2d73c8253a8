// Ways to send JSON that spend less on each request than serialising it afresh with `res.json`.
import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

const CLOSE = Buffer.from(']}');

export function sendJson(res, serialised) {
  res.setHeader('Content-Type', 'application/json; charset=utf-8').end(serialised);
}

/** Some items of a list, serialised once for `listOf`. */
export const pieceOf = (items) => Buffer.from(`,${JSON.stringify(items).slice(1, -1)}`);

/** The bytes of `{ [name]: [...] }`, from pieces that each hold at least one item. */
export function listOf(name, pieces) {
  const parts = pieces.length ? pieces.with(0, pieces[0].subarray(1)) : [];
  return Buffer.concat([Buffer.from(`{"${name}":[`)].concat(parts, CLOSE));
}

/** A large answer that rarely changes: serialised, hashed and compressed once, then revalidated by ETag. */
export function cachedJson(value) {
  const plain = Buffer.from(JSON.stringify(value));
  const etag = `W/"${hash('sha1', plain, 'base64url')}"`;
  let zipped;

  return async (req, res) => {
    res.set({ ETag: etag, 'Cache-Control': 'no-cache' }).vary('Accept-Encoding');
    // Not `req.fresh`: browsers add `no-cache` to a request that carries its own If-None-Match.
    if (req.headers['if-none-match'] === etag) res.status(304).end();
    else if (!req.acceptsEncodings('gzip')) sendJson(res, plain);
    else sendJson(res.set('Content-Encoding', 'gzip'), await (zipped ??= promisify(gzip)(plain)));
  };
}
