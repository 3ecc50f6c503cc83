import { bookingsQuery, bookingView, feedView } from '@club/domain/bookings/schemas';
import { idParams, ok, pageOf } from '@club/domain/common/schemas';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Feature } from '../../core/feature';
import type { Api } from '../../core/http/api';
import { bookingsCalendar } from './calendar';
import { feedOwner, loadFeed, renewFeed, revokeFeed } from './feed';
import { listBookings } from './list-bookings';
import { sendReminders } from './reminders';

const sendCalendar = (reply: FastifyReply, text: string): FastifyReply =>
  reply.type('text/calendar; charset=utf-8').header('cache-control', 'no-store').send(text);

function routes(api: Api): void {
  api.get(
    '/api/bookings',
    {
      summary: 'A member’s upcoming or past classes and courts',
      access: 'signed-in',
      query: bookingsQuery,
      reply: pageOf(bookingView),
    },
    (call, { query }) => listBookings(call, query),
  );
  api.get(
    '/api/bookings/:id/booking.ics',
    { summary: 'One of my bookings as a calendar file', access: 'signed-in', params: idParams },
    async (call, { params, reply }) => sendCalendar(reply, await bookingsCalendar(call, call.actor.id, params.id)),
  );

  api.get(
    '/api/me/calendar-feed',
    { summary: 'The address of my calendar feed', access: 'signed-in', reply: feedView },
    loadFeed,
  );
  api.post(
    '/api/me/calendar-feed',
    { summary: 'Turn my calendar feed on, with a new address', access: 'signed-in', reply: feedView },
    renewFeed,
  );
  api.delete(
    '/api/me/calendar-feed',
    { summary: 'Turn my calendar feed off', access: 'signed-in', reply: ok },
    revokeFeed,
  );
  api.get(
    '/api/calendar-feeds/:id/:signature/bookings.ics',
    {
      summary: 'A calendar feed; its address is the secret',
      access: 'public',
      params: idParams.extend({ signature: z.string() }),
    },
    async (ctx, { params, reply }) =>
      sendCalendar(reply, await bookingsCalendar(ctx, await feedOwner(ctx, params.id, params.signature))),
  );
}

export const bookingsFeature: Feature = { name: 'bookings', routes, sweeps: { sendReminders } };
