import { forMember, idParams, ok, pageOf } from '@club/domain/common/schemas';
import { freeSlot, slotWish, watchInput, watchView } from '@club/domain/court-watches/schemas';
import { addDays } from '@club/domain/time/plain-date';
import { today } from '../../core/club/current-club';
import type { Ctx } from '../../core/context';
import { wholeList } from '../../core/database/page';
import type { Demo } from '../../core/demo';
import type { Feature } from '../../core/feature';
import type { Api } from '../../core/http/api';
import { courtFreedJob, loadCourts } from '../courts/public';
import { nextFreeCourts } from './find-slots';
import { tellWatchers } from './tell-watchers';
import { addWatch, forgetPastWatches, listWatches, removeWatch } from './watches';

function routes(api: Api): void {
  api.get(
    '/api/court-finder',
    {
      summary: 'The next free courts on each bookable day',
      access: 'signed-in',
      query: slotWish,
      reply: pageOf(freeSlot),
    },
    async (call, { query }) => wholeList(await nextFreeCourts(call, query)),
  );
  api.get(
    '/api/court-watches',
    {
      summary: 'The times that I watch, each with a slot if one is free',
      access: 'signed-in',
      query: forMember,
      reply: pageOf(watchView),
    },
    async (call, { query }) => wholeList(await listWatches(call, query.memberId)),
  );
  api.post(
    '/api/court-watches',
    { summary: 'Be told when a court frees up', access: 'signed-in', body: watchInput, reply: idParams },
    (call, { body }) => addWatch(call, body),
  );
  api.delete(
    '/api/court-watches/:id',
    { summary: 'Stop watching', access: 'signed-in', params: idParams, reply: ok },
    (call, { params }) => removeWatch(call, params.id),
  );
}

async function addDemoWatch(ctx: Ctx, { as, people }: Demo): Promise<void> {
  const sport = (await loadCourts(ctx)).at(-1)?.sports[0];
  if (sport && people.member.status === 'active' && (await listWatches(as('member'))).length === 0)
    await addWatch(as('member'), {
      sport,
      date: addDays(today(ctx), 5),
      earliest: '18:00',
      latest: '19:30',
      durationMin: ctx.club.settings.courtLengths[0] ?? 60,
    });
}

export const courtWatchesFeature: Feature = {
  name: 'court-watches',
  routes,
  jobs: [courtFreedJob.handledBy(tellWatchers)],
  sweeps: { tellWatchers },
  daily: { forgetPastWatches },
  refreshDemo: addDemoWatch,
};
