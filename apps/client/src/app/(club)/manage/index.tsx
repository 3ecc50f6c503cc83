export { ManageScreen as default } from '@/shell/manage-screen';
