import type { GatewayKind, TransactionView } from '@club/domain/billing/schemas';
import type { Generated, Selectable } from 'kysely';
import type { Tables } from '../../core/database/tables';
import type { Card } from '../../services/payments/payment-gateway';

declare module '../../core/database/tables' {
  interface Tables {
    paymentMethods: {
      memberId: string;
      gateway: GatewayKind;
      customerId: string;
      card: Card | null;
      enteredAt: Date | null;
    };
    bills: {
      id: Generated<string>;
      memberId: string;
      kind: 'dues' | 'fee' | 'opening';
      description: string;
      amountCents: number;
      creditCents: Generated<number>;
      creditFrom: string | null;
      status: Generated<'open' | 'paid' | 'waived'>;
      membershipId: string | null;
      periodOn: string | null;
      periodUntil: string | null;
      chargeOn: string | null;
      failedOn: string | null;
      createdAt: Date;
    };
    transactions: Omit<TransactionView, 'number' | 'card' | 'failureReason'> & {
      number: Generated<number>;
      memberId: string;
      customerId: string | null;
      card: Card | null;
      hosted: boolean;
      providerId: string | null;
      failureCode: string | null;
      billId: string | null;
      refundOf: string | null;
      checkAt: Date | null;
    };
  }
}

export type BillRow = Selectable<Tables['bills']>;
export type TransactionRow = Selectable<Tables['transactions']>;
