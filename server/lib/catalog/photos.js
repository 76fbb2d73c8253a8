// Photos live in the database, so that every server process can serve them.
import { DAY, toIso } from '#core/valley/time.js';
import { invalidInput } from '../errors.js';

const MAX_SIDE = 1600;
const MAX_PIXELS = 64_000_000;
const FORMATS = ['jpeg', 'png', 'webp'];
const UNUSED_PHOTO_LIFE = 7 * DAY;

const urlOf = (id) => `/api/photos/${id}`;
const idOf = (url) => url.split('/').at(-1);

// Re-encoding keeps only the pixels: the camera's position, time and owner are left behind.
async function toWebp(bytes) {
  // Loaded here, since it is large and most runs of the program never need it.
  const { default: sharp } = await import('sharp');
  try {
    const image = sharp(bytes, { limitInputPixels: MAX_PIXELS, autoOrient: true });
    if (!FORMATS.includes((await image.metadata()).format)) return undefined;
    return await image
      .resize(MAX_SIDE, MAX_SIDE, { fit: 'inside', withoutEnlargement: true })
      .webp()
      .toBuffer();
  } catch {
    return undefined;
  }
}

/** Checks, shrinks and stores an upload, and gives its address. */
export async function storePhoto({ db, now }, id, bytes) {
  const webp = await toWebp(bytes);
  if (!webp)
    throw invalidInput(
      'photo',
      `must be a whole JPEG, PNG or WebP picture of up to ${MAX_PIXELS / 1e6} megapixels`,
    );
  await db
    .insertInto('photos')
    .values({ id, webp: webp.toString('base64'), createdAt: toIso(now()) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return { id, url: urlOf(id) };
}

export async function readPhoto(db, id) {
  const row = await db.selectFrom('photos').select('webp').where('id', '=', id).executeTakeFirst();
  return row && Buffer.from(row.webp, 'base64');
}

export async function hasPhotos(db, urls) {
  if (!urls.length) return true;
  const rows = await db.selectFrom('photos').select('id').where('id', 'in', urls.map(idOf)).execute();
  return rows.length === urls.length;
}

/** Deletes old uploads that no provider, even an archived one, shows. */
export async function dropUnusedPhotos({ db, now }) {
  const old = await db
    .selectFrom('photos')
    .select('id')
    .where('createdAt', '<', toIso(now() - UNUSED_PHOTO_LIFE))
    .execute();
  const providers = await db.selectFrom('providers').select('photos').execute();
  const shown = new Set(providers.flatMap(({ photos }) => JSON.parse(photos)));
  for (const { id } of old)
    if (!shown.has(urlOf(id))) await db.deleteFrom('photos').where('id', '=', id).execute();
}
