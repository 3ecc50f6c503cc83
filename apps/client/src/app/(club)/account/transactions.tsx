export { TransactionsScreen as default } from '@/features/billing/billing-screens';
