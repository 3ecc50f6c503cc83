export { DataScreen as default } from '@/features/privacy/data-screen';
