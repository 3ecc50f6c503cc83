import { creditToApply } from '@club/domain/dues/rules';
import { formatMoney } from '@club/domain/format/money';
import { sql } from 'kysely';
import type { DuesBill } from './tables';

/** For a query on `members`: what is left of an imported credit. A waived bill gives its share back. */
export const creditLeft = sql<number>`case when opening_balance_cents >= 0 then 0 else greatest(0, -opening_balance_cents
  - (select coalesce(sum(credit_cents), 0) from bills where credit_from = members.id and bills.status <> 'waived')) end`;

/** Takes the credits of those on a membership off its bills, earliest bill first. */
export function applyCredits(bills: DuesBill[], members: { id: string; creditCents: number }[]): DuesBill[] {
  const credits = members.map(({ id, creditCents }) => ({ id, left: creditCents }));
  return bills.map((bill) => {
    const credit = credits.find(({ left }) => left > 0);
    const creditCents = creditToApply(bill.amountCents, credit?.left ?? 0);
    if (!credit || creditCents === 0) return { ...bill, status: 'open', creditCents: 0, creditFrom: null };
    credit.left -= creditCents;
    const amountCents = bill.amountCents - creditCents;
    return {
      ...bill,
      ...(amountCents === 0 ? { status: 'paid', chargeOn: null } : { status: 'open' }),
      amountCents,
      creditCents,
      creditFrom: credit.id,
      description: `${bill.description}, less ${formatMoney(creditCents)} of credit`,
    };
  });
}
