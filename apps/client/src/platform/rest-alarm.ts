import * as Notifications from 'expo-notifications';

/**
 * Ends a rest on a locked phone, where the app's timers do not run, if notifications are already allowed. It resolves
 * to a function that calls it off.
 */
export async function setRestAlarm(endsAt: number): Promise<(() => Promise<void>) | undefined> {
  if (!(await Notifications.getPermissionsAsync()).granted) return undefined;
  const id = await Notifications.scheduleNotificationAsync({
    content: { title: 'Rest is over', body: 'Time for your next set.', sound: true },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: endsAt, channelId: 'default' },
  });
  return () => Notifications.cancelScheduledNotificationAsync(id);
}
