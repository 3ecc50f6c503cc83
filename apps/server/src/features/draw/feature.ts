import { forMember, ok, pageOf, pageQuery } from '@club/domain/common/schemas';
import { dayParams, drawDay, drawRecord, drawSummary, wishesInput } from '@club/domain/draw/schemas';
import { wholeList } from '../../core/database/page';
import type { Feature } from '../../core/feature';
import type { Api } from '../../core/http/api';
import { addDemoWishes, turnOnDemoDraw } from './demo';
import { listDrawDays, saveWishes } from './entries';
import { listDrawRecords, loadDrawRecord } from './records';
import { runDueDraws } from './run-draw';

function routes(api: Api): void {
  api.get(
    '/api/draws',
    {
      summary: 'The days that I can enter, and my results',
      access: 'signed-in',
      query: forMember,
      reply: pageOf(drawDay),
    },
    async (call, { query }) => wholeList(await listDrawDays(call, query.memberId)),
  );
  api.put(
    '/api/draws/:date',
    { summary: 'Enter my wishes for a day', access: 'signed-in', params: dayParams, body: wishesInput, reply: ok },
    (call, { params, body }) => saveWishes(call, params.date, body),
  );
  api.get(
    '/api/draw-records',
    { summary: 'The draws that have been made', access: 'staff', query: pageQuery, reply: pageOf(drawSummary) },
    (call, { query }) => listDrawRecords(call, query.cursor),
  );
  api.get(
    '/api/draw-records/:date',
    { summary: 'One draw’s seed, order and results', access: 'staff', params: dayParams, reply: drawRecord },
    (call, { params }) => loadDrawRecord(call, params.date),
  );
}

export const drawFeature: Feature = {
  name: 'draw',
  routes,
  sweeps: { runDueDraws },
  fillDemo: turnOnDemoDraw,
  refreshDemo: addDemoWishes,
};
