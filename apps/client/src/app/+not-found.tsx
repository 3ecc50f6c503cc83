export { NotFoundScreen as default } from '@/shell/root-layout';
