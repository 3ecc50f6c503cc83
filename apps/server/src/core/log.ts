import { type Logger, pino } from 'pino';
import { isDataException } from './errors';

const EMAIL_ADDRESS = /[\w.+'-]+@[\w-]+(\.[\w-]+)+/g;

/**
 * A database error's `detail` and a provider's reply can quote what members typed, so only these parts are logged. Even
 * a message can: a mail server names the recipient, and the database a value that it cannot store.
 */
function describeError(error: Error & { code?: unknown }): object {
  const message = String(error?.message ?? error);
  const safe = isDataException(error) ? message.replace(/".*"/s, '"…"') : message.replace(EMAIL_ADDRESS, '…@…');
  return { type: error?.name, code: error?.code, message: safe, stack: error?.stack?.match(/^ +at .*/gm)?.join('\n') };
}

export function createLog(level: string): Logger {
  return pino({ level, base: null, serializers: { err: describeError } }, process.stderr);
}
