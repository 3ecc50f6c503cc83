export { PacksScreen as default } from '@/features/programs/packs';
