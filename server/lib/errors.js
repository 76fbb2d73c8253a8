/** A failure that the API reports as `{ error: { code, message, ...details } }`. */
export class ApiError extends Error {
  constructor(status, code, message, details = {}) {
    super(message);
    Object.assign(this, { status, code, details });
  }
}

/** A failure that a command prints without a stack, because the operator can fix it. */
export class OperatorError extends Error {}

export const invalidInput = (field, problem) =>
  new ApiError(400, 'invalid_input', `${field}: ${problem}`, { field, problem });
export const signedOut = (details) => new ApiError(401, 'signed_out', 'Sign in to continue.', details);
export const notFound = (what) => new ApiError(404, 'not_found', `That ${what} was not found.`);

/** Passes a record through, or answers 404 in its absence. */
export function found(record, what) {
  if (!record) throw notFound(what);
  return record;
}
