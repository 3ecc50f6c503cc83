export { ImportScreen as default } from '@/features/member-import/import-screen';
