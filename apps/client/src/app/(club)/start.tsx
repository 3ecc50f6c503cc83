export { StartScreen as default } from '@/shell/club-layout';
