export { ClientsScreen as default } from '@/features/coaching/clients-screen';
