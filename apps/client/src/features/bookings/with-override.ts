import { OVERRIDABLE } from '@club/domain/bookings/limits';
import { ApiError } from '@/core/api/api-error';
import { ask } from '@/ui/overlay-store';

export function askOverride(message: string): Promise<string | undefined> {
  return ask({
    title: 'Override the limit?',
    message: `${message} An override is recorded with your reason.`,
    input: 'Reason',
    confirm: 'Override',
  });
}

/** For staff: when a limit refuses a booking, asks for a reason and tries again. Undefined if they would rather not. */
export async function withOverride<Reply>(
  book: (overrideReason?: string) => Promise<Reply>,
): Promise<Reply | undefined> {
  try {
    return await book();
  } catch (error) {
    if (!(error instanceof ApiError && OVERRIDABLE.includes(error.code))) throw error;
    const reason = await askOverride(error.message);
    return reason === undefined ? undefined : book(reason);
  }
}
