import { SMALLEST_CHARGE_CENTS } from '../common/schemas';
import type { MemberStatus } from '../members/roles';
import { addMonths, daysBetween } from '../time/plain-date';

export interface Subscriber {
  id: string;
  status: MemberStatus;
  joinedOn: string | null;
  nextPaymentOn: string | null;
  endsOn: string | null;
  frozenFrom: string | null;
  frozenUntil: string | null;
}

/** The periods that start from `first` to `last`, both included. Each is counted from the anchor, so the 31st returns. */
export function periodsStarting(
  anchor: string,
  months: number,
  first: string,
  last: string,
): { periodOn: string; periodUntil: string }[] {
  const periods = [];
  for (
    let index = Math.max(0, Math.floor(daysBetween(anchor, first) / 31 / months));
    addMonths(anchor, index * months) <= last;
    index++
  ) {
    const periodOn = addMonths(anchor, index * months);
    if (periodOn >= first) periods.push({ periodOn, periodUntil: addMonths(anchor, (index + 1) * months) });
  }
  return periods;
}

/** The date that a club's earlier system would have billed next comes before the start date, so nobody pays twice on arrival. */
export function anchorOf({ nextPaymentOn, joinedOn }: Subscriber): string | null {
  return nextPaymentOn ?? joinedOn;
}

/** It goes by dates as well as status, so that a run that catches up after downtime gives the same answer. */
export function isBillableOn({ status, joinedOn, endsOn, frozenFrom, frozenUntil }: Subscriber, date: string): boolean {
  if (status === 'expired' || status === 'suspended' || date < (joinedOn ?? date) || date > (endsOn ?? date))
    return false;
  const freezeBegun = frozenFrom ? date >= frozenFrom : status === 'frozen';
  return !freezeBegun || (frozenUntil !== null && date >= frozenUntil);
}

/** How much of a price a credit covers. It never leaves an amount that is too small to charge to a card. */
export function creditToApply(priceCents: number, creditCents: number): number {
  return creditCents >= priceCents ? priceCents : Math.min(creditCents, priceCents - SMALLEST_CHARGE_CENTS);
}
