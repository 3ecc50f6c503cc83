export { addFee, addOpeningBalances, chargeDueBills, dropDuesBetween } from './bills';
export { detachCard } from './cards';
export { beginCharge, earlierCharge, finishCharge, throwIfDeclined } from './charge';
export { beginRefund, refundableCents } from './refunds';
export { loadTransactions, programPaymentJob, settle, settleSoon } from './settle';
export type { TransactionRow } from './tables';
