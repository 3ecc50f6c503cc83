import { forMember, idParams, ok, pageOf } from '@club/domain/common/schemas';
import {
  courtInput,
  courtView,
  gridQuery,
  gridView,
  guestsInput,
  moveInput,
  partnerView,
  reservationInput,
  reservationReply,
  reservationView,
} from '@club/domain/courts/schemas';
import { z } from 'zod';
import { actingFor, checkOverride } from '../../core/auth/acting-for';
import { wholeList } from '../../core/database/page';
import type { Feature } from '../../core/feature';
import type { Api } from '../../core/http/api';
import { cancelReservation } from './cancel-reservation';
import { dropOut, moveReservation, replaceGuests } from './change-reservation';
import { addDemoCourtHistory, addDemoCourts, addDemoReservations } from './demo';
import { loadCourts } from './floor-plan';
import { loadGrid } from './grid';
import { createCourt } from './manage-courts';
import { recentPartners } from './players';
import { viewReservation } from './reservation-store';
import { reserve } from './reserve';

function memberRoutes(api: Api): void {
  api.get(
    '/api/courts',
    { summary: 'The courts and their hours', access: 'signed-in', reply: pageOf(courtView) },
    async (call) => wholeList(await loadCourts(call)),
  );
  api.get(
    '/api/court-grid',
    { summary: 'One sport’s courts on one day', access: 'signed-in', query: gridQuery, reply: gridView },
    (call, { query }) => loadGrid(call, query, 'member'),
  );
  api.get(
    '/api/partners',
    {
      summary: 'People whom a member has lately invited',
      access: 'signed-in',
      query: forMember,
      reply: pageOf(partnerView),
    },
    async (call, { query }) => wholeList(await recentPartners(call, actingFor(call, query.memberId))),
  );
  api.post(
    '/api/court-reservations',
    { summary: 'Reserve a court', access: 'signed-in', body: reservationInput, reply: reservationReply },
    async (call, { body }) => {
      checkOverride(call, body.overrideReason);
      return reserve(call, { ...body, memberId: actingFor(call, body.memberId) });
    },
  );
  api.get(
    '/api/court-reservations/:id',
    {
      summary: 'One reservation, for its players and staff',
      access: 'signed-in',
      params: idParams,
      reply: reservationView,
    },
    (call, { params }) => viewReservation(call, params.id),
  );
  api.delete(
    '/api/court-reservations/:id',
    {
      summary: 'Cancel a reservation',
      access: 'signed-in',
      params: idParams,
      query: z.object({ waiveFee: z.stringbool().optional() }),
      reply: reservationReply,
    },
    (call, { params, query }) => cancelReservation(call, params.id, query.waiveFee),
  );
  api.put(
    '/api/court-reservations/:id/guests',
    { summary: 'Replace the guests', access: 'signed-in', params: idParams, body: guestsInput, reply: ok },
    (call, { params, body }) => replaceGuests(call, params.id, body.guestMemberNumbers),
  );
  api.delete(
    '/api/court-reservations/:id/guests/me',
    { summary: 'Drop out as a guest', access: 'signed-in', params: idParams, query: forMember, reply: ok },
    async (call, { params, query }) => dropOut(call, params.id, actingFor(call, query.memberId)),
  );
}

function staffRoutes(api: Api): void {
  api.get(
    '/api/court-sheet',
    { summary: 'Every court on one day, with names', access: 'staff', query: gridQuery, reply: gridView },
    (call, { query }) => loadGrid(call, query, 'sheet'),
  );
  api.patch(
    '/api/court-reservations/:id',
    { summary: 'Move a reservation', access: 'staff', params: idParams, body: moveInput, reply: ok },
    (call, { params, body }) => moveReservation(call, params.id, body),
  );
  api.post(
    '/api/courts',
    { summary: 'Add a court', access: 'manager', body: courtInput, reply: courtView },
    (call, { body }) => createCourt(call, body),
  );
}

export const courtsFeature: Feature = {
  name: 'courts',
  routes(api) {
    memberRoutes(api);
    staffRoutes(api);
  },
  fillDemo: (ctx, demo) => addDemoCourts(ctx).then(() => addDemoCourtHistory(ctx, demo)),
  refreshDemo: addDemoReservations,
};
