export { RequestsScreen as default } from '@/features/memberships/requests-screen';
