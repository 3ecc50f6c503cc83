import { savedWithImpact } from '@club/domain/bookings/schemas';
import {
  classChanges,
  classesQuery,
  classRemoval,
  classView,
  marksView,
  newClass,
  registrationInput,
  registrationView,
  rosterInput,
  rosterView,
  savedClass,
} from '@club/domain/classes/schemas';
import { forMember, idParams, ok, pageOf, previewQuery } from '@club/domain/common/schemas';
import { actingFor, checkOverride } from '../../core/auth/acting-for';
import { transactionOrPreview } from '../../core/database/transaction';
import type { Feature } from '../../core/feature';
import type { Api } from '../../core/http/api';
import { cancelClass } from './cancel-class';
import { changeClass } from './change-class';
import { viewClass } from './class-view';
import { createClass } from './create-class';
import { addDemoClasses } from './demo';
import { forgive, loadMarks } from './marks';
import { register } from './register';
import { loadRoster, submitRoster } from './roster';
import { listClasses } from './timetable';

function memberRoutes(api: Api): void {
  api.get(
    '/api/classes',
    {
      summary: 'The timetable, from today unless a day is given',
      access: 'signed-in',
      query: classesQuery,
      reply: pageOf(classView),
    },
    (call, { query }) => listClasses(call, query),
  );
  api.get(
    '/api/classes/:id',
    { summary: 'One class', access: 'signed-in', params: idParams, query: forMember, reply: classView },
    async (call, { params, query }) => viewClass(call, params.id, actingFor(call, query.memberId)),
  );
  api.post(
    '/api/classes/:id/registrations',
    {
      summary: 'Register, or join the waitlist',
      access: 'signed-in',
      params: idParams,
      body: registrationInput,
      reply: registrationView,
    },
    async (call, { params, body }) => {
      checkOverride(call, body.overrideReason);
      return register(call, { ...body, classId: params.id, memberId: actingFor(call, body.memberId) });
    },
  );
  api.get(
    '/api/class-marks',
    {
      summary: 'A member’s late cancellations, no-shows and block',
      access: 'signed-in',
      query: forMember,
      reply: marksView,
    },
    async (call, { query }) => loadMarks(call, actingFor(call, query.memberId)),
  );
}

function staffRoutes(api: Api): void {
  api.post(
    '/api/classes',
    {
      summary: 'Add a class or a weekly series',
      access: 'manager',
      query: previewQuery,
      body: newClass,
      reply: savedClass,
    },
    (call, { query, body }) => transactionOrPreview(call, query.preview, (tx) => createClass(tx, body)),
  );
  api.patch(
    '/api/classes/:id',
    {
      summary: 'Change a class, or more of its series',
      access: 'manager',
      params: idParams,
      query: previewQuery,
      body: classChanges,
      reply: savedClass,
    },
    (call, { params, query, body }) =>
      transactionOrPreview(call, query.preview, (tx) => changeClass(tx, params.id, body)),
  );
  api.delete(
    '/api/classes/:id',
    {
      summary: 'Cancel a class, or more of its series',
      access: 'manager',
      params: idParams,
      query: classRemoval,
      reply: savedWithImpact,
    },
    (call, { params, query }) =>
      transactionOrPreview(call, query.preview, async (tx) => ({
        ...params,
        impact: await cancelClass(tx, params.id, query.scope),
      })),
  );
  api.get(
    '/api/classes/:id/roster',
    {
      summary: 'Who is booked and waiting; for staff and the instructor',
      access: 'team',
      params: idParams,
      reply: rosterView,
    },
    (call, { params }) => loadRoster(call, params.id),
  );
  api.put(
    '/api/classes/:id/roster',
    {
      summary: 'Submit the roster, by registration id',
      access: 'team',
      params: idParams,
      body: rosterInput,
      reply: ok,
    },
    (call, { params, body }) => submitRoster(call, params.id, body.presentIds),
  );
  api.delete(
    '/api/class-marks/:id',
    { summary: 'Forgive a late cancellation or a no-show', access: 'staff', params: idParams, reply: ok },
    (call, { params }) => forgive(call, params.id),
  );
}

export const classesFeature: Feature = {
  name: 'classes',
  routes(api) {
    memberRoutes(api);
    staffRoutes(api);
  },
  refreshDemo: addDemoClasses,
};
