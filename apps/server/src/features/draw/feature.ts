import { ok, pageOf } from '@club/domain/common/schemas';
import { dayParams, drawDay, wishesInput } from '@club/domain/draw/schemas';
import { updateClub } from '../../core/club/current-club';
import type { Ctx } from '../../core/context';
import { wholeList } from '../../core/database/page';
import type { Feature } from '../../core/feature';
import type { Api } from '../../core/http/api';
import { listDrawDays, saveWishes } from './entries';
import { runDueDraws } from './run-draw';

function routes(api: Api): void {
  api.get(
    '/api/draws',
    { summary: 'The days that I can enter, and my results', access: 'signed-in', reply: pageOf(drawDay) },
    async (call) => wholeList(await listDrawDays(call)),
  );
  api.put(
    '/api/draws/:date',
    { summary: 'Enter my wishes for a day', access: 'signed-in', params: dayParams, body: wishesInput, reply: ok },
    (call, { params, body }) => saveWishes(call, params.date, body.wishes),
  );
}

async function turnOnDemoDraw(ctx: Ctx): Promise<void> {
  const { settings } = await ctx.db.selectFrom('club').select('settings').executeTakeFirstOrThrow();
  await updateClub(ctx.db, { settings: { ...settings, drawOn: true } });
}

export const drawFeature: Feature = { name: 'draw', routes, sweeps: { runDueDraws }, fillDemo: turnOnDemoDraw };
