import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Outcome } from './outcome';
import type { LocalPush, PushRegistration, PushServices } from './push-types';

// While the app is open a notice arrives through its queue, so the remote copy of it stays silent.
Notifications.setNotificationHandler({
  handleNotification: async ({ request }) => {
    const show = request.content.data?.local === true;
    return { shouldShowBanner: show, shouldShowList: show, shouldPlaySound: false, shouldSetBadge: false };
  },
});

/** Asks for permission only if `ask` is set, which should follow a tap. */
export async function registerForPush({ expoPush }: PushServices, ask: boolean): Promise<PushRegistration> {
  // Android shows nothing, not even its permission prompt, until a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync('default', {
      name: 'Club notices',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  const { granted, canAskAgain } = await (ask
    ? Notifications.requestPermissionsAsync()
    : Notifications.getPermissionsAsync());
  if (!granted) return { outcome: canAskAgain && !ask ? 'unasked' : 'denied' };
  const projectId: string | undefined = Constants.expoConfig?.extra?.eas?.projectId;
  if (!expoPush || !projectId) return { outcome: 'ok' };
  const { data } = await Notifications.getExpoPushTokenAsync({ projectId });
  return { outcome: 'ok', device: { kind: 'expo', address: data } };
}

export async function showLocalPush({ title, body, link }: LocalPush): Promise<Outcome> {
  if (!(await Notifications.getPermissionsAsync()).granted) return 'denied';
  await Notifications.scheduleNotificationAsync({
    content: { title, body, data: { link, local: true } },
    trigger: null,
  });
  return 'ok';
}

/** Also reports the tap that started the app. */
export function onPushOpened(open: (link: string) => void): () => void {
  const handle = (response: Notifications.NotificationResponse | null): void => {
    const link = response?.notification.request.content.data?.link;
    if (typeof link !== 'string' || !link.startsWith('/')) return;
    Notifications.clearLastNotificationResponse();
    open(link);
  };
  handle(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handle);
  return () => subscription.remove();
}
