export { SetUpScreen as default } from '@/features/club/set-up-screen';
