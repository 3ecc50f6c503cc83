import { announcementInput, announcementView, audienceQuery, audienceView } from '@club/domain/announcements/schemas';
import { idParams, ok, pageOf, pageQuery } from '@club/domain/common/schemas';
import { addDays } from '@club/domain/time/plain-date';
import { today } from '../../core/club/current-club';
import type { Ctx } from '../../core/context';
import type { Feature } from '../../core/feature';
import type { Api } from '../../core/http/api';
import { deleteAnnouncement, listAnnouncements, saveAnnouncement, viewAnnouncement } from './announcements';
import { countAudience, pushDueAnnouncements, pushJob } from './push';

function routes(api: Api): void {
  api.get(
    '/api/announcements',
    {
      summary: 'Live announcements, newest first',
      access: 'signed-in',
      query: pageQuery,
      reply: pageOf(announcementView),
    },
    (call, { query }) => listAnnouncements(call, 'live', query.cursor),
  );
  api.get(
    '/api/announcements/:id',
    { summary: 'One announcement', access: 'signed-in', params: idParams, reply: announcementView },
    (call, { params }) => viewAnnouncement(call, params.id),
  );
  api.get(
    '/api/announcements/all',
    {
      summary: 'Scheduled, live and expired announcements',
      access: 'manager',
      query: pageQuery,
      reply: pageOf(announcementView),
    },
    (call, { query }) => listAnnouncements(call, 'all', query.cursor),
  );
  api.get(
    '/api/announcement-audience',
    { summary: 'How many members a push would reach', access: 'manager', query: audienceQuery, reply: audienceView },
    (call, { query }) => countAudience(call, query.marketing),
  );
  api.post(
    '/api/announcements',
    {
      summary: 'Publish or schedule an announcement',
      access: 'manager',
      body: announcementInput,
      reply: announcementView,
    },
    async (call, { body }) => saveAnnouncement(call, body),
  );
  api.put(
    '/api/announcements/:id',
    {
      summary: 'Change an announcement; it pushes only once',
      access: 'manager',
      params: idParams,
      body: announcementInput,
      reply: announcementView,
    },
    async (call, { params, body }) => saveAnnouncement(call, body, params.id),
  );
  api.delete(
    '/api/announcements/:id',
    { summary: 'Delete an announcement', access: 'manager', params: idParams, reply: ok },
    (call, { params }) => deleteAnnouncement(call, params.id),
  );
}

const DEMO_NEWS = [
  [
    'This is a demo club',
    'Every person, booking and visit here is invented. Book, cancel and change whatever you like.',
  ],
  [
    'New lights on the tennis courts',
    'All four courts now have glare-free lighting, so the last slot of the evening is as good as the first.',
  ],
  [
    'Pickleball lines on Tennis 4',
    'Pickleball 3 and 4 are lined on Tennis 4. Booking either keeps that floor for pickleball, and the grid shows what is left.',
  ],
] as const;

async function addDemoAnnouncements(ctx: Ctx): Promise<void> {
  for (const [index, [title, body]] of DEMO_NEWS.entries()) {
    await saveAnnouncement(ctx, {
      title,
      body,
      push: false,
      marketing: false,
      publishedAt: `${addDays(today(ctx), -1 - index * 4)}T09:00`,
    });
  }
}

export const announcementsFeature: Feature = {
  name: 'announcements',
  routes,
  jobs: [pushJob.handledBy(pushDueAnnouncements)],
  sweeps: { pushDueAnnouncements },
  fillDemo: addDemoAnnouncements,
};
