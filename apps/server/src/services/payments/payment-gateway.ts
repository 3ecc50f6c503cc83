import type { cardSummary, GatewayKind } from '@club/domain/billing/schemas';
import { DAY_MS } from '@club/domain/time/plain-date';
import type { z } from 'zod';
import type { Ctx } from '../../core/context';

export type Card = z.infer<typeof cardSummary> & { id: string };

export interface Payment {
  /** Our transaction. The idempotency key is made from it. */
  id: string;
  amountCents: number;
  customerId: string | null;
  card: Card | null;
  description: string;
  hosted: boolean;
  createdAt: Date;
}

export type Settlement =
  | { status: 'paid'; providerId: string }
  | { status: 'pending'; providerId: string; checkoutUrl?: string | null }
  | { status: 'failed'; code: string };

/** A call that throws has an unknown outcome, and is repeated with the same arguments. */
export interface PaymentGateway {
  kind: GatewayKind;
  /** The card behind a token from the gateway's own form. Undefined if there is none, or it is another customer's. */
  tokenizeCard(
    ctx: Ctx,
    token: string,
    customerId: string | undefined,
  ): Promise<{ card: Card; enteredAt: Date } | undefined>;
  charge(ctx: Ctx, payment: Payment): Promise<Settlement>;
  /** `amountCents` is negative. */
  refund(ctx: Ctx, payment: Payment, chargeProviderId: string): Promise<Settlement>;
  /** What became of a charge, or of a refund of one, without making it. Undefined if the gateway never had it. */
  find(
    ctx: Ctx,
    payment: Payment & { providerId: string | null },
    chargeProviderId?: string,
  ): Promise<Settlement | undefined>;
}

export function idempotencyKey({ id, amountCents }: Payment): string {
  return `${amountCents < 0 ? 'refund' : 'charge'}:${id}`;
}

/** Gateways forget a key after this time, and would then charge again. */
export const KEY_LIFETIME_MS = DAY_MS;
