import AsyncStorage from '@react-native-async-storage/async-storage';
import { ExpoCalendarEvent, getCalendars, getDefaultCalendarSync, requestCalendarPermissions } from 'expo-calendar';
import { Platform } from 'react-native';
import { addToCalendar, syncCalendar } from './calendar';

const SPIN = {
  id: 'spin',
  title: 'Spin',
  location: 'Studio',
  startsAt: '2027-11-08T09:00:00-06:00',
  endsAt: '2027-11-08T10:00:00-06:00',
};
const BEFORE = Date.parse('2027-11-05');
const entries = new Map();

beforeEach(async () => {
  await AsyncStorage.clear();
  entries.clear();
  const calendar = {
    allowsModifications: true,
    async createEvent(details) {
      const id = `entry-${Math.random()}`;
      entries.set(id, {
        id,
        ...details,
        update: async (changes) => void Object.assign(entries.get(id), changes),
        delete: async () => void entries.delete(id),
      });
      return entries.get(id);
    },
  };
  requestCalendarPermissions.mockResolvedValue({ granted: true });
  getCalendars.mockResolvedValue([{ allowsModifications: false, isPrimary: true }, calendar]);
  getDefaultCalendarSync.mockImplementation(() => {
    if (Platform.OS !== 'ios') throw new Error('Android has no default calendar');
    return calendar;
  });
  ExpoCalendarEvent.get.mockImplementation(async (id) => entries.get(id) ?? Promise.reject(new Error('No such event')));
});

const starts = () => [...entries.values()].map(({ startDate }) => startDate.toISOString());

test('adding twice makes one entry, which follows a move and goes with a cancellation', async () => {
  expect([await addToCalendar('me', SPIN), await addToCalendar('me', SPIN)]).toEqual(['ok', 'ok']);
  expect(starts()).toEqual(['2027-11-08T15:00:00.000Z']);
  await syncCalendar('me', [{ ...SPIN, startsAt: '2027-11-08T08:00:00-06:00' }], BEFORE);
  expect(starts()).toEqual(['2027-11-08T14:00:00.000Z']);
  await syncCalendar('me', [], BEFORE);
  expect(starts()).toEqual([]);
});

test('an entry stays once it is over, and when someone else signs in', async () => {
  await addToCalendar('me', SPIN);
  await syncCalendar('someone else', [], BEFORE);
  await syncCalendar('me', [], Date.parse('2027-11-09'));
  expect(starts()).toHaveLength(1);
});

test('denied, it touches no calendar', async () => {
  requestCalendarPermissions.mockResolvedValue({ granted: false });
  expect([await addToCalendar('me', SPIN), starts()]).toEqual(['denied', []]);
});
