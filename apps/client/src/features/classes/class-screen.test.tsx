import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';
import { getCalendars, getDefaultCalendarSync, requestCalendarPermissions } from 'expo-calendar';
import { renderScreen } from '../../../test/render';
import { ClassScreen } from './class-screen';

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
const show = (details) => renderScreen(<ClassScreen />, { 'GET /api/classes/one': { ...SPIN, ...details } });

test('acceptance 11: with calendar permission denied, Add to calendar shows a toast and does nothing else', async () => {
  requestCalendarPermissions.mockResolvedValue({ granted: false });
  show({ state: 'booked', mine: { id: 'r', status: 'booked' } });
  fireEvent.press(await screen.findByRole('button', { name: 'Add to calendar' }));
  await screen.findByText(/Calendar access is off/);
  expect([getCalendars.mock.calls, getDefaultCalendarSync.mock.calls]).toEqual([[], []]);
  expect(screen.getByRole('button', { name: 'Cancel booking' })).toBeEnabled();
});

test.each([
  [{ state: 'opens_later' }, 'Opens Tomorrow 12:00 am'],
  [{ state: 'cancelled' }, 'This class was cancelled'],
  [{ state: 'blocked', blockedUntil: '2027-03-12' }, 'Booking is paused until Fri, Mar 12'],
])('a class that cannot be booked says why: %o', async (details, why) => {
  show(details);
  expect(await screen.findByRole('button', { name: why })).toBeDisabled();
});

test('offline, registering is refused at once and nothing waits to be sent', async () => {
  const { requests } = show({ state: 'open' });
  const register = await screen.findByRole('button', { name: 'Register' });
  onlineManager.setOnline(false);
  fireEvent.press(register);
  await screen.findByText("You're offline");
  expect(requests.filter(({ route }) => route.startsWith('POST'))).toEqual([]);
});
