export { TimetableScreen as default } from '@/features/classes/timetable-screen';
