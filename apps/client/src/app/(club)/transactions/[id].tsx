export { TransactionScreen as default } from '@/features/billing/transaction-screen';
