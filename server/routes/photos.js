import { z } from 'zod';
import { MAX_PHOTO_MB } from '#core/schemas/catalog.js';
import { idParams } from '#core/schemas/common.js';
import { text } from '../responses/common.js';
import { readPhoto, storePhoto } from '../lib/catalog/photos.js';
import { found } from '../lib/errors.js';
import { uploadReader } from '../middleware/upload.js';

const uploadedBytes = uploadReader('photo', MAX_PHOTO_MB);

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
