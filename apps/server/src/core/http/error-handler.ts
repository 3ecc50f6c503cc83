import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { StartOver } from '../database/transaction';
import { isDataException, overloaded, Refusal } from '../errors';
import { storageFull } from '../files/disk-space';

const DISK_FULL = new Set(['53100', 'ENOSPC']);
const DATABASE_AWAY = /^(08|57P|53300|ECONNRE|EPIPE)/;
// node-postgres gives these no code.
const CONNECTION_LOST =
  /^(Connection terminated|timeout exceeded when trying|Client has encountered a connection error)/;

function fromValidation(issues: NonNullable<FastifyError['validation']>): Refusal {
  const fields: Record<string, string> = {};
  for (const { instancePath, message = 'Check this' } of issues.slice(0, 50)) {
    fields[instancePath.slice(1).replaceAll('/', '.') || 'body'] ??= message;
  }
  const [field, message] = Object.entries(fields)[0] ?? [];
  return new Refusal(400, 'invalid_input', `${message} (${field}).`, fields);
}

function asRefusal(error: FastifyError): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if ((error as Error) instanceof StartOver) return overloaded();
  if (error.validation) return fromValidation(error.validation);
  if (error.statusCode === 413) return new Refusal(413, 'too_large', 'This is larger than the club accepts.');
  if (error.statusCode && error.statusCode < 500 && error.code?.startsWith('FST_'))
    return new Refusal(error.statusCode, 'bad_request', error.message);
  if (isDataException(error)) return new Refusal(400, 'invalid_input', 'A value in this request cannot be stored.');
  return undefined;
}

function asFailure({ code, message }: FastifyError): Refusal {
  if (DISK_FULL.has(code)) return storageFull();
  if (DATABASE_AWAY.test(code) || CONNECTION_LOST.test(message))
    return new Refusal(503, 'unavailable', 'The club’s server is restarting. Try again in a moment.');
  return new Refusal(500, 'server_error', 'Something went wrong on our side. Try again.');
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = asRefusal(error);
  if (!refusal) request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
  const { status, code, message, fields } = refusal ?? asFailure(error);
  if (status === 503) reply.header('retry-after', 2);
  reply
    .code(status)
    .type('application/json; charset=utf-8')
    .send(JSON.stringify({ error: code, message, fields }));
}
