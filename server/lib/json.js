import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { lazy } from '#core/collections.js';

/** A large response that rarely changes: serialized, hashed and compressed once, then revalidated by ETag. */
export function cachedJson(value, cacheControl = 'no-cache') {
  const plain = Buffer.from(JSON.stringify(value));
  const etag = `W/"${hash('sha1', plain, 'base64url')}"`;
  const zipped = lazy(() => promisify(gzip)(plain));

  async function send(req, res) {
    res.set({ ETag: etag, 'Cache-Control': cacheControl }).vary('Accept-Encoding');
    // Not `req.fresh`: browsers add `no-cache` to a request that carries its own If-None-Match.
    if (req.headers['if-none-match'] === etag) res.status(304).end();
    else if (!req.acceptsEncodings('gzip')) res.type('json').end(plain);
    else
      res
        .type('json')
        .set('Content-Encoding', 'gzip')
        .end(await zipped());
  }
  return Object.assign(send, { zipped });
}
