export { ReservationScreen as default } from '@/features/courts/reservation-screen';
