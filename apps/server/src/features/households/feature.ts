import { forMember, idParams, ok, pageOf } from '@club/domain/common/schemas';
import { householdMember, joinInput, placeInput } from '@club/domain/households/schemas';
import { actingFor } from '../../core/auth/acting-for';
import { wholeList } from '../../core/database/page';
import type { Feature } from '../../core/feature';
import type { Api } from '../../core/http/api';
import { addDemoHouseholds } from './demo';
import { addToHousehold, leaveHousehold, listHousehold, setPlace } from './households';

function routes(api: Api): void {
  api.get(
    '/api/household',
    {
      summary: 'The people in a member’s household',
      access: 'signed-in',
      query: forMember,
      reply: pageOf(householdMember),
    },
    async (call, { query }) => wholeList(await listHousehold(call, actingFor(call, query.memberId))),
  );
  api.post(
    '/api/members/:id/household',
    {
      summary: 'Add someone to this member’s household',
      access: 'staff',
      params: idParams,
      body: joinInput,
      reply: ok,
    },
    (call, { params, body }) => addToHousehold(call, params.id, body.memberId),
  );
  api.put(
    '/api/members/:id/household',
    {
      summary: 'Make this member the payer, an adult or a dependant',
      access: 'staff',
      params: idParams,
      body: placeInput,
      reply: ok,
    },
    (call, { params, body }) => setPlace(call, params.id, body),
  );
  api.delete(
    '/api/members/:id/household',
    { summary: 'Take this member out of their household', access: 'staff', params: idParams, reply: ok },
    (call, { params }) => leaveHousehold(call, params.id),
  );
}

export const householdsFeature: Feature = { name: 'households', routes, fillDemo: addDemoHouseholds };
