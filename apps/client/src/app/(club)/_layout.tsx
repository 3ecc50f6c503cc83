export { ClubLayout as default } from '@/shell/club-layout';
