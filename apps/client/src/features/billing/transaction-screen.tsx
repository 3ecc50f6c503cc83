import { describeMethod } from '@club/domain/billing/rules';
import { DESK_METHODS, refundInput } from '@club/domain/billing/schemas';
import { formatMoney } from '@club/domain/format/money';
import { fullName } from '@club/domain/format/names';
import { formatDate, formatTime } from '@club/domain/format/time';
import { router } from 'expo-router';
import ClockIcon from 'lucide-react-native/icons/clock';
import CreditCardIcon from 'lucide-react-native/icons/credit-card';
import ReceiptIcon from 'lucide-react-native/icons/receipt';
import UserIcon from 'lucide-react-native/icons/user';
import { type ReactElement, useState } from 'react';
import type { z } from 'zod';
import { api, dataOf, http } from '@/core/api/client';
import { newId } from '@/core/new-id';
import { useMay } from '@/core/signed-in';
import { useRouteId, withId } from '@/core/url-state';
import { clubUrl } from '@/platform/host';
import { openPage } from '@/platform/outside-page';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Form } from '@/ui/form/form';
import { MoneyField } from '@/ui/form/text-fields';
import { Card, Row } from '@/ui/layout';
import { Fact } from '@/ui/list-row';
import { toast } from '@/ui/overlay-store';
import { Screen } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { QueryView } from '@/ui/states';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';
import { TransactionBadge } from './transaction-row';

export function TransactionScreen(): ReactElement {
  const path = withId(useRouteId());
  const [staff, manager] = [useMay('staff'), useMay('manager')];
  const query = api.useQuery('get', '/api/transactions/{id}', path);
  const [refundId, setRefundId] = useState<string>();
  const close = (): void => setRefundId(undefined);
  const handOver = useAction(() =>
    http.POST('/api/transactions/{id}/handover', path).then(() => toast('Marked as handed over')),
  );
  async function refund(body: z.infer<typeof refundInput>): Promise<void> {
    const { status, failureReason: reason } = dataOf(
      await http.POST('/api/transactions/{id}/refunds', { ...path, body }),
    );
    toast(reason ?? (status === 'paid' ? 'Refunded' : 'The refund is recorded, and is pending.'));
    close();
  }
  return (
    <Screen
      title={query.data?.receiptUrl ? `Receipt ${query.data.number}` : 'Transaction'}
      back="/account/transactions"
    >
      <QueryView query={query}>
        {(shown) => {
          const atDesk = DESK_METHODS.some((method) => method === shown.method);
          const owedAtDesk =
            shown.kind === 'refund' && (shown.status === 'failed' || (shown.status === 'pending' && atDesk));
          return (
            <>
              {shown.failureReason && <Banner tone="danger" text={shown.failureReason} />}
              {shown.status === 'pending' && (
                <Banner text={atDesk ? 'This refund is waiting at the front desk.' : 'Checking this payment.'} />
              )}
              <Card gap={16}>
                <Row wrap gap={12}>
                  <Text kind="display" digits>
                    {formatMoney(shown.amountCents)}
                  </Text>
                  <TransactionBadge status={shown.status} />
                </Row>
                <Text kind="strong">{shown.description}</Text>
                <Fact icon={UserIcon} text={fullName(shown.member)} />
                <Fact icon={ClockIcon} text={`${formatDate(shown.createdAt)}, ${formatTime(shown.createdAt)}`} />
                <Fact icon={CreditCardIcon} text={describeMethod(shown)} />
              </Card>
              <Row wrap>
                {shown.checkoutUrl && (
                  <Button kind="primary" label="Finish paying" onPress={() => openPage(shown.checkoutUrl ?? '')} />
                )}
                {shown.receiptUrl && (
                  <Button
                    label="Printable receipt"
                    icon={ReceiptIcon}
                    onPress={() => openPage(clubUrl + shown.receiptUrl)}
                  />
                )}
                {shown.refundOf && (
                  <Button label="Original payment" onPress={() => router.push(`/transactions/${shown.refundOf}`)} />
                )}
                {manager && shown.refundableCents > 0 && (
                  <Button kind="danger" label="Refund" onPress={() => setRefundId(newId())} />
                )}
                {staff && owedAtDesk && (
                  <Button kind="primary" label="Mark handed over in cash" busy={handOver.busy} onPress={handOver.run} />
                )}
              </Row>
              {refundId && (
                <Sheet title="Refund" onClose={close}>
                  <Form
                    schema={refundInput}
                    initial={{ id: refundId, amountCents: shown.refundableCents }}
                    submit="Refund this amount"
                    onSubmit={refund}
                  >
                    <MoneyField
                      name="amountCents"
                      label="Amount"
                      hint={`Up to ${formatMoney(shown.refundableCents)}. A registration stays as it is.`}
                    />
                  </Form>
                </Sheet>
              )}
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}
