import type { ClubSettings } from '../club/settings';
import { capitalise } from '../format/names';
import { addDays } from '../time/plain-date';

// Lost, stolen and fraud reasons are left out on purpose: like any unknown code, they read as a plain decline.
const REASONS: Record<string, string> = {
  insufficient_funds: 'The card has insufficient funds.',
  expired_card: 'The card has expired.',
  incorrect_cvc: 'The card’s security code is wrong.',
  processing_error: 'The card could not be processed. Try again.',
  card_velocity_exceeded: 'The card has reached its limit.',
  authentication_required: 'Your bank asks you to confirm this payment.',
  repaid: 'The refund did not reach the card, and was paid at the desk instead.',
  not_completed: 'The payment was not completed.',
  refund_failed: 'The refund did not reach the card. The club will repay you another way.',
};

export function failureReason(code: string): string {
  return REASONS[code] ?? 'The card was declined.';
}

/** The day of the next automatic try, counted from the first failure, or null when there are no more. */
export function nextTry(
  firstFailure: string,
  today: string,
  { duesFirstRetryDays, duesSecondRetryDays }: ClubSettings,
): string | null {
  return (
    [duesFirstRetryDays, duesSecondRetryDays]
      .map((days) => addDays(firstFailure, days))
      .sort()
      .find((date) => date > today) ?? null
  );
}

export function describeMethod({
  method,
  card,
}: {
  method: string;
  card: { brand: string; last4: string } | null;
}): string {
  const how = card
    ? `${capitalise(card.brand)} ending ${card.last4}`
    : capitalise(method === 'stripe' ? 'card' : method);
  return method === 'test' ? `${how} (test payment, no money moved)` : how;
}
