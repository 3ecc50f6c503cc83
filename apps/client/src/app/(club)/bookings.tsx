export { BookingsScreen as default } from '@/shell/bookings-screen';
