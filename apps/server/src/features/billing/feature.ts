import {
  accountView,
  cardSetupInput,
  cardToken,
  feeInput,
  paymentInput,
  problemView,
  refundInput,
  testCardInput,
  transactionDetail,
  transactionView,
} from '@club/domain/billing/schemas';
import { forMember, idParams, ok, pageOf, pageQuery } from '@club/domain/common/schemas';
import { z } from 'zod';
import { actingFor } from '../../core/auth/acting-for';
import { transaction } from '../../core/database/transaction';
import { conflict } from '../../core/errors';
import type { Feature } from '../../core/feature';
import type { Api } from '../../core/http/api';
import { makeTestToken } from '../../services/payments/test-gateway';
import { lockMember } from '../members/public';
import { addFee, payBill, waiveBill } from './bills';
import { requireGateway, saveCard, startCardSetup } from './cards';
import { addDemoCards, addDemoSales } from './demo';
import { chargeDueBills } from './due-charges';
import { listProblems, listTransactions } from './ledger';
import { handOver, refundCharge } from './refunds';
import { settleOverdue } from './settle';
import { loadAccount, receiptPage, viewTransaction } from './statements';

function memberRoutes(api: Api): void {
  api.get(
    '/api/billing',
    { summary: 'A member’s card and what they owe', access: 'signed-in', query: forMember, reply: accountView },
    async (call, { query }) => loadAccount(call, actingFor(call, query.memberId)),
  );
  api.post(
    '/api/test-gateway/tokens',
    { summary: 'The test gateway’s card form', access: 'signed-in', body: testCardInput, reply: cardToken },
    async (call, { body }) => {
      if (requireGateway(call).kind !== 'test') throw conflict('no_test_gateway', 'Test payments are off.');
      return { token: await makeTestToken(call, body) };
    },
  );
  api.post(
    '/api/me/payment-method/setup',
    {
      summary: 'Start saving a card on Stripe’s page',
      access: 'signed-in',
      body: cardSetupInput,
      reply: z.object({ url: z.string() }),
    },
    (call, { body }) => startCardSetup(call, body.returnTo),
  );
  api.put(
    '/api/me/payment-method',
    { summary: 'Replace my card with a gateway’s token', access: 'signed-in', body: cardToken, reply: ok },
    (call, { body }) => saveCard(call, call.actor.id, body.token),
  );
  api.get(
    '/api/me/transactions',
    { summary: 'My transactions, newest first', access: 'signed-in', query: pageQuery, reply: pageOf(transactionView) },
    (call, { query }) => listTransactions(call, call.actor.id, query.cursor),
  );
  api.get(
    '/api/transactions/:id',
    { summary: 'One transaction', access: 'signed-in', params: idParams, reply: transactionDetail },
    (call, { params }) => viewTransaction(call, params.id),
  );
  api.get(
    '/api/transactions/:id/receipt',
    { summary: 'The page at a `receiptUrl`', access: 'signed-url', params: idParams },
    async (call, { params, reply }) => {
      const page = await receiptPage(call, params.id);
      return reply.type('text/html; charset=utf-8').header('cache-control', 'no-store').send(page);
    },
  );
  api.post(
    '/api/bills/:id/payments',
    { summary: 'Pay what is owed', access: 'signed-in', params: idParams, body: paymentInput, reply: transactionView },
    (call, { params, body }) => payBill(call, params.id, body),
  );
}

function staffRoutes(api: Api): void {
  api.get(
    '/api/members/:id/transactions',
    {
      summary: 'A member’s ledger',
      access: 'staff',
      params: idParams,
      query: pageQuery,
      reply: pageOf(transactionView),
    },
    (call, { params, query }) => listTransactions(call, params.id, query.cursor),
  );
  api.get(
    '/api/billing/problems',
    {
      summary: 'Failed payments, and refunds to pay by hand',
      access: 'staff',
      query: pageQuery,
      reply: pageOf(problemView),
    },
    (call, { query }) => listProblems(call, query.cursor),
  );
  api.post(
    '/api/members/:id/fees',
    { summary: 'Add a fee', access: 'staff', params: idParams, body: feeInput, reply: ok },
    (call, { params, body }) =>
      transaction(call, async (tx) => addFee(tx, (await lockMember(tx, params.id)).id, body, false)),
  );
  api.delete(
    '/api/bills/:id',
    { summary: 'Waive a fee, or as a manager any bill', access: 'staff', params: idParams, reply: ok },
    (call, { params }) => waiveBill(call, params.id),
  );
  api.post(
    '/api/transactions/:id/refunds',
    {
      summary: 'Refund all or part of a payment',
      access: 'manager',
      params: idParams,
      body: refundInput,
      reply: transactionView,
    },
    (call, { params, body }) => refundCharge(call, params.id, body),
  );
  api.post(
    '/api/transactions/:id/handover',
    { summary: 'Mark a refund as paid in cash', access: 'staff', params: idParams, reply: ok },
    (call, { params }) => handOver(call, params.id),
  );
}

export const billingFeature: Feature = {
  name: 'billing',
  routes(api) {
    memberRoutes(api);
    staffRoutes(api);
  },
  sweeps: { chargeDueBills, settleOverdue },
  fillDemo: addDemoCards,
  refreshDemo: addDemoSales,
};
