export { PaymentProblemsScreen as default } from '@/features/billing/billing-screens';
