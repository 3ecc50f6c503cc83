import { cardView, checkInView, scanInput, scanView } from '@club/domain/check-in/schemas';
import { forMember, pageOf, pageQuery } from '@club/domain/common/schemas';
import { isOwnFamily } from '../../core/auth/acting-for';
import { forbidden } from '../../core/errors';
import type { Feature } from '../../core/feature';
import type { Api } from '../../core/http/api';
import { loadMember } from '../members/public';
import { cardKey, deviceOf } from './card-key';
import { checkIn } from './check-in';
import { addDemoVisits } from './demo';
import { listCheckIns } from './history';

function routes(api: Api): void {
  api.get(
    '/api/me/card',
    {
      summary: 'The key from which this device makes card codes',
      access: 'signed-in',
      query: forMember,
      reply: cardView,
    },
    async (call, { query: { memberId = call.actor.id } }) => {
      if (!isOwnFamily(call, memberId)) throw forbidden();
      const { memberNumber } = await loadMember(call, memberId);
      const device = deviceOf(call.actor.sessionId);
      return { device, key: cardKey(call.club, memberNumber, device) };
    },
  );
  api.post(
    '/api/check-ins',
    {
      summary: 'Check someone in by card code, member number or key tag',
      access: 'staff',
      body: scanInput,
      reply: scanView,
    },
    (call, { body }) => checkIn(call, body),
  );
  api.get(
    '/api/check-ins',
    {
      summary: 'Recent scans, or one member’s',
      access: 'staff',
      query: pageQuery.extend(forMember.shape),
      reply: pageOf(checkInView),
    },
    (call, { query }) => listCheckIns(call, query.memberId, query.cursor),
  );
  api.get(
    '/api/me/check-ins',
    { summary: 'My check-in history', access: 'signed-in', query: pageQuery, reply: pageOf(checkInView) },
    (call, { query }) => listCheckIns(call, call.actor.id, query.cursor),
  );
}

export const checkInFeature: Feature = { name: 'check-in', routes, refreshDemo: addDemoVisits };
