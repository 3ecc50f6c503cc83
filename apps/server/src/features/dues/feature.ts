import { ok } from '@club/domain/common/schemas';
import { duesSwitch, duesView, planInput, planView } from '@club/domain/dues/schemas';
import { addDays } from '@club/domain/time/plain-date';
import { today } from '../../core/club/current-club';
import type { Ctx } from '../../core/context';
import type { Feature } from '../../core/feature';
import type { Api } from '../../core/http/api';
import { chargeDueBills } from '../billing/public';
import { billDues, describeDues, savePlan, switchDues } from './dues';

function routes(api: Api): void {
  api.get(
    '/api/dues',
    { summary: 'Plans, and a preview of what dues would bill', access: 'manager', reply: duesView },
    describeDues,
  );
  api.put(
    '/api/dues',
    { summary: 'Turn dues on or off', access: 'manager', body: duesSwitch, reply: ok },
    (call, { body }) => switchDues(call, body),
  );
  api.put(
    '/api/plans',
    { summary: 'Price a membership; $0 stops billing it', access: 'manager', body: planInput, reply: planView },
    (call, { body }) => savePlan(call, body),
  );
}

async function addDemoPlans(ctx: Ctx): Promise<void> {
  for (const [name, priceCents] of Object.entries({
    Individual: 8900,
    Family: 16_900,
    'Racquet Plus': 12_900,
    Senior: 6500,
  })) {
    await savePlan(ctx, { name, priceCents, periodMonths: 1, perHousehold: name === 'Family' });
  }
  await ctx.db
    .insertInto('duesRuns')
    .values({ billedThrough: addDays(today(ctx), -3) })
    .execute();
}

/** The daily run is called by `memberships`, just before it changes the statuses that dues depend on. */
export const duesFeature: Feature = {
  name: 'dues',
  routes,
  fillDemo: addDemoPlans,
  refreshDemo: (ctx) => billDues(ctx).then(() => chargeDueBills(ctx)),
};
