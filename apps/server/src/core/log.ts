import { type Logger, pino } from 'pino';

/** A database error's `detail` and a provider's reply can quote what members typed, so only these parts are logged. */
function describeError(error: Error & { code?: unknown }): object {
  return { type: error?.name, code: error?.code, message: error?.message, stack: error?.stack };
}

export function createLog(level: string): Logger {
  return pino({ level, base: null, serializers: { err: describeError } }, process.stderr);
}
