export { PartnersScreen as default } from '@/features/open-games/partners-screen';
