import { idParams, ok, pageOf } from '@club/domain/common/schemas';
import { LOG_KINDS } from '@club/domain/tracking/kinds';
import {
  dayView,
  exerciseRecord,
  goalInput,
  goalParams,
  goalView,
  historyQuery,
  historyReport,
  logsQuery,
  mealInput,
  mealView,
  ownerQuery,
  profileInput,
  profileView,
  progressQuery,
  syncInput,
  weightInput,
  weightView,
  workoutInput,
  workoutView,
} from '@club/domain/tracking/schemas';
import type { z } from 'zod';
import { wholeList } from '../../core/database/page';
import type { Feature } from '../../core/feature';
import { sendCsv } from '../../core/files/csv';
import type { Api } from '../../core/http/api';
import { readUpload } from '../../core/http/upload';
import { addDemoLogs } from './demo';
import { logRows } from './export-logs';
import { syncHealth } from './health-sync';
import { importHistory, LARGEST_HISTORY_MB, removeHistory } from './history';
import { checkOwner, deleteLog, saveLog } from './logs';
import { EXPORT_PATH, loadProfile, saveProfile } from './profile';
import { listGoals, loadDailyTotals, removeGoal, saveGoal } from './progress';
import { listLogs } from './read-logs';
import { listRecords } from './records';

const SCHEMAS = {
  workout: [workoutInput, workoutView],
  nutrition: [mealInput, mealView],
  weight: [weightInput, weightView],
} as const;

function logRoutes(api: Api): void {
  for (const kind of LOG_KINDS) {
    const [body] = SCHEMAS[kind];
    const view: z.ZodType = SCHEMAS[kind][1];
    const path = `/api/me/${kind}-logs`;
    api.get(
      path,
      { summary: `My ${kind} logs, newest first`, access: 'signed-in', query: logsQuery, reply: pageOf(view) },
      (call, { query }) => listLogs(call, kind, call.actor.id, query),
    );
    api.put(
      `${path}/:id`,
      {
        summary: `Add or edit a ${kind} log`,
        access: 'signed-in',
        params: idParams,
        query: ownerQuery,
        body,
        reply: ok,
      },
      (call, input) => {
        checkOwner(call, input.query.owner);
        return saveLog(call, kind, input.params.id, input.body);
      },
    );
    api.delete(
      `${path}/:id`,
      { summary: `Delete a ${kind} log`, access: 'signed-in', params: idParams, query: ownerQuery, reply: ok },
      (call, { params, query }) => {
        checkOwner(call, query.owner);
        return deleteLog(call, kind, params.id);
      },
    );
  }
  api.post(
    '/api/me/workout-imports',
    {
      summary: 'Import a Strong or Hevy export; the body is the CSV file',
      access: 'signed-in',
      query: historyQuery,
      reply: historyReport,
    },
    async (call, { query, request }) => importHistory(call, await readUpload(request, LARGEST_HISTORY_MB), query),
  );
  api.delete(
    '/api/me/workout-imports',
    { summary: 'Remove every workout that came from a file', access: 'signed-in', reply: ok },
    removeHistory,
  );
  api.get(
    EXPORT_PATH,
    { summary: 'The file at `exportUrl`: all my logs', access: 'signed-url' },
    async (call, { reply }) => sendCsv(reply, 'my-logs', await logRows(call)),
  );
}

function progressRoutes(api: Api): void {
  api.get(
    '/api/me/progress/days',
    { summary: 'My totals for each day', access: 'signed-in', query: progressQuery, reply: pageOf(dayView) },
    async (call, { query }) => wholeList(await loadDailyTotals(call, query.days, query.from)),
  );
  api.get(
    '/api/me/progress/records',
    { summary: 'My last and best sets of each exercise', access: 'signed-in', reply: pageOf(exerciseRecord) },
    async (call) => wholeList(await listRecords(call)),
  );
  api.get(
    '/api/me/progress/goals',
    { summary: 'My goals', access: 'signed-in', reply: pageOf(goalView) },
    async (call) => wholeList(await listGoals(call)),
  );
  api.put(
    '/api/me/progress/goals/:metric',
    { summary: 'Set a goal', access: 'signed-in', params: goalParams, body: goalInput, reply: ok },
    (call, { params, body }) => saveGoal(call, params.metric, body),
  );
  api.delete(
    '/api/me/progress/goals/:metric',
    { summary: 'Remove a goal', access: 'signed-in', params: goalParams, reply: ok },
    (call, { params }) => removeGoal(call, params.metric),
  );
  api.get(
    '/api/me/progress/profile',
    { summary: 'My unit, sharing and linked source', access: 'signed-in', reply: profileView },
    (call) => loadProfile(call),
  );
  api.patch(
    '/api/me/progress/profile',
    { summary: 'Change my unit or sharing', access: 'signed-in', body: profileInput.partial(), reply: ok },
    (call, { body }) => saveProfile(call, body),
  );
  api.put('/api/me/health-link', { summary: 'Link my phone’s health store', access: 'signed-in', reply: ok }, (call) =>
    saveProfile(call, { linkedAt: call.now }),
  );
  api.delete(
    '/api/me/health-link',
    { summary: 'Unlink it; what was imported stays', access: 'signed-in', reply: ok },
    (call) => saveProfile(call, { linkedAt: null, lastSyncAt: null, foundData: false }),
  );
  api.post(
    '/api/me/health-link/syncs',
    { summary: 'Send what the health store holds', access: 'signed-in', query: ownerQuery, body: syncInput, reply: ok },
    (call, { query, body }) => {
      checkOwner(call, query.owner);
      return syncHealth(call, body);
    },
  );
}

export const trackingFeature: Feature = {
  name: 'tracking',
  routes(api) {
    logRoutes(api);
    progressRoutes(api);
  },
  refreshDemo: addDemoLogs,
};
