export { RecordsScreen as default } from '@/features/tracking/records-screen';
