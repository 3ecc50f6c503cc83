import { impact, savedWithImpact } from '@club/domain/bookings/schemas';
import { forMember, idParams, ok, pageOf, pageQuery, previewQuery } from '@club/domain/common/schemas';
import { memberChanges, memberView } from '@club/domain/members/schemas';
import {
  auditView,
  decisionInput,
  historyEntry,
  membershipView,
  noteInput,
  noteView,
  requestInput,
  requestView,
} from '@club/domain/memberships/schemas';
import { auditQuery } from '@club/domain/reports/schemas';
import { actingFor } from '../../core/auth/acting-for';
import { wholeList } from '../../core/database/page';
import { transactionOrPreview } from '../../core/database/transaction';
import type { Feature } from '../../core/feature';
import type { Api } from '../../core/http/api';
import { applyDatedChanges } from './change-status';
import { addDemoNote, addDemoRequests } from './demo';
import { editMember } from './edit-member';
import { loadHistory } from './history';
import { addNote, listNotes, removeNote } from './notes';
import { decideRequest, listRequests, makeRequest, withdrawRequest } from './requests';
import { viewMembership } from './view-membership';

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
    (call, { params, query }) => loadHistory(call, { ...query, memberId: params.id }),
  );
  api.get(
    '/api/audit',
    { summary: 'Who changed what, newest first', access: 'manager', query: auditQuery, reply: pageOf(auditView) },
    (call, { query }) => loadHistory(call, query),
  );
  api.get(
    '/api/members/:id/notes',
    { summary: 'Staff’s notes on a member', access: 'staff', params: idParams, reply: pageOf(noteView) },
    async (call, { params }) => wholeList(await listNotes(call, params.id)),
  );
  api.post(
    '/api/members/:id/notes',
    { summary: 'Add a note', access: 'staff', params: idParams, body: noteInput, reply: idParams },
    (call, { params, body }) => addNote(call, params.id, body.body),
  );
  api.delete(
    '/api/notes/:id',
    { summary: 'Delete a note', access: 'staff', params: idParams, reply: ok },
    (call, { params }) => removeNote(call, params.id),
  );
  api.get(
    '/api/membership',
    {
      summary: 'A member’s plan, dates, next bill and waiting request',
      access: 'signed-in',
      query: forMember,
      reply: membershipView,
    },
    async (call, { query }) => viewMembership(call, actingFor(call, query.memberId)),
  );
  api.put(
    '/api/membership/request',
    {
      summary: 'Ask for a freeze or a cancellation',
      access: 'signed-in',
      query: forMember,
      body: requestInput,
      reply: idParams,
    },
    async (call, { query, body }) => makeRequest(call, actingFor(call, query.memberId), body),
  );
  api.delete(
    '/api/membership/request',
    { summary: 'Withdraw the request', access: 'signed-in', query: forMember, reply: ok },
    async (call, { query }) => withdrawRequest(call, actingFor(call, query.memberId)),
  );
  api.get(
    '/api/membership-requests',
    { summary: 'Requests that wait for staff', access: 'staff', query: pageQuery, reply: pageOf(requestView) },
    (call, { query }) => listRequests(call, query.cursor),
  );
  api.put(
    '/api/membership-requests/:id',
    {
      summary: 'Confirm or decline a request',
      access: 'staff',
      params: idParams,
      query: previewQuery,
      body: decisionInput,
      reply: savedWithImpact,
    },
    (call, { params, query, body }) =>
      transactionOrPreview(call, query.preview, async (tx) => ({
        ...params,
        impact: await decideRequest(tx, params.id, body),
      })),
  );
}

/** Changes to a member that reach their sign-in and their bookings, which is why this stands above those features. */
export const membershipsFeature: Feature = {
  name: 'memberships',
  routes,
  daily: { applyDatedChanges },
  fillDemo: addDemoNote,
  refreshDemo: addDemoRequests,
};
