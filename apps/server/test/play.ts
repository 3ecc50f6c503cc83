import { randomUUID } from 'node:crypto';
import { must } from './club';
import { addProgram, buy } from './money';
import { addCourt, reserve, TOMORROW } from './steps';
import { itemsAt } from './training';

export const WATCH = { sport: 'squash', date: TOMORROW, earliest: '18:00', latest: '18:30', durationMin: 60 };
export const GAME = { format: 'singles', minLevel: 2, maxLevel: 4 };
export const WIN = [
  { home: 11, away: 5 },
  { home: 11, away: 9 },
];

export const setLevel = (who, level = 3, listed = false) => must(who.put('/api/me/levels/squash', { level, listed }));
export const joinOpenGame = (who, { id }) => who.post(`/api/open-games/${id}/players`);

export async function openGame(host, squashCourt, details = {}) {
  const reservation = await must(reserve(host, squashCourt));
  await must(host.put(`/api/open-games/${reservation.id}`, { ...GAME, ...details }));
  return reservation;
}

/** A free league program with these players in it, and what draws it up on two courts of its own. */
export async function leagueProgram(club, players) {
  const program = await addProgram(club, { priceCents: 0 });
  for (const player of players) await must(buy(player, program));
  const courts = [await addCourt(club), await addCourt(club)];
  return {
    ...program,
    courts,
    input: { sport: 'squash', courtIds: courts.map(({ id }) => id), startsAt: `${TOMORROW}T18:00`, matchMinutes: 60 },
  };
}

export async function drawnLeague(club, players, more = {}) {
  const { id, input, courts } = await leagueProgram(club, players);
  await must(club.manager.post(`/api/leagues/${id}/fixtures`, { ...input, ...more }));
  return { ...(await must(players[0].get(`/api/leagues/${id}`))), courts };
}

export const tableOf = (who, { id }) => itemsAt(who, `/api/leagues/${id}/standings`);
export const matchStates = async (who, { id }) =>
  (await must(who.get(`/api/leagues/${id}`))).matches.map(({ state }) => state);

export const holdFor = (club, program, courts, startsAt, endsAt) =>
  club.manager.put(`/api/programs/${program.id}/courts`, {
    courtIds: courts.map(({ id }) => id),
    startsAt,
    endsAt,
    reason: program.title,
  });

/** A member with a free pack of five, and how its trainer schedules an hour of it. */
export async function lessonPack(club) {
  const [member, trainer] = [await club.person(), await club.person('trainer')];
  const details = { kind: 'lesson', title: 'Lessons', priceCents: 0, pack: { sessions: 5, trainerId: trainer.id } };
  const program = await addProgram(club, details);
  const { id } = await must(buy(member, program));
  return {
    member,
    trainer,
    program,
    schedule: (startsAt, court?, by = trainer) =>
      by.post(`/api/packs/${id}/lessons`, { id: randomUUID(), startsAt, durationMin: 60, courtId: court?.id }),
    left: async () => (await itemsAt(member, '/api/packs'))[0].left,
  };
}
