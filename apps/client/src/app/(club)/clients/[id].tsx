export { ClientScreen as default } from '@/features/coaching/client-screen';
