import { ok, pageOf, pageQuery } from '@club/domain/common/schemas';
import {
  channelsView,
  deviceInput,
  failureView,
  noticeView,
  preferenceInput,
  preferencesView,
  readInput,
  testInput,
  unreadView,
} from '@club/domain/notifications/schemas';
import type { Feature } from '../../core/feature';
import type { Api } from '../../core/http/api';
import { deliverDue, deliverJob } from './deliver';
import { tidyDemoInboxes } from './demo';
import { countUnread, forgetOldNotices, listNotices, markRead, takePushQueue } from './inbox';
import { describeChannels, listFailures, sendTest } from './oversight';
import { loadPreferences, registerDevice, setPreference } from './preferences';
import { unsubscribeRoutes } from './unsubscribe';

function routes(api: Api): void {
  api.get(
    '/api/me/notifications',
    { summary: 'My inbox, newest first', access: 'signed-in', query: pageQuery, reply: pageOf(noticeView) },
    (call, { query }) => listNotices(call, query.cursor),
  );
  api.get(
    '/api/me/notifications/unread',
    { summary: 'How many notices I have not read, up to 100', access: 'signed-in', reply: unreadView },
    countUnread,
  );
  api.put(
    '/api/me/notifications/read',
    { summary: 'Mark my notices read, up to one', access: 'signed-in', body: readInput, reply: ok },
    (call, { body }) => markRead(call, body.through),
  );
  api.delete(
    '/api/me/push-queue',
    { summary: 'Take the pushes that wait for me', access: 'signed-in', reply: pageOf(noticeView) },
    takePushQueue,
  );
  api.put(
    '/api/me/push-device',
    { summary: 'Have pushes sent to this device', access: 'signed-in', body: deviceInput, reply: ok },
    async (call, { body }) => registerDevice(call, body),
  );
  api.get(
    '/api/me/preferences',
    { summary: 'My communication preferences', access: 'signed-in', reply: preferencesView },
    loadPreferences,
  );
  api.put(
    '/api/me/preferences',
    { summary: 'Change one preference', access: 'signed-in', body: preferenceInput, reply: ok },
    (call, { body }) => setPreference(call, call.actor.id, body),
  );
  unsubscribeRoutes(api);

  api.get(
    '/api/channels',
    { summary: 'Which channels are turned on', access: 'manager', reply: channelsView },
    async (call) => describeChannels(call),
  );
  api.post(
    '/api/channels/tests',
    { summary: 'Send myself a test message', access: 'manager', body: testInput, reply: ok },
    (call, { body }) => sendTest(call, body.channel),
  );
  api.get(
    '/api/channels/failures',
    { summary: 'Messages that were not delivered', access: 'manager', query: pageQuery, reply: pageOf(failureView) },
    (call, { query }) => listFailures(call, query.cursor),
  );
}

export const notificationsFeature: Feature = {
  name: 'notifications',
  routes,
  jobs: [deliverJob.handledBy(deliverDue)],
  sweeps: { deliverDue },
  daily: { forgetOldNotices, forgetOldMail: async ({ app }) => app.services.mail.forgetOld?.() },
  refreshDemo: tidyDemoInboxes,
};
