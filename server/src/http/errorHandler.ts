import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { SQL_STATES, sqlState } from '../database/database';
import { badInput, conflict, HttpError } from './errors';

/** The code and message of the 409 that answers each refusal by the database. */
const CONFLICTS: Record<string, [code: string, message: string]> = {
  [SQL_STATES.roundLocked]: ['round_locked', 'The round is locked'],
  [SQL_STATES.deletedId]: ['deleted', 'That was deleted, so sending it again does nothing'],
  [SQL_STATES.uniqueViolation]: ['conflict', 'That id or entry is already in use'],
  [SQL_STATES.foreignKeyViolation]: ['conflict', 'Something this refers to was just deleted'],
};
/** A lost connection, a deadlock, a full server or a shutdown: the same request may well succeed in a moment. */
const PASSING_FAULT = /^(08|40|53|57P|E[A-Z]{4})/;

function explain(error: FastifyError, request: FastifyRequest): HttpError | null {
  if (error instanceof HttpError) return error;
  const issue = hasZodFastifySchemaValidationErrors(error) && error.validation[0];
  if (issue) return badInput(issue.instancePath.slice(1).replaceAll('/', '.') || 'body', issue.message ?? 'Not valid');

  const refusal = CONFLICTS[sqlState(error) ?? ''];
  if (refusal) return conflict(...refusal);

  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new HttpError(413, 'too_large', `The request is over the limit of ${request.routeOptions.bodyLimit} bytes`);
  }
  if (error.code === 'FST_ERR_CTP_INVALID_MEDIA_TYPE') return badInput('body', 'Must be sent as application/json');
  if (error.statusCode && error.statusCode < 500) return new HttpError(error.statusCode, 'bad_request', error.message);
  return null;
}

function serverFault(error: FastifyError): HttpError {
  const passing = error instanceof DrizzleQueryError && PASSING_FAULT.test(sqlState(error) ?? '08');
  return passing
    ? new HttpError(503, 'unavailable', 'The server is not answering. Try again in a moment.')
    : new HttpError(500, 'server_error', 'The server failed. Try again.');
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const known = explain(error, request);
  if (!known) request.log.error({ req: request, err: error }, 'Request failed');
  const { status, code, message, field } = known ?? serverFault(error);
  void reply.code(status).type('application/json').header('cache-control', 'no-store');
  void reply.send({ error: { code, message, field } });
}
