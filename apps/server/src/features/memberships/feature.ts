import { impact } from '@club/domain/bookings/schemas';
import { idParams, pageOf, pageQuery, previewQuery } from '@club/domain/common/schemas';
import { memberChanges, memberView } from '@club/domain/members/schemas';
import { historyEntry } from '@club/domain/memberships/schemas';
import { transactionOrPreview } from '../../core/database/transaction';
import type { Feature } from '../../core/feature';
import type { Api } from '../../core/http/api';
import { applyDatedChanges } from './change-status';
import { editMember } from './edit-member';
import { loadHistory } from './history';

function routes(api: Api): void {
  api.patch(
    '/api/members/:id',
    {
      summary: 'Change a member’s details, role or status',
      access: 'staff',
      params: idParams,
      query: previewQuery,
      body: memberChanges,
      reply: memberView.extend({ impact }),
    },
    (call, { params, query, body }) =>
      transactionOrPreview(call, query.preview, (tx) => editMember(tx, params.id, body)),
  );
  api.get(
    '/api/members/:id/history',
    {
      summary: 'What staff have changed for a member',
      access: 'staff',
      params: idParams,
      query: pageQuery,
      reply: pageOf(historyEntry),
    },
    (call, { params, query }) => loadHistory(call, params.id, query.cursor),
  );
}

/** Changes to a member that reach their sign-in and their bookings, which is why this stands above those features. */
export const membershipsFeature: Feature = { name: 'memberships', routes, daily: { applyDatedChanges } };
