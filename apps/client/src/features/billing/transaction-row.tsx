import { formatMoney } from '@club/domain/format/money';
import { formatDate } from '@club/domain/format/time';
import type { LucideIcon } from 'lucide-react-native';
import IdCardIcon from 'lucide-react-native/icons/id-card';
import ReceiptIcon from 'lucide-react-native/icons/receipt';
import TicketIcon from 'lucide-react-native/icons/ticket';
import UndoIcon from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import type { Schemas } from '@/core/api/client';
import { Badge, type BadgeProps } from '@/ui/badge';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';

const ICONS: Record<Schemas['Transaction']['kind'], LucideIcon> = {
  dues: IdCardIcon,
  program: TicketIcon,
  fee: ReceiptIcon,
  refund: UndoIcon,
};

const BADGES: Record<Schemas['Transaction']['status'], BadgeProps> = {
  pending: { label: 'Pending', tone: 'warning' },
  paid: { label: 'Paid', tone: 'brand' },
  failed: { label: 'Failed', tone: 'danger' },
  refunded: { label: 'Refunded', tone: 'muted' },
};

export function TransactionBadge({ status }: Pick<Schemas['Transaction'], 'status'>): ReactElement {
  return <Badge {...BADGES[status]} />;
}

export function TransactionRow({ transaction }: { transaction: Schemas['Transaction'] }): ReactElement {
  const { id, kind, description, createdAt, amountCents, status, method, failureReason: reason } = transaction;
  const amount = (
    <Column gap={4} style={{ alignItems: 'flex-end' }}>
      <Text kind="label" digits>
        {formatMoney(amountCents)}
      </Text>
      {status !== 'paid' && <TransactionBadge status={status} />}
    </Column>
  );
  return (
    <ListRow
      icon={ICONS[kind]}
      title={description}
      detail={[formatDate(createdAt), method === 'test' && 'Test', reason].filter(Boolean).join(' · ')}
      trailing={amount}
      href={`/transactions/${id}`}
    />
  );
}
