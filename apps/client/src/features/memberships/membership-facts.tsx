import { describePrice } from '@club/domain/dues/describe-price';
import { formatMoney } from '@club/domain/format/money';
import { formatDate } from '@club/domain/format/time';
import ClockIcon from 'lucide-react-native/icons/clock';
import CreditCardIcon from 'lucide-react-native/icons/credit-card';
import IdCardIcon from 'lucide-react-native/icons/id-card';
import ReceiptIcon from 'lucide-react-native/icons/receipt';
import SnowflakeIcon from 'lucide-react-native/icons/snowflake';
import UsersIcon from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { api, type Schemas } from '@/core/api/client';
import { Fact } from '@/ui/list-row';
import type { QueryState } from '@/ui/states';

export function useMembership(memberId: string | undefined): QueryState<Schemas['Membership']> {
  return api.useQuery('get', '/api/membership', { params: { query: { memberId } } });
}

function describeNextBill({ nextBill }: Schemas['Membership'], ownerId: string): string {
  if (!nextBill) return 'No bill is scheduled.';
  const whose = nextBill.payerId === ownerId ? '' : ', to the household’s payer';
  return `Next bill: ${formatMoney(nextBill.amountCents)} on ${formatDate(nextBill.on)}${whose}`;
}

/** The price and dates, as the member and staff both see them. A bill to anyone but `ownerId` says who pays. */
export function MembershipFacts({
  membership,
  ownerId,
}: {
  membership: Schemas['Membership'];
  ownerId: string;
}): ReactElement {
  const { plan, alsoCovers, creditCents, frozenFrom, frozenUntil, endsOn } = membership;
  return (
    <>
      {plan && <Fact icon={IdCardIcon} text={describePrice(plan)} />}
      {alsoCovers.length > 0 && <Fact icon={UsersIcon} text={`Also covers ${alsoCovers.join(' and ')}`} />}
      <Fact icon={CreditCardIcon} text={describeNextBill(membership, ownerId)} />
      {creditCents > 0 && (
        <Fact icon={ReceiptIcon} text={`${formatMoney(creditCents)} of credit, which comes off dues`} />
      )}
      {frozenFrom && <Fact icon={SnowflakeIcon} text={`Frozen from ${formatDate(frozenFrom)}`} />}
      {frozenUntil && <Fact icon={ClockIcon} text={`Active again on ${formatDate(frozenUntil)}`} />}
      {endsOn && <Fact icon={ClockIcon} text={`Last day: ${formatDate(endsOn)}`} />}
    </>
  );
}
