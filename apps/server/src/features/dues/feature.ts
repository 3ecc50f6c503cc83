import { ok, pageOf } from '@club/domain/common/schemas';
import { duesSwitch, duesView, planInput, planView } from '@club/domain/dues/schemas';
import { wholeList } from '../../core/database/page';
import type { Feature } from '../../core/feature';
import type { Api } from '../../core/http/api';
import { chargeDueBills } from '../billing/public';
import { addDemoDues } from './demo';
import { billDues, describeDues, switchDues } from './dues';
import { listPlans, savePlan } from './plans';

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
  api.get(
    '/api/plans',
    { summary: 'The plans that a member can be put on', access: 'staff', reply: pageOf(planView) },
    async (call) => wholeList(await listPlans(call)),
  );
  api.put(
    '/api/plans',
    { summary: 'Price a membership; $0 stops billing it', access: 'manager', body: planInput, reply: planView },
    (call, { body }) => savePlan(call, body),
  );
}

/** The daily run is called by `memberships`, just before it changes the statuses that dues depend on. */
export const duesFeature: Feature = {
  name: 'dues',
  routes,
  fillDemo: addDemoDues,
  refreshDemo: (ctx) => billDues(ctx).then(() => chargeDueBills(ctx)),
};
