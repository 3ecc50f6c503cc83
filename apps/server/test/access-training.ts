import { randomUUID } from 'node:crypto';
import { ANYONE, MANAGER, SIGNED_IN, TRAINERS } from './access-people';
import { JPEG, signedUrl } from './access-things';
import { must } from './club';
import { fixture, TOMORROW } from './steps';
import { addChallenge, CHALLENGE, MP4, PLAN, say, TODAY, uploadVideo } from './training';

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

const video = ({ manager }) => must(uploadVideo(manager));
const videoFile = (path) => async (cast) => {
  const { id } = await video(cast);
  await must(cast.manager.put(`/api/videos/${id}/thumbnail`, JPEG));
  return signedUrl(cast, `/api/videos/${id}/${path}`);
};
const result = ({ owner }) => ({
  url: `/api/coaching/${owner.id}/results/${randomUUID()}`,
  body: { date: TODAY, weightKg: 70 },
});
const message = ({ owner, ownTrainer }) => say(ownTrainer, owner, 'Hello');
async function report(cast) {
  const { id } = await message(cast);
  await must(cast.owner.post(`/api/messages/${id}/reports`, { reason: 'Rude' }));
  return { id };
}
const PAIR = ['owner', 'ownTrainer'];

export const TRAINING_ROWS = {
  'GET /api/videos': [SIGNED_IN],
  'GET /api/videos/{id}': [SIGNED_IN, video],
  'PUT /api/videos/{id}/position': [SIGNED_IN, video, { seconds: 1 }],
  'GET /api/clips/{file}': [ANYONE, null, () => ({ url: '/api/clips/plank.jpg' })],
  'GET /api/videos/{id}/file': [SIGNED_IN, null, videoFile('file')],
  'GET /api/videos/{id}/thumbnails/{version}': [SIGNED_IN, null, videoFile('thumbnails/1')],
  'POST /api/videos': [
    MANAGER,
    null,
    { title: 'A', category: 'core', url: 'https://videos.example/a.mp4', durationSec: 5 },
  ],
  'POST /api/video-uploads': [MANAGER, null, () => ({ query: '?title=A&category=core', body: MP4 })],
  'PUT /api/videos/{id}': [MANAGER, video, { title: 'B', category: 'core' }],
  'PUT /api/videos/{id}/thumbnail': [MANAGER, video, JPEG],
  'DELETE /api/videos/{id}': [MANAGER, video],
  'GET /api/clients': [TRAINERS],
  'GET /api/coaching/{id}': [PAIR, 'member'],
  'GET /api/coaching/{id}/workouts': [['ownTrainer'], 'member'],
  'PUT /api/coaching/{id}/plan': [['ownTrainer'], 'member', PLAN],
  'PUT /api/coaching/{id}/results/{resultId}': [['ownTrainer'], null, result],
  'DELETE /api/coaching/{id}/results/{resultId}': [['ownTrainer'], null, result],
  'GET /api/plan-templates': [TRAINERS],
  'POST /api/plan-templates': [TRAINERS, null, PLAN],
  'DELETE /api/plan-templates/{id}': [
    ['ownTrainer'],
    ({ ownTrainer }) => must(ownTrainer.post('/api/plan-templates', PLAN)),
  ],
  'GET /api/chats/unread': [SIGNED_IN],
  'GET /api/chats/{id}/messages': [PAIR, 'member'],
  'POST /api/chats/{id}/messages': [PAIR, 'member', () => ({ body: { id: randomUUID(), body: 'Hi' } })],
  'PUT /api/chats/{id}/read': [PAIR, 'member', { through: 1 }],
  'PUT /api/chats/{id}/block': [PAIR, 'member', { blocked: true }],
  'POST /api/messages/{id}/reports': [['owner'], message, { reason: 'Rude' }],
  'GET /api/message-reports': [MANAGER],
  'PUT /api/message-reports/{id}': [MANAGER, report, { removeMessage: true }],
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
