import {
  challengeDetail,
  challengeInput,
  challengesQuery,
  challengeView,
  disqualification,
  entrantParams,
  entryInput,
  leaderView,
} from '@club/domain/challenges/schemas';
import { idParams, ok, pageOf, pageQuery } from '@club/domain/common/schemas';
import type { Feature } from '../../core/feature';
import type { Api } from '../../core/http/api';
import { visitJob } from '../check-in/public';
import { activityJob } from '../tracking/public';
import { addDemoChallenges } from './demo';
import { joinChallenge, leaveChallenge } from './join';
import { confirmWinners, disqualify, reinstate, remindManagers } from './judge';
import { loadLeaderboard } from './leaderboard';
import { removeChallenge, saveChallenge } from './manage-challenges';
import { recomputeAll, recomputeEdited, recomputeJob, recomputeMembers } from './recompute';
import { listChallenges, viewChallenge } from './views';

function routes(api: Api): void {
  api.get(
    '/api/challenges',
    {
      summary: 'Current or past challenges, or those I won, with my result',
      access: 'signed-in',
      query: challengesQuery,
      reply: pageOf(challengeView),
    },
    (call, { query }) => listChallenges(call, query),
  );
  api.get(
    '/api/challenges/:id',
    {
      summary: 'One challenge, with its rules and my rank',
      access: 'signed-in',
      params: idParams,
      reply: challengeDetail,
    },
    (call, { params }) => viewChallenge(call, params.id),
  );
  api.get(
    '/api/challenges/:id/leaderboard',
    {
      summary: 'The entrants in order',
      access: 'signed-in',
      params: idParams,
      query: pageQuery,
      reply: pageOf(leaderView),
    },
    (call, { params, query }) => loadLeaderboard(call, params.id, query.cursor),
  );
  api.put(
    '/api/challenges/:id/entry',
    { summary: 'Join, or change how I am shown', access: 'signed-in', params: idParams, body: entryInput, reply: ok },
    (call, { params, body }) => joinChallenge(call, params.id, body.anonymous),
  );
  api.delete(
    '/api/challenges/:id/entry',
    { summary: 'Leave a challenge', access: 'signed-in', params: idParams, reply: ok },
    (call, { params }) => leaveChallenge(call, params.id),
  );
  api.post(
    '/api/challenges',
    { summary: 'Add a challenge', access: 'manager', body: challengeInput, reply: idParams },
    (call, { body }) => saveChallenge(call, body),
  );
  api.put(
    '/api/challenges/:id',
    { summary: 'Change a challenge', access: 'manager', params: idParams, body: challengeInput, reply: idParams },
    (call, { params, body }) => saveChallenge(call, body, params.id),
  );
  api.delete(
    '/api/challenges/:id',
    { summary: 'Remove a challenge', access: 'manager', params: idParams, reply: ok },
    (call, { params }) => removeChallenge(call, params.id),
  );
  api.post(
    '/api/challenges/:id/disqualifications',
    { summary: 'Disqualify an entrant', access: 'manager', params: idParams, body: disqualification, reply: ok },
    (call, { params, body }) => disqualify(call, params.id, body),
  );
  api.delete(
    '/api/challenges/:id/disqualifications/:memberId',
    { summary: 'Reinstate an entrant', access: 'manager', params: entrantParams, reply: ok },
    (call, { params }) => reinstate(call, params.id, params.memberId),
  );
  api.post(
    '/api/challenges/:id/winners',
    { summary: 'Confirm the winners and freeze the results', access: 'manager', params: idParams, reply: ok },
    (call, { params }) => confirmWinners(call, params.id),
  );
}

export const challengesFeature: Feature = {
  name: 'challenges',
  routes,
  jobs: [
    activityJob.handledBy(recomputeMembers),
    visitJob.handledBy(recomputeMembers),
    recomputeJob.handledBy(recomputeEdited),
  ],
  daily: { recomputeAll, remindManagers },
  refreshDemo: addDemoChallenges,
};
