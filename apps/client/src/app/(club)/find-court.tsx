export { FindCourtScreen as default } from '@/features/court-watches/find-court-screen';
