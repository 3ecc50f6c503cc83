/** `unreachable` means that the address itself is dead or has opted out, and must not be used again. */
export type Verdict = 'retry' | 'give-up' | 'unreachable';

/** A message that an outside service did not take. */
export class SendFailure extends Error {
  constructor(
    readonly verdict: Verdict,
    message: string,
  ) {
    super(message);
  }
}

/** Sent; or queued by the service, with a ticket for its receipt; or not taken. */
export type SendResult = undefined | { ticket: string } | SendFailure;

export const SEND_TIMEOUT_MS = 15_000;

/** An error that no adapter has judged, such as a broken connection, is worth another try. */
export function asSendFailure(error: unknown): SendFailure {
  return error instanceof SendFailure
    ? error
    : new SendFailure('retry', error instanceof Error ? error.message : String(error));
}
