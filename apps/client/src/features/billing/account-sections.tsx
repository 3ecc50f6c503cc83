import { feeInput } from '@club/domain/billing/schemas';
import { formatMoney } from '@club/domain/format/money';
import { formatDate, formatMonthDay } from '@club/domain/format/time';
import { type ReactElement, useState } from 'react';
import { api, dataOf, http, PAGED, type Schemas } from '@/core/api/client';
import { newId } from '@/core/new-id';
import { useMay } from '@/core/signed-in';
import { withId } from '@/core/url-state';
import { Badge, type BadgeProps } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Form } from '@/ui/form/form';
import { MoneyField, TextField } from '@/ui/form/text-fields';
import { Column, Group, Row, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { askFirst } from '@/ui/overlay-store';
import { PagedGroup } from '@/ui/paged-group';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';
import { useAccount } from './balance';
import { PaySheet } from './pay-sheet';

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
  const { id, description, createdAt, amountCents, status, method, failureReason: reason } = transaction;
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
      title={description}
      detail={[formatDate(createdAt), method === 'test' && 'Test', reason].filter(Boolean).join(' · ')}
      trailing={amount}
      href={`/transactions/${id}`}
    />
  );
}

/** What is owed: one's own, or for staff a member's, which they can also waive. */
export function Owed({ memberId }: { memberId?: string }): ReactElement {
  const account = useAccount(memberId).data;
  const manager = useMay('manager');
  const [paying, setPaying] = useState<Schemas['Bill']>();
  const waive = useAction(async ({ id, description }: Schemas['Bill']) => {
    if (await askFirst({ title: 'Waive this?', message: description, confirm: 'Waive', danger: true }))
      await http.DELETE('/api/bills/{id}', withId(id));
  });
  const actions = (bill: Schemas['Bill']): ReactElement => (
    <Row gap={0}>
      {memberId && (manager || bill.kind === 'fee') && (
        <Button kind="quiet" label="Waive" onPress={() => waive.run(bill)} />
      )}
      <Button kind="quiet" label={memberId ? 'Take payment' : 'Pay now'} onPress={() => setPaying(bill)} />
    </Row>
  );
  return (
    <>
      {account && account.bills.length > 0 && (
        <Section title={`Owed · ${formatMoney(account.balanceCents)}`}>
          <Group>
            {account.bills.map((bill) => (
              <ListRow
                key={bill.id}
                title={bill.description}
                detail={`${formatMoney(bill.amountCents)}${bill.paying ? ' · checking the payment' : bill.failedOn ? ` · unpaid since ${formatMonthDay(bill.failedOn)}` : ''}`}
                action={!bill.paying && actions(bill)}
              />
            ))}
          </Group>
        </Section>
      )}
      {paying && (
        <PaySheet
          title={paying.description}
          amountCents={paying.amountCents}
          memberId={memberId}
          pay={(body) => http.POST('/api/bills/{id}/payments', { ...withId(paying.id), body }).then(dataOf)}
          onClose={() => setPaying(undefined)}
        />
      )}
    </>
  );
}

export function MemberLedger({ memberId }: { memberId: string }): ReactElement {
  const ledger = api.useInfiniteQuery('get', '/api/members/{id}/transactions', withId(memberId), PAGED);

  const [feeId, setFeeId] = useState<string>();
  const close = (): void => setFeeId(undefined);
  return (
    <>
      <Owed memberId={memberId} />
      <Section title="Ledger" action={<Button kind="quiet" label="Add a fee" onPress={() => setFeeId(newId())} />}>
        <PagedGroup
          query={ledger}
          empty="No transactions"
          row={(row) => <TransactionRow key={row.id} transaction={row} />}
        />
      </Section>
      {feeId && (
        <Sheet title="Add a fee" onClose={close}>
          <Form
            schema={feeInput}
            initial={{ id: feeId, description: '' }}
            submit="Add fee"
            onSubmit={(body) => http.POST('/api/members/{id}/fees', { ...withId(memberId), body }).then(close)}
          >
            <TextField name="description" label="For" />
            <MoneyField name="amountCents" label="Amount" hint="It shows as owed until it is paid." />
          </Form>
        </Sheet>
      )}
    </>
  );
}
