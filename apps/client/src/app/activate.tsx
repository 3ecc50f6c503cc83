export { ActivateScreen as default } from '@/features/accounts/activate-screen';
