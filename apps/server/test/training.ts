import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { must } from './club';

export const TODAY = '2027-03-08';
export const CHALLENGE = {
  month: '2027-03',
  title: 'March',
  metric: 'workouts',
  target: 3,
  prize: 'A towel',
  terms: '',
};

export const addChallenge = (club, details = {}) =>
  must(club.manager.post('/api/challenges', { ...CHALLENGE, ...details }));

export async function log(who, kind, body, id = randomUUID()) {
  await must(who.put(`/api/me/${kind}-logs/${id}`, { date: TODAY, ...body }));
  return id;
}

export const itemsAt = async (who, url) => (await must(who.get(url))).items;
export const logsOf = (who, kind) => itemsAt(who, `/api/me/${kind}-logs`);
export const daysOf = (who, from = TODAY, days = 1) => itemsAt(who, `/api/me/progress/days?from=${from}&days=${days}`);
export const setGoal = (who, metric, target) =>
  who.put(`/api/me/progress/goals/${metric}`, { target, deadline: '2027-12-31' });
export const goalsOf = (who) => itemsAt(who, '/api/me/progress/goals');
export const sync = (who, body) => must(who.post('/api/me/health-link/syncs', body));

export const MP4 = readFileSync(new URL('../assets/clips/plank.mp4', import.meta.url));
export const uploadVideo = (who, file = MP4) =>
  who.post('/api/video-uploads?title=Ours&category=core&equipment=mat,box', file);

export const PLAN = {
  title: 'Base',
  version: 0,
  weeks: [{ sessions: [{ id: randomUUID(), name: 'Day 1', exercises: [{ name: 'Plank', sets: 2 }] }] }],
};

export async function coachedMember(club) {
  const trainer = await club.person('trainer');
  return { trainer, member: await club.person('member', { trainerId: trainer.id }) };
}

export async function say(who, member, body) {
  const message = { id: randomUUID(), body };
  await must(who.post(`/api/chats/${member.id}/messages`, message));
  return message;
}
