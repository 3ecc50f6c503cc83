export { CalendarFeedScreen as default } from '@/features/bookings/calendar-feed-screen';
