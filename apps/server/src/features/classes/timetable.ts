import { freeCancelUntil } from '@club/domain/bookings/rules';
import { classState } from '@club/domain/classes/rules';
import type { ClassView, classesQuery } from '@club/domain/classes/schemas';
import { fullName } from '@club/domain/format/names';
import { minutesIn, type Span } from '@club/domain/time/span';
import { sql } from 'kysely';
import type { z } from 'zod';
import { actingFor } from '../../core/auth/acting-for';
import { clubDays, today } from '../../core/club/current-club';
import type { Call } from '../../core/context';
import { type Page, wholeList } from '../../core/database/page';
import { notFound } from '../../core/errors';
import { opensAtFor } from '../bookings/public';
import { loadBookers, waitlistPosition } from './class-store';

async function viewClasses(call: Call, memberId: string, which: Span | { id: string }): Promise<ClassView[]> {
  const { db, now, club } = call;
  const all = db
    .selectFrom('classes')
    .innerJoin('members as instructor', 'instructor.id', 'classes.instructorId')
    .leftJoin('classRegistrations', (on) =>
      on
        .onRef('classId', '=', 'classes.id')
        .on('memberId', '=', memberId)
        .on(sql<boolean>`class_registrations.status <> 'cancelled'`),
    )
    .selectAll('classes')
    .select([
      'firstName',
      'lastName',
      'classRegistrations.id as registrationId',
      'classRegistrations.status',
      'excused',
      waitlistPosition.as('position'),
    ])
    .orderBy('startsAt')
    .orderBy('title');
  const chosen =
    'id' in which
      ? all.where('classes.id', '=', which.id)
      : all.where('startsAt', '>=', which.startsAt).where('startsAt', '<', which.endsAt);
  const [rows, bookers] = await Promise.all([chosen.execute(), loadBookers(call, [memberId])]);
  const booker = bookers.get(memberId);
  if (!booker) throw notFound('member');

  return rows.map((row) => {
    const { registrationId, status, position, excused } = row;
    const opensAt = opensAtFor(call, row.startsAt, club.settings.classDaysAhead);
    return Object.assign(row, {
      instructorName: fullName(row),
      durationMin: minutesIn(row),
      state: classState(row, opensAt, booker, status, now),
      opensAt,
      freeCancelUntil: freeCancelUntil(row.startsAt, club.settings.classLateCancelHours),
      blockedUntil: booker.blockedUntil,
      mine: registrationId && status ? { id: registrationId, status, position, excused: excused === true } : null,
    });
  });
}

export async function listClasses(
  call: Call,
  { from = today(call), days, memberId }: z.infer<typeof classesQuery>,
): Promise<Page<ClassView>> {
  return wholeList(await viewClasses(call, actingFor(call, memberId), clubDays(call, from, days)));
}

export async function viewClass(call: Call, classId: string): Promise<ClassView> {
  const [view] = await viewClasses(call, call.actor.id, { id: classId });
  if (!view) throw notFound('class');
  return view;
}
