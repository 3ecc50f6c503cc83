export { addFee, addOpeningBalances, dropDuesBetween } from './bills';
export { detachCard } from './cards';
export { beginCharge, earlierCharge, finishCharge, throwIfDeclined } from './charge';
export { programPaymentJob } from './conclude';
export { chargeDueBills } from './due-charges';
export { beginRefund, refundableCents } from './refunds';
export { loadTransactions, settle, settleSoon } from './settle';
export type { TransactionRow } from './tables';
