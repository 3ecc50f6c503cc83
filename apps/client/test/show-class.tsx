import { ClassScreen } from '@/features/classes/class-screen';
import { renderScreen } from './render';

const SPIN = {
  id: 'one',
  title: 'Spin',
  description: '',
  kind: 'group',
  room: 'Studio',
  instructorName: 'Tess',
  capacity: 10,
  bookedCount: 1,
  waitlistCount: 0,
  startsAt: '2027-03-09T18:00:00-06:00',
  endsAt: '2027-03-09T19:00:00-06:00',
  opensAt: '2027-03-09T00:00:00-06:00',
  freeCancelUntil: '2027-03-09T16:00:00-06:00',
  mine: null,
};

export const showClass = (details) =>
  renderScreen(<ClassScreen />, { 'GET /api/classes/one': { ...SPIN, ...details } });
