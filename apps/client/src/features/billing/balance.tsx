import { formatMoney } from '@club/domain/format/money';
import ReceiptIcon from 'lucide-react-native/icons/receipt';
import type { ReactElement } from 'react';
import { api, type Schemas } from '@/core/api/client';
import { Group } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import type { QueryState } from '@/ui/states';

export function useAccount(memberId?: string): QueryState<Schemas['Account']> {
  return api.useQuery('get', '/api/billing', { params: { query: { memberId } } });
}

/** For Home. */
export function BalanceLink(): ReactElement | null {
  const account = useAccount().data;
  if (!account?.balanceCents) return null;
  return (
    <Group>
      <ListRow
        icon={ReceiptIcon}
        title={`You owe ${formatMoney(account.balanceCents)}`}
        detail={account.bills.map(({ description }) => description).join(', ')}
        href="/account/billing"
      />
    </Group>
  );
}
