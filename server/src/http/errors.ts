/** A refusal whose message is meant for the user. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}

export function badInput(field: string, message: string): HttpError {
  return new HttpError(400, 'bad_input', `${field}: ${message}`, field);
}

export function forbidden(message: string): HttpError {
  return new HttpError(403, 'forbidden', message);
}

/** The one answer for what is missing and for what the user may not see. */
export function notFound(what: string): HttpError {
  return new HttpError(404, 'not_found', `No such ${what}`);
}

export function conflict(code: string, message: string): HttpError {
  return new HttpError(409, code, message);
}

/** A create whose id is that of someone else's record. */
export function idInUse(): HttpError {
  return conflict('conflict', 'That id is already in use');
}
