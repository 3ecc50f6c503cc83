import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { renderScreen } from '../../../test/render';
import { EnablePush } from './enable-push';
import { usePushDelivery } from './use-push';

const NOTICE = { title: 'A place opened', body: 'Spin', link: '/classes/one', createdAt: '2027-03-08T07:00:00-06:00' };

function App() {
  usePushDelivery();
  return <EnablePush />;
}

function open({ granted, expoPush = false, queue = [NOTICE] }) {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted, canAskAgain: true });
  return renderScreen(<App />, {
    'GET /api/me/preferences': { expoPush, webPushKey: null },
    'GET /api/me/notifications/unread': { unread: 1 },
    'DELETE /api/me/push-queue': { items: queue },
    'PUT /api/me/push-device': {},
  });
}

const shown = () => Notifications.scheduleNotificationAsync.mock.calls.map(([{ content }]) => content.title);

test('a queued notice is shown once as a local notification', async () => {
  open({ granted: true });
  await waitFor(() => expect(shown()).toEqual(['A place opened']));
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('without permission it is a banner, and permission is asked for only on a tap', async () => {
  const { requests } = open({ granted: false, expoPush: true });
  await screen.findByText('A place opened');
  expect([shown(), Notifications.requestPermissionsAsync.mock.calls]).toEqual([[], []]);
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
  fireEvent.press(screen.getByRole('button', { name: /Turn on notifications/ }));
  await waitFor(() => expect(screen.queryByText(/Turn on notifications/)).toBeNull());
  expect(requests.map(({ body }) => body)).toContain('{"kind":"expo","address":"ExponentPushToken[phone]"}');
});

test('what remote push showed while the app was closed is not shown again', async () => {
  open({
    granted: true,
    expoPush: true,
    queue: [NOTICE, { ...NOTICE, title: 'Just now', createdAt: '2027-03-08T08:05:00-06:00' }],
  });
  await waitFor(() => expect(shown()).toEqual(['Just now']));
});

test('the notification that started the app opens what it is about', async () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: { data: { link: '/classes/one' } } } },
  });
  open({ granted: true });
  await waitFor(() => expect(shown()).toHaveLength(1));
  expect(router.push).toHaveBeenCalledWith('/classes/one');
});
