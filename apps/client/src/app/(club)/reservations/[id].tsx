export { ReservationRoute as default } from '@/shell/reservation-route';
