import { randomUUID } from 'node:crypto';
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
