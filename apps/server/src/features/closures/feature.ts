import { savedWithImpact } from '@club/domain/bookings/schemas';
import { closureInput, closureView } from '@club/domain/closures/schemas';
import { idParams, ok, pageOf, previewQuery } from '@club/domain/common/schemas';
import { courtInput } from '@club/domain/courts/schemas';
import { addDays } from '@club/domain/time/plain-date';
import { today } from '../../core/club/current-club';
import type { Ctx } from '../../core/context';
import { wholeList } from '../../core/database/page';
import { transaction, transactionOrPreview } from '../../core/database/transaction';
import type { Feature } from '../../core/feature';
import type { Api } from '../../core/http/api';
import { loadCourts } from '../courts/public';
import { close, listClosures, removeClosure } from './closures';
import { retireCourt, reviseCourt } from './court-changes';

function closureRoutes(api: Api): void {
  api.get(
    '/api/closures',
    { summary: 'Closures that are not over', access: 'staff', reply: pageOf(closureView) },
    async (call) => wholeList(await listClosures(call)),
  );
  api.post(
    '/api/closures',
    {
      summary: 'Close courts or the whole club',
      access: 'manager',
      query: previewQuery,
      body: closureInput,
      reply: savedWithImpact,
    },
    (call, { query, body }) => transactionOrPreview(call, query.preview, (tx) => close(tx, body)),
  );
  api.put(
    '/api/closures/:id',
    {
      summary: 'Change a closure',
      access: 'manager',
      params: idParams,
      query: previewQuery,
      body: closureInput,
      reply: savedWithImpact,
    },
    (call, { params, query, body }) => transactionOrPreview(call, query.preview, (tx) => close(tx, body, params.id)),
  );
  api.delete(
    '/api/closures/:id',
    { summary: 'Reopen', access: 'manager', params: idParams, reply: ok },
    (call, { params }) => transaction(call, (tx) => removeClosure(tx, params.id)),
  );
}

/** Changing or removing a court closes some of its time, so it reaches as far as a closure does. */
function courtRoutes(api: Api): void {
  api.put(
    '/api/courts/:id',
    {
      summary: 'Change a court',
      access: 'manager',
      params: idParams,
      query: previewQuery,
      body: courtInput,
      reply: savedWithImpact,
    },
    (call, { params, query, body }) =>
      transactionOrPreview(call, query.preview, async (tx) => ({
        ...params,
        impact: await reviseCourt(tx, params.id, body),
      })),
  );
  api.delete(
    '/api/courts/:id',
    { summary: 'Remove a court', access: 'manager', params: idParams, query: previewQuery, reply: savedWithImpact },
    (call, { params, query }) =>
      transactionOrPreview(call, query.preview, async (tx) => ({
        ...params,
        impact: await retireCourt(tx, params.id),
      })),
  );
}

async function addDemoClosure(ctx: Ctx): Promise<void> {
  const date = today(ctx);
  const courtIds = (await loadCourts(ctx)).filter(({ name }) => name === 'Tennis 1').map(({ id }) => id);
  const repeat = { weekdays: [1, 3, 5, 6], until: addDays(date, 360), skipDates: [] };
  await transaction(ctx, (tx) =>
    close(tx, { courtIds, startsAt: `${date}T15:00`, endsAt: `${date}T17:00`, repeat, reason: 'Junior coaching' }),
  );
}

export const closuresFeature: Feature = {
  name: 'closures',
  routes(api) {
    closureRoutes(api);
    courtRoutes(api);
  },
  fillDemo: addDemoClosure,
};
