import { feeInput } from '@club/domain/billing/schemas';
import { formatMoney } from '@club/domain/format/money';
import { formatMonthDay } from '@club/domain/format/time';
import { type ReactElement, type ReactNode, useState } from 'react';
import { api, dataOf, http, PAGED, type Schemas } from '@/core/api/client';
import { newId } from '@/core/new-id';
import { useMay } from '@/core/signed-in';
import { withId } from '@/core/url-state';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Form } from '@/ui/form/form';
import { MoneyField, TextField } from '@/ui/form/text-fields';
import { Column, Group, Row, Section } from '@/ui/layout';
import { askFirst, toast } from '@/ui/overlay-store';
import { PagedGroup } from '@/ui/paged-group';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';
import { useAccount } from './balance';
import { PaySheet } from './pay-sheet';
import { TransactionRow } from './transaction-row';

function BillRow({ bill, children }: { bill: Schemas['Bill']; children: ReactNode }): ReactElement {
  return (
    <Column gap={8} role="group" aria-label={bill.description} style={{ padding: 16 }}>
      <Row top gap={12}>
        <Text kind="strong" style={{ flex: 1 }}>
          {bill.description}
        </Text>
        <Text kind="strong" digits>
          {formatMoney(bill.amountCents)}
        </Text>
      </Row>
      {bill.failedOn && !bill.paying && (
        <Text kind="detail" tone="warning">
          Unpaid since {formatMonthDay(bill.failedOn)}
        </Text>
      )}
      <Row wrap>{bill.paying ? <Badge label="Checking the payment" tone="warning" /> : children}</Row>
    </Column>
  );
}

/** What is owed: one's own, or for staff a member's, which they can also waive. */
export function Owed({ memberId }: { memberId?: string }): ReactElement {
  const account = useAccount(memberId).data;
  const [paying, setPaying] = useState<Schemas['Bill']>();
  const manager = useMay('manager');
  const waive = useAction(async ({ id, description, amountCents }: Schemas['Bill']) => {
    const message = `${description} will no longer be owed. This cannot be undone.`;
    if (await askFirst({ title: `Waive ${formatMoney(amountCents)}?`, message, confirm: 'Waive it', danger: true }))
      await http.DELETE('/api/bills/{id}', withId(id)).then(() => toast('Waived'));
  });
  return (
    <>
      {account && account.bills.length > 0 && (
        <Section title={`Owed · ${formatMoney(account.balanceCents)}`}>
          <Group>
            {account.bills.map((bill) => (
              <BillRow key={bill.id} bill={bill}>
                <Button label={memberId ? 'Take payment' : 'Pay now'} onPress={() => setPaying(bill)} />
                {memberId && (manager || bill.kind === 'fee') && (
                  <Button kind="quiet" label="Waive" onPress={() => waive.run(bill)} />
                )}
              </BillRow>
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
  function added(): void {
    close();
    toast('Fee added');
  }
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
            onSubmit={(body) => http.POST('/api/members/{id}/fees', { ...withId(memberId), body }).then(added)}
          >
            <TextField name="description" label="For" hint="The member sees this, such as Guest pass or Restring." />
            <MoneyField
              name="amountCents"
              label="Amount"
              hint="No card is charged. It shows as owed until it is paid."
            />
          </Form>
        </Sheet>
      )}
    </>
  );
}
