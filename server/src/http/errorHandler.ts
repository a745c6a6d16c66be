import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { sqlState } from '../database/database';
import { badInput, conflict, HttpError } from './errors';

/** Raised by the triggers in migrations/0001_locking.sql. */
const ROUND_LOCKED = 'GL001';
const UNIQUE_VIOLATION = '23505';

function explain(error: FastifyError): HttpError | null {
  if (error instanceof HttpError) return error;
  const issue = hasZodFastifySchemaValidationErrors(error) && error.validation[0];
  if (issue) return badInput(issue.instancePath.slice(1).replaceAll('/', '.') || 'body', issue.message ?? 'Not valid');
  if (sqlState(error) === ROUND_LOCKED) return conflict('round_locked', 'The round is locked');
  if (sqlState(error) === UNIQUE_VIOLATION) return conflict('conflict', 'That id or entry is already in use');
  if (error.statusCode && error.statusCode < 500) return new HttpError(error.statusCode, 'bad_request', error.message);
  return null;
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const known = explain(error);
  // Drizzle's own message holds the query's parameters, so only its cause is logged.
  if (!known) request.log.error({ err: error.cause ?? error }, 'Request failed');
  const { status, code, message, field } = known ?? new HttpError(500, 'server_error', 'The server failed. Try again.');
  void reply.code(status).send({ error: { code, message, field } });
}
