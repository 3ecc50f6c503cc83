import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { makeCode, windowAt } from '@club/domain/check-in/card-code';
import { must } from './club';

export const TOMORROW = '2027-03-09';

export function addClass(club, details = {}) {
  const defaults = {
    title: 'Spin',
    kind: 'group',
    instructorId: club.manager.id,
    room: 'Studio',
    startsAt: `${TOMORROW}T18:00`,
    durationMin: 60,
    capacity: 10,
  };
  return must(club.manager.post('/api/classes', { ...defaults, ...details }));
}

export function addCourt(club, details = {}) {
  return must(
    club.manager.post('/api/courts', {
      name: `Squash ${randomUUID().slice(0, 4)}`,
      sports: ['squash'],
      opensAt: '06:00',
      closesAt: '22:00',
      ...details,
    }),
  );
}

export function register(who, session, more = {}) {
  return who.post(`/api/classes/${session.id}/registrations`, { id: randomUUID(), ...more });
}

/** Registers each in turn, so that their order is known. */
export async function registerAll(people, session) {
  const registrations = [];
  for (const who of people) registrations.push(await must(register(who, session)));
  return registrations;
}

export function reserve(who, court, startsAt = `${TOMORROW}T18:00`, { guests = [], ...more } = {}) {
  const guestMemberNumbers = guests.map((guest) => guest.memberNumber ?? guest);
  return who.post('/api/court-reservations', {
    id: randomUUID(),
    courtId: court.id,
    startsAt,
    durationMin: 60,
    guestMemberNumbers,
    ...more,
  });
}

export function closeCourts(club, courts, startsAt, endsAt, more = {}, query = '') {
  return club.manager.post(`/api/closures${query}`, {
    courtIds: courts?.map(({ id }) => id) ?? null,
    startsAt,
    endsAt,
    reason: 'Rain',
    ...more,
  });
}

export const classFor = (who, session) => must(who.get(`/api/classes/${session.id}`));
export const bookingsOf = async (who, when = 'upcoming') => (await must(who.get(`/api/bookings?when=${when}`))).items;
export const noticesOf = async (who) => (await must(who.get('/api/me/notifications'))).items;
export const noticeTypes = async (who) => (await noticesOf(who)).map(({ type }) => type).reverse();
export const tokenIn = (text) => /token=([\w-]+)/.exec(text)[1];
export const fixture = (name) => readFileSync(new URL(`fixtures/${name}`, import.meta.url));

/** The code that this person's phone shows now. */
export async function cardCode(club, who, offline = false) {
  const { device, key } = await must(who.get('/api/me/card'));
  return makeCode(key, {
    memberNumber: who.memberNumber,
    device,
    window: windowAt(club.clock.now().getTime()),
    offline,
  });
}
