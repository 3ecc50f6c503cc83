import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';
import { showClass } from '../../../test/show-class';

test.each([
  [{ state: 'opens_later' }, 'Opens Tomorrow 12:00 am'],
  [{ state: 'cancelled' }, 'This class was cancelled'],
  [{ state: 'blocked', blockedUntil: '2027-03-12' }, 'Booking is paused until Fri, Mar 12'],
])('a class that cannot be booked says why: %o', async (details, why) => {
  showClass(details);
  expect(await screen.findByRole('button', { name: why })).toBeDisabled();
});

test('offline, registering is refused at once and nothing waits to be sent', async () => {
  const { requests } = showClass({ state: 'open' });
  const register = await screen.findByRole('button', { name: 'Register' });
  onlineManager.setOnline(false);
  fireEvent.press(register);
  await screen.findByText("You're offline");
  expect(requests.filter(({ route }) => route.startsWith('POST'))).toEqual([]);
});
