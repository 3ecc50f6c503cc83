export { RosterScreen as default } from '@/features/classes/roster-screen';
