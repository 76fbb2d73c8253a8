// Turns every failure into `{ error: { code, message } }`.
import { isOutage, isStorageFull } from '../db/outage.js';
import { ApiError, invalidInput } from '../lib/errors.js';

function asApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.status === 413) return new ApiError(413, 'too_large', 'The request is too large.');
  if (error.status === 404) return new ApiError(404, 'not_found', 'There is nothing at this address.');
  if (error.status >= 400 && error.status < 500) return invalidInput('request', error.message);
  if (isStorageFull(error)) {
    return new ApiError(
      503,
      'storage_full',
      "The server's disk is full, so it cannot save. Try again later.",
    );
  }
  if (isOutage(error)) {
    return new ApiError(503, 'database_unavailable', 'The database is not answering. Try again shortly.');
  }
  return new ApiError(500, 'internal', 'Something went wrong on our side.');
}

export const reportErrors =
  ({ log, storage }) =>
  (error, req, res, next) => {
    storage.noteFailure(error);
    if (res.headersSent) return next(error);
    const { status, code, message, details } = asApiError(error);
    // The route's pattern and the stack only: an address can hold a position, and a driver's error a row.
    if (status >= 500 && !(error instanceof ApiError)) {
      log.error({ method: req.method, route: req.route?.path, stack: error.stack }, 'Request failed');
    }
    return res.status(status).json({ error: { code, message, ...details } });
  };
