import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  EntityTypes,
  type ExpoCalendar,
  ExpoCalendarEvent,
  getCalendars,
  getDefaultCalendarSync,
  requestCalendarPermissions,
} from 'expo-calendar';
import { Platform } from 'react-native';
import type { CalendarEvent } from './calendar-event';
import type { Outcome } from './outcome';

/** The entries that this app made, by booking. */
type Added = Record<string, CalendarEvent & { entryId: string }>;

async function withAdded<T>(accountId: string, work: (added: Added) => Promise<T>): Promise<T> {
  const key = `calendar-${accountId}`;
  const added: Added = JSON.parse((await AsyncStorage.getItem(key)) ?? '{}');
  return work(added).finally(() => AsyncStorage.setItem(key, JSON.stringify(added)));
}

const detailsOf = ({ title, location, startsAt, endsAt }: CalendarEvent) => ({
  title,
  location,
  startDate: new Date(startsAt),
  endDate: new Date(endsAt),
});

// The member may have deleted the entry by hand.
async function findEntry(entryId: string | undefined): Promise<ExpoCalendarEvent | undefined> {
  return entryId ? ExpoCalendarEvent.get(entryId).catch(() => undefined) : undefined;
}

async function writableCalendar(): Promise<ExpoCalendar | undefined> {
  if (Platform.OS === 'ios') return getDefaultCalendarSync();
  const writable = (await getCalendars(EntityTypes.EVENT)).filter(({ allowsModifications }) => allowsModifications);
  return writable.find(({ isPrimary }) => isPrimary) ?? writable[0];
}

/** Adding twice leaves one entry. Full access is asked for, because write-only access could not remove it later. */
export async function addToCalendar(accountId: string, event: CalendarEvent): Promise<Outcome> {
  if (!(await requestCalendarPermissions()).granted) return 'denied';
  return withAdded(accountId, async (added) => {
    const existing = await findEntry(added[event.id]?.entryId);
    await existing?.update(detailsOf(event));
    const entry = existing ?? (await (await writableCalendar())?.createEvent(detailsOf(event)));
    if (!entry) return 'unsupported';
    added[event.id] = { ...event, entryId: entry.id };
    return 'ok';
  });
}

/** Makes the entries that were added follow the member's upcoming bookings: moved ones move, cancelled ones go. */
export function syncCalendar(accountId: string, upcoming: CalendarEvent[], now: number): Promise<void> {
  return withAdded(accountId, async (added) => {
    for (const known of Object.values(added)) {
      const current = upcoming.find(({ id }) => id === known.id);
      if (current && JSON.stringify(detailsOf(current)) === JSON.stringify(detailsOf(known))) continue;
      const entry = await findEntry(known.entryId);
      if (current) {
        await entry?.update(detailsOf(current));
        added[known.id] = { ...known, ...current };
      } else {
        if (Date.parse(known.endsAt) > now) await entry?.delete();
        delete added[known.id];
      }
    }
  });
}
