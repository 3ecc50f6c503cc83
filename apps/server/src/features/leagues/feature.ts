import { savedWithImpact } from '@club/domain/bookings/schemas';
import { idParams, ok, pageOf, previewQuery } from '@club/domain/common/schemas';
import {
  answerInput,
  leagueDetail,
  leagueInput,
  leagueView,
  matchDetail,
  matchTimeInput,
  rulingInput,
  scoreInput,
  standingView,
} from '@club/domain/leagues/schemas';
import { wholeList } from '../../core/database/page';
import { transactionOrPreview } from '../../core/database/transaction';
import type { Feature } from '../../core/feature';
import type { Api } from '../../core/http/api';
import { leagueLeftJob } from '../programs/public';
import { addDemoLeague } from './demo';
import { drawUpLeague } from './draw-up';
import { moveMatch } from './reschedule';
import { answerScore, reportScore, settleMatch } from './results';
import { listLeagues, loadTable, viewLeague, viewMatch } from './views';
import { withdrawLeaver, withdrawTeam } from './withdraw';

function routes(api: Api): void {
  api.get(
    '/api/leagues',
    { summary: 'Leagues that are under way or ended lately', access: 'signed-in', reply: pageOf(leagueView) },
    async (call) => wholeList(await listLeagues(call)),
  );
  api.get(
    '/api/leagues/:id',
    {
      summary: 'A league and its fixtures; the id is its program’s',
      access: 'signed-in',
      params: idParams,
      reply: leagueDetail,
    },
    (call, { params }) => viewLeague(call, params.id),
  );
  api.get(
    '/api/leagues/:id/standings',
    { summary: 'The table, best first', access: 'signed-in', params: idParams, reply: pageOf(standingView) },
    async (call, { params }) => wholeList(await loadTable(call, params.id)),
  );
  api.post(
    '/api/leagues/:id/fixtures',
    {
      summary: 'Draw up a round robin from a league program’s registrations',
      access: 'manager',
      params: idParams,
      query: previewQuery,
      body: leagueInput,
      reply: savedWithImpact,
    },
    (call, { params, query, body }) =>
      transactionOrPreview(call, query.preview, async (tx) => ({
        ...params,
        impact: await drawUpLeague(tx, params.id, body),
      })),
  );
  api.delete(
    '/api/league-teams/:id',
    { summary: 'Withdraw a player or pair', access: 'staff', params: idParams, reply: ok },
    (call, { params }) => withdrawTeam(call, params.id),
  );
  api.get(
    '/api/matches/:id',
    { summary: 'One match', access: 'signed-in', params: idParams, reply: matchDetail },
    (call, { params }) => viewMatch(call, params.id),
  );
  api.put(
    '/api/matches/:id/time',
    {
      summary: 'Give a match a new court and time',
      access: 'staff',
      params: idParams,
      body: matchTimeInput,
      reply: ok,
    },
    (call, { params, body }) => moveMatch(call, params.id, body),
  );
  api.put(
    '/api/matches/:id/score',
    { summary: 'Enter my match’s score', access: 'signed-in', params: idParams, body: scoreInput, reply: ok },
    (call, { params, body }) => reportScore(call, params.id, body.score),
  );
  api.put(
    '/api/matches/:id/answer',
    {
      summary: 'Confirm or dispute the opponent’s score',
      access: 'signed-in',
      params: idParams,
      body: answerInput,
      reply: ok,
    },
    (call, { params, body }) => answerScore(call, params.id, body),
  );
  api.put(
    '/api/matches/:id/result',
    {
      summary: 'Settle a match with a score or a walkover',
      access: 'staff',
      params: idParams,
      body: rulingInput,
      reply: ok,
    },
    (call, { params, body }) => settleMatch(call, params.id, body),
  );
}

export const leaguesFeature: Feature = {
  name: 'leagues',
  routes,
  jobs: [leagueLeftJob.handledBy(withdrawLeaver)],
  refreshDemo: addDemoLeague,
};
