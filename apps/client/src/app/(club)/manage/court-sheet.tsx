export { CourtSheetScreen as default } from '@/features/courts/court-booking';
