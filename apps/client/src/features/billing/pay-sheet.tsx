import { DESK_METHODS, type PaymentInput } from '@club/domain/billing/schemas';
import { formatMoney } from '@club/domain/format/money';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ApiError, codeOf } from '@/core/api/api-error';
import type { Schemas } from '@/core/api/client';
import { newId } from '@/core/new-id';
import { useSubject } from '@/core/subject';
import { openPage } from '@/platform/outside-page';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { QueryView } from '@/ui/states';
import { useAccount } from './balance';
import { CardOnFile, TestPaymentsNote } from './card-on-file';

const CHECK_EVERY_MS = 3000;

export interface Paid {
  status: string;
  checkoutUrl: string | null;
}

interface Props {
  title: string;
  amountCents: number;
  /** Staff are taking the payment for this member. */
  memberId?: string | undefined;
  /** It is sent again, with the same id, for as long as its outcome is unknown. */
  pay(input: PaymentInput): Promise<Paid>;
  onClose(): void;
}

export function PaySheet({ title, amountCents, memberId, pay, onClose }: Props): ReactElement {
  const { memberId: dependantId } = useSubject();
  const account = useAccount(memberId ?? dependantId);
  const attempt = useRef<PaymentInput>(undefined);
  const [checking, setChecking] = useState(false);
  const send = useMutation({
    async mutationFn(how: Omit<PaymentInput, 'id'>) {
      const first = attempt.current === undefined;
      attempt.current ??= { id: newId(), ...how };
      const { id } = attempt.current;
      const reply = await pay(attempt.current);
      if (reply.checkoutUrl && first) openPage(reply.checkoutUrl);
      setChecking(reply.status === 'pending');
      if (reply.status === 'pending') return;
      onClose();
      router.push(`/transactions/${id}`);
    },
    onError(error) {
      // Only the club's own refusal proves that nothing was charged, and frees the next try to be a new payment.
      const refused =
        error instanceof ApiError &&
        ((error.status >= 400 && error.status < 500) || (error.code === 'offline' && !checking));
      if (refused) attempt.current = undefined;
      setChecking(!refused);
    },
  });
  const { mutate, isPending } = send;
  useEffect(() => {
    if (!checking || isPending) return;
    const timer = setTimeout(() => mutate({}), CHECK_EVERY_MS);
    return () => clearTimeout(timer);
  }, [checking, isPending, mutate]);

  const amount = formatMoney(amountCents);
  const ways = (found: Schemas['Account']): ReactElement => (
    <>
      {send.error && (
        <Banner tone="danger" text={send.error.message}>
          {codeOf(send.error) === 'authentication_required' && !memberId && (
            <Button label="Confirm with your bank" onPress={() => mutate({ hosted: true })} />
          )}
        </Banner>
      )}
      {found.gateway && (
        <Button
          kind="primary"
          label={!found.card ? 'Add a card first' : memberId ? `Charge ${amount} to the card on file` : `Pay ${amount}`}
          disabled={!found.card}
          busy={isPending}
          onPress={() => mutate({})}
        />
      )}
      {memberId &&
        DESK_METHODS.map((method) => (
          <Button
            key={method}
            label={`Record ${amount} by ${method}`}
            busy={isPending}
            onPress={() => mutate({ method })}
          />
        ))}
    </>
  );
  return (
    <Sheet title={title} onClose={onClose}>
      <TestPaymentsNote />
      {checking ? (
        <Banner text="Checking your payment. You will not be charged twice, and you can close this: the result comes to your inbox and your transactions." />
      ) : (
        <QueryView query={account}>
          {(found) =>
            memberId ? (
              ways(found)
            ) : (
              <CardOnFile account={found} onChanged={send.reset}>
                {ways(found)}
              </CardOnFile>
            )
          }
        </QueryView>
      )}
    </Sheet>
  );
}
