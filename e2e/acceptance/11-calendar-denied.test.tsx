import { fireEvent, screen } from '@testing-library/react-native';
import { getCalendars, getDefaultCalendarSync, requestCalendarPermissions } from 'expo-calendar';
import { showClass } from '../../apps/client/test/show-class';

// A browser has no calendar permission, so Jest runs this check, as iOS and as Android.
test('with calendar permission denied, Add to calendar shows a toast and does nothing else', async () => {
  requestCalendarPermissions.mockResolvedValue({ granted: false });
  showClass({ state: 'booked', mine: { id: 'r', status: 'booked' } });
  fireEvent.press(await screen.findByRole('button', { name: 'Add to calendar' }));
  await screen.findByText(/Calendar access is off/);
  expect([getCalendars.mock.calls, getDefaultCalendarSync.mock.calls]).toEqual([[], []]);
  expect(screen.getByRole('button', { name: 'Cancel booking' })).toBeEnabled();
});
