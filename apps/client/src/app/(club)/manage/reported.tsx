export { ReportedScreen as default } from '@/features/coaching/reported-screen';
