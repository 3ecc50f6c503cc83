import { savedWithImpact } from '@club/domain/bookings/schemas';
import { registrationView } from '@club/domain/classes/schemas';
import { closureInput } from '@club/domain/closures/schemas';
import { forMember, idParams, ok, pageOf, previewQuery } from '@club/domain/common/schemas';
import {
  attendanceInput,
  enrolmentInput,
  enrolmentView,
  lessonCancellation,
  lessonInput,
  packView,
  participantView,
  programInput,
  programsQuery,
  programView,
} from '@club/domain/programs/schemas';
import { wholeList } from '../../core/database/page';
import { transaction, transactionOrPreview } from '../../core/database/transaction';
import type { Feature } from '../../core/feature';
import type { Api } from '../../core/http/api';
import { programPaymentJob } from '../billing/public';
import { listParticipants, listPrograms, viewProgram } from './catalogue';
import { holdForProgram, releaseHold } from './court-holds';
import { addDemoPrograms } from './demo';
import { cancelLesson } from './end-lessons';
import { enrol, finishHeld } from './enrol';
import { cancelProgram, markAttendance, saveProgram } from './manage-programs';
import { listPacks } from './packs';
import { scheduleLesson } from './schedule-lesson';
import { cancelAnyRegistration } from './withdraw';

function memberRoutes(api: Api): void {
  api.get(
    '/api/programs',
    {
      summary: 'Programs that have not ended, or those that ended lately',
      access: 'signed-in',
      query: programsQuery,
      reply: pageOf(programView),
    },
    (call, { query }) => listPrograms(call, query),
  );
  api.get(
    '/api/programs/:id',
    { summary: 'One program', access: 'signed-in', params: idParams, query: forMember, reply: programView },
    (call, { params, query }) => viewProgram(call, params.id, query.memberId),
  );
  api.post(
    '/api/programs/:id/registrations',
    {
      summary: 'Register, and pay the price that was shown',
      access: 'signed-in',
      params: idParams,
      body: enrolmentInput,
      reply: enrolmentView,
    },
    (call, { params, body }) => enrol(call, params.id, body),
  );
  api.delete(
    '/api/registrations/:id',
    {
      summary: 'Cancel a class or program registration',
      access: 'signed-in',
      params: idParams,
      reply: registrationView,
    },
    (call, { params }) => cancelAnyRegistration(call, params.id),
  );
  api.get(
    '/api/packs',
    {
      summary: 'Packs with their balance and lessons to come',
      access: 'signed-in',
      query: forMember,
      reply: pageOf(packView),
    },
    async (call, { query }) => wholeList(await listPacks(call, query.memberId)),
  );
  api.delete(
    '/api/lessons/:id',
    { summary: 'Cancel a lesson', access: 'signed-in', params: idParams, query: lessonCancellation, reply: ok },
    (call, { params, query }) => transaction(call, (tx) => cancelLesson(tx, params.id, query.returnSession)),
  );
}

function staffRoutes(api: Api): void {
  api.put(
    '/api/registrations/:id/attendance',
    {
      summary: 'Record whether someone came to a program',
      access: 'staff',
      params: idParams,
      body: attendanceInput,
      reply: ok,
    },
    (call, { params, body }) => transaction(call, (tx) => markAttendance(tx, params.id, body.attendance)),
  );
  api.post(
    '/api/packs/:id/lessons',
    {
      summary: 'Schedule a lesson; for staff and the pack’s trainer',
      access: 'team',
      params: idParams,
      body: lessonInput,
      reply: ok,
    },
    (call, { params, body }) => transaction(call, (tx) => scheduleLesson(tx, params.id, body)),
  );
  api.get(
    '/api/programs/:id/roster',
    { summary: 'Who is registered', access: 'staff', params: idParams, reply: pageOf(participantView) },
    async (call, { params }) => wholeList(await listParticipants(call, params.id)),
  );
  api.post(
    '/api/programs',
    { summary: 'Add a program', access: 'manager', body: programInput, reply: programView },
    (call, { body }) => transaction(call, (tx) => saveProgram(tx, body)),
  );
  api.put(
    '/api/programs/:id',
    { summary: 'Change a program', access: 'manager', params: idParams, body: programInput, reply: programView },
    (call, { params, body }) => transaction(call, (tx) => saveProgram(tx, body, params.id)),
  );
  api.put(
    '/api/programs/:id/courts',
    {
      summary: 'Hold courts for a program',
      access: 'manager',
      params: idParams,
      query: previewQuery,
      body: closureInput,
      reply: savedWithImpact,
    },
    (call, { params, query, body }) =>
      transactionOrPreview(call, query.preview, (tx) => holdForProgram(tx, params.id, body)),
  );
  api.delete(
    '/api/programs/:id/courts',
    { summary: 'Release the courts that a program holds', access: 'manager', params: idParams, reply: ok },
    (call, { params }) => transaction(call, async (tx) => void (await releaseHold(tx, params.id))),
  );
  api.delete(
    '/api/programs/:id',
    {
      summary: 'Cancel a program and refund everyone',
      access: 'manager',
      params: idParams,
      query: previewQuery,
      reply: savedWithImpact,
    },
    (call, { params, query }) =>
      transactionOrPreview(call, query.preview, async (tx) => ({
        ...params,
        impact: await cancelProgram(tx, params.id),
      })),
  );
}

export const programsFeature: Feature = {
  name: 'programs',
  routes(api) {
    memberRoutes(api);
    staffRoutes(api);
  },
  jobs: [programPaymentJob.handledBy((ctx) => finishHeld(ctx))],
  sweeps: { finishHeld },
  refreshDemo: addDemoPrograms,
};
