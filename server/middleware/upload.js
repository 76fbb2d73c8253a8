import multer from 'multer';
import { ApiError, invalidInput } from '../lib/errors.js';
import { runMiddleware } from './input.js';

const HOW_TO_SEND = 'must be sent as the one file of a multipart form';

/** Gives a function from a request to the bytes of the one file that it holds under `field`. */
export function uploadReader(field, maxMegabytes) {
  const parse = multer({ limits: { fileSize: maxMegabytes * 1e6, files: 1, fields: 0 } }).single(field);
  return async (req, res) => {
    await runMiddleware(parse, req, res).catch((error) => {
      if (error.code === 'LIMIT_FILE_SIZE')
        throw new ApiError(413, 'too_large', `A ${field} can be at most ${maxMegabytes} MB.`);
      throw invalidInput(field, HOW_TO_SEND);
    });
    if (!req.file) throw invalidInput(field, HOW_TO_SEND);
    return req.file.buffer;
  };
}
