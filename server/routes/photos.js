import multer from 'multer';
import { z } from 'zod';
import { MAX_PHOTO_MB } from '#core/schemas/catalog.js';
import { idParams } from '#core/schemas/common.js';
import { text } from '../responses/common.js';
import { readPhoto, storePhoto } from '../lib/catalog/photos.js';
import { ApiError, found, invalidInput } from '../lib/errors.js';
import { runMiddleware } from '../middleware/input.js';

const HOW_TO_SEND = 'must be sent as the one file of a multipart form';

const parseUpload = multer({ limits: { fileSize: MAX_PHOTO_MB * 1e6, files: 1, fields: 0 } }).single('photo');

async function uploadedBytes(req, res) {
  await runMiddleware(parseUpload, req, res).catch((error) => {
    if (error.code === 'LIMIT_FILE_SIZE')
      throw new ApiError(413, 'too_large', `A photo can be at most ${MAX_PHOTO_MB} MB.`);
    throw invalidInput('photo', HOW_TO_SEND);
  });
  if (!req.file) throw invalidInput('photo', HOW_TO_SEND);
  return req.file.buffer;
}

export default [
  {
    method: 'post',
    path: '/photos',
    summary: 'Upload a picture as JPEG, PNG or WebP',
    access: 'editor',
    creates: true,
    upload: 'photo',
    response: { photo: z.object({ id: text, url: text }) },
    handle: async (context, { recordId, req, res }) => ({
      photo: await storePhoto(context, recordId, await uploadedBytes(req, res)),
    }),
  },
  {
    method: 'get',
    path: '/photos/:id',
    summary: 'A photo, as WebP',
    access: 'anyone',
    params: idParams,
    sends: 'image/webp',
    async handle({ db }, { params, res }) {
      const webp = found(await readPhoto(db, params.id), 'photo');
      res
        .type('webp')
        .set({
          'Cache-Control': 'public, max-age=31536000, immutable',
          'Cross-Origin-Resource-Policy': 'cross-origin',
        })
        .send(webp);
    },
  },
];
