import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { DAY } from '#core/valley/time.js';
import { serverFor } from './support/server.js';

const canvas = (width, height) => sharp({ create: { width, height, channels: 3, background: '#8C1D40' } });

async function studioFor(t) {
  const server = await serverFor(t);
  const editor = await server.signIn({ role: 'editor' });
  async function upload(bytes) {
    const body = new FormData();
    body.append('photo', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
    const response = await fetch(`${server.url}/api/photos`, {
      method: 'POST',
      headers: { authorization: `Bearer ${editor.token}` },
      body,
    });
    return { status: response.status, ...(await response.json()) };
  }
  return { server, editor, upload };
}

test('a photo is turned upright, shrunk and stripped of its metadata', async (t) => {
  const { server, upload } = await studioFor(t);
  const original = await canvas(3200, 1600)
    .withExif({ IFD0: { Artist: 'The photographer' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  assert.ok((await sharp(original).metadata()).exif);

  const response = await fetch(server.url + (await upload(original)).photo.url);
  const { format, width, height, exif } = await sharp(await response.arrayBuffer()).metadata();
  assert.deepEqual(
    [response.headers.get('content-type'), format, width, height, exif],
    ['image/webp', 'webp', 800, 1600, undefined],
  );
});

test('what is not a whole picture, or is too large, is refused', async (t) => {
  const { editor, upload } = await studioFor(t);
  const jpeg = await canvas(400, 400).jpeg().toBuffer();
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const bytes of ['plain words', '', svg, jpeg.subarray(0, 400)])
    assert.equal((await upload(bytes)).error.field, 'photo');
  assert.equal((await upload(Buffer.alloc(15_000_001))).status, 413);
  assert.equal((await editor.post('/photos', {})).status, 400);
});

test('a provider shows only uploaded photos, and uploads that nobody shows are dropped', async (t) => {
  const { server, editor, upload } = await studioFor(t);
  const png = await canvas(8, 8).png().toBuffer();
  const [shown, unused] = [(await upload(png)).photo.url, (await upload(png)).photo.url];
  const create = async (photo) =>
    (await editor.post('/console/providers', { name: 'Heron Gate', photos: [photo] })).status;
  assert.deepEqual(
    [await create(shown), await create('/api/photos/unknown'), await create('https://example.com/a.jpg')],
    [201, 400, 400],
  );

  server.clock.advance(8 * DAY);
  await server.runJobs();
  assert.deepEqual(
    [(await fetch(server.url + shown)).status, (await fetch(server.url + unused)).status],
    [200, 404],
  );
});
