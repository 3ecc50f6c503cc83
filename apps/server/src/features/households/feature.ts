import { forMember, idParams, ok, pageOf } from '@club/domain/common/schemas';
import { householdMember, joinInput, placeInput } from '@club/domain/households/schemas';
import { addMonths } from '@club/domain/time/plain-date';
import { actingFor } from '../../core/auth/acting-for';
import { today } from '../../core/club/current-club';
import type { Ctx } from '../../core/context';
import { wholeList } from '../../core/database/page';
import { transaction } from '../../core/database/transaction';
import type { Demo } from '../../core/demo';
import type { Feature } from '../../core/feature';
import type { Api } from '../../core/http/api';
import { setMemberColumns } from '../members/public';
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

/** The demo member has a junior. */
async function addDemoHousehold(ctx: Ctx, { people, memberIds }: Demo): Promise<void> {
  const childId = memberIds.at(-1);
  if (!childId) return;
  const child = {
    firstName: 'Robin',
    lastName: 'Ellis',
    email: null,
    phone: null,
    membershipType: 'Junior',
    birthDate: addMonths(today(ctx), -11 * 12),
  };
  await transaction(ctx, (tx) => setMemberColumns(tx, childId, child));
  await addToHousehold(ctx, people.member.id, childId);
}

export const householdsFeature: Feature = { name: 'households', routes, fillDemo: addDemoHousehold };
