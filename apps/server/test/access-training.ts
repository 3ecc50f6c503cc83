import { randomUUID } from 'node:crypto';
import { MANAGER, SIGNED_IN } from './access-people';
import { signedUrl } from './access-things';
import { must } from './club';
import { fixture, TOMORROW } from './steps';
import { addChallenge, CHALLENGE, TODAY } from './training';

const LOGS = {
  workout: { date: TODAY, title: 'Run' },
  nutrition: { date: TODAY, calories: 1 },
  weight: { date: TODAY, weightKg: 70 },
};

const logRows = Object.entries(LOGS).flatMap(([kind, body]) => {
  async function ownersLog({ owner }) {
    const url = `/api/me/${kind}-logs/${randomUUID()}`;
    await must(owner.put(url, body));
    return { url, body };
  }
  return [
    [`GET /api/me/${kind}-logs`, [SIGNED_IN]],
    [`PUT /api/me/${kind}-logs/{id}`, [['owner'], null, ownersLog]],
    [`DELETE /api/me/${kind}-logs/{id}`, [['owner'], null, ownersLog]],
  ];
});

const challenge = ({ club }) => addChallenge(club);
async function enteredChallenge(cast) {
  const { id } = await challenge(cast);
  await must(cast.owner.put(`/api/challenges/${id}/entry`, {}));
  return { id };
}
const endedChallenge = ({ club }) =>
  club.db
    .insertInto('challenges')
    .values({ ...CHALLENGE, month: '2027-01' })
    .returning('id')
    .executeTakeFirst();
const GOAL = '/api/me/progress/goals/workouts_per_week';

export const TRAINING_ROWS = {
  ...Object.fromEntries(logRows),
  'POST /api/me/workout-imports': [SIGNED_IN, null, fixture('workouts-hevy.csv')],
  'GET /api/me/logs.csv': [SIGNED_IN, null, (cast) => signedUrl(cast, '/api/me/logs.csv')],
  'GET /api/me/progress/days': [SIGNED_IN, null, () => ({ query: `?from=${TODAY}&days=7` })],
  'GET /api/me/progress/records': [SIGNED_IN],
  'GET /api/me/progress/goals': [SIGNED_IN],
  'PUT /api/me/progress/goals/{metric}': [
    SIGNED_IN,
    null,
    () => ({ url: GOAL, body: { target: 3, deadline: TOMORROW } }),
  ],
  'DELETE /api/me/progress/goals/{metric}': [SIGNED_IN, null, () => ({ url: GOAL })],
  'GET /api/me/progress/profile': [SIGNED_IN],
  'PATCH /api/me/progress/profile': [SIGNED_IN, null, { unit: 'kg' }],
  'PUT /api/me/health-link': [SIGNED_IN],
  'DELETE /api/me/health-link': [SIGNED_IN],
  'POST /api/me/health-link/syncs': [
    SIGNED_IN,
    null,
    ({ caller }) => caller.put('/api/me/health-link').then(() => ({ body: {} })),
  ],
  'GET /api/challenges': [SIGNED_IN],
  'GET /api/challenges/{id}': [SIGNED_IN, challenge],
  'GET /api/challenges/{id}/leaderboard': [SIGNED_IN, enteredChallenge],
  'PUT /api/challenges/{id}/entry': [SIGNED_IN, challenge, {}],
  'POST /api/challenges': [MANAGER, null, CHALLENGE],
  'PUT /api/challenges/{id}': [MANAGER, challenge, CHALLENGE],
  'DELETE /api/challenges/{id}': [MANAGER, challenge],
  'POST /api/challenges/{id}/disqualifications': [
    MANAGER,
    enteredChallenge,
    ({ owner }) => ({ body: { memberId: owner.id, reason: 'No' } }),
  ],
  'POST /api/challenges/{id}/winners': [MANAGER, endedChallenge],
};
