/** A page cannot schedule a notification. */
export function setRestAlarm(_endsAt: number): Promise<(() => Promise<void>) | undefined> {
  return Promise.resolve(undefined);
}
