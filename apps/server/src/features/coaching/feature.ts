import {
  blockInput,
  chatView,
  clientView,
  coachingView,
  messageInput,
  planContent,
  reportInput,
  reportOutcome,
  reportView,
  resultInput,
  resultParams,
  templateView,
  trainingPlan,
  unreadMessages,
} from '@club/domain/coaching/schemas';
import { idParams, ok, pageOf, pageQuery } from '@club/domain/common/schemas';
import { readInput } from '@club/domain/notifications/schemas';
import { workoutView } from '@club/domain/tracking/schemas';
import { wholeList } from '../../core/database/page';
import type { Feature } from '../../core/feature';
import type { Api } from '../../core/http/api';
import { countUnreadMessages, listMessages, markMessagesRead, sendMessage, setBlocked } from './chat';
import { listClients, listClientWorkouts, removeResult, saveResult, viewCoaching } from './clients';
import { addDemoClients, refreshDemoCoaching } from './demo';
import { listReports, reportMessage, settleReport } from './message-reports';
import { listTemplates, removeTemplate, saveTemplate, saveTrainingPlan } from './plans';

function planRoutes(api: Api): void {
  api.get('/api/clients', { summary: 'My clients', access: 'trainer', reply: pageOf(clientView) }, async (call) =>
    wholeList(await listClients(call)),
  );
  api.get(
    '/api/coaching/:id',
    {
      summary: 'A member’s plan and results; for them and their trainer',
      access: 'signed-in',
      params: idParams,
      reply: coachingView,
    },
    (call, { params }) => viewCoaching(call, params.id),
  );
  api.get(
    '/api/coaching/:id/workouts',
    {
      summary: 'A client’s workouts, if they share them',
      access: 'trainer',
      params: idParams,
      query: pageQuery,
      reply: pageOf(workoutView),
    },
    (call, { params, query }) => listClientWorkouts(call, params.id, query.cursor),
  );
  api.put(
    '/api/coaching/:id/plan',
    { summary: 'Save a client’s plan', access: 'trainer', params: idParams, body: trainingPlan, reply: ok },
    (call, { params, body }) => saveTrainingPlan(call, params.id, body),
  );
  api.put(
    '/api/coaching/:id/results/:resultId',
    { summary: 'Add or edit a progress result', access: 'trainer', params: resultParams, body: resultInput, reply: ok },
    (call, { params, body }) => saveResult(call, params, body),
  );
  api.delete(
    '/api/coaching/:id/results/:resultId',
    { summary: 'Delete a progress result', access: 'trainer', params: resultParams, reply: ok },
    (call, { params }) => removeResult(call, params),
  );
  api.get(
    '/api/plan-templates',
    { summary: 'My templates', access: 'trainer', reply: pageOf(templateView) },
    async (call) => wholeList(await listTemplates(call)),
  );
  api.post(
    '/api/plan-templates',
    { summary: 'Save a plan as a template', access: 'trainer', body: planContent, reply: idParams },
    (call, { body }) => saveTemplate(call, body),
  );
  api.delete(
    '/api/plan-templates/:id',
    { summary: 'Delete a template', access: 'trainer', params: idParams, reply: ok },
    (call, { params }) => removeTemplate(call, params.id),
  );
}

function chatRoutes(api: Api): void {
  api.get(
    '/api/chats/unread',
    { summary: 'How many messages I have not read', access: 'signed-in', reply: unreadMessages },
    countUnreadMessages,
  );
  api.get(
    '/api/chats/:id/messages',
    {
      summary: 'This member’s chat with their trainer, newest first',
      access: 'signed-in',
      params: idParams,
      query: pageQuery,
      reply: chatView,
    },
    (call, { params, query }) => listMessages(call, params.id, query.cursor),
  );
  api.post(
    '/api/chats/:id/messages',
    { summary: 'Send a message', access: 'signed-in', params: idParams, body: messageInput, reply: ok },
    (call, { params, body }) => sendMessage(call, params.id, body),
  );
  api.put(
    '/api/chats/:id/read',
    { summary: 'Mark messages read, up to one', access: 'signed-in', params: idParams, body: readInput, reply: ok },
    (call, { params, body }) => markMessagesRead(call, params.id, body.through),
  );
  api.put(
    '/api/chats/:id/block',
    { summary: 'Block or unblock the chat', access: 'signed-in', params: idParams, body: blockInput, reply: ok },
    (call, { params, body }) => setBlocked(call, params.id, body.blocked),
  );
  api.post(
    '/api/messages/:id/reports',
    {
      summary: 'Report a message to the managers',
      access: 'signed-in',
      params: idParams,
      body: reportInput,
      reply: ok,
    },
    (call, { params, body }) => reportMessage(call, params.id, body.reason),
  );
  api.get(
    '/api/message-reports',
    { summary: 'Reported messages', access: 'manager', query: pageQuery, reply: pageOf(reportView) },
    (call, { query }) => listReports(call, query.cursor),
  );
  api.put(
    '/api/message-reports/:id',
    { summary: 'Settle a report', access: 'manager', params: idParams, body: reportOutcome, reply: ok },
    (call, { params, body }) => settleReport(call, params.id, body.removeMessage),
  );
}

export const coachingFeature: Feature = {
  name: 'coaching',
  routes(api) {
    planRoutes(api);
    chatRoutes(api);
  },
  fillDemo: addDemoClients,
  refreshDemo: refreshDemoCoaching,
};
