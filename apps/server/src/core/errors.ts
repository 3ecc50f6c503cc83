import type { Denial } from '@club/domain/common/denial';

/** A request that is turned down. It becomes the reply `{error, message, fields?}`; the message is for the member. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    // A refusal is an answer, not a fault, and a rush makes thousands: collecting a stack would be most of its cost.
    const depth = Error.stackTraceLimit;
    Error.stackTraceLimit = 0;
    super(message);
    Error.stackTraceLimit = depth;
  }
}

export function invalid(field: string, message: string): Refusal {
  return new Refusal(400, 'invalid_input', message, { [field]: message });
}

export function forbidden(message = 'You do not have access to this.'): Refusal {
  return new Refusal(403, 'forbidden', message);
}

export function notFound(thing: string): Refusal {
  return new Refusal(404, 'not_found', `That ${thing} was not found.`);
}

export function conflict(code: string, message: string): Refusal {
  return new Refusal(409, code, message);
}

export function overloaded(): Refusal {
  return new Refusal(503, 'overloaded', 'The club is very busy right now. Try again in a moment.');
}

/** Something the operator must put right. The command prints the message, one sentence, and nothing else. */
export class OperatorError extends Error {}

export function refusalOf({ code, message }: Denial): Refusal {
  return conflict(code, message);
}

/** PostgreSQL could not store or read a value that it was given. */
export function isDataException(error: { code?: unknown } | undefined): boolean {
  return /^22[0-9A-Z]{3}$/.test(String(error?.code));
}
