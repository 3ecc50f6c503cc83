import { freeCancelUntil } from '@club/domain/bookings/rules';
import { type Booker, classState } from '@club/domain/classes/rules';
import type { ClassView } from '@club/domain/classes/schemas';
import { fullName, type Named } from '@club/domain/format/names';
import { minutesIn, type Span } from '@club/domain/time/span';
import { type RawBuilder, sql } from 'kysely';
import type { Call, Ctx } from '../../core/context';
import { notFound } from '../../core/errors';
import { opensAtFor } from '../bookings/public';
import { blockedUntil, waitlistPosition } from './class-store';
import type { ClassRow } from './tables';

export type Listed = ClassRow & Named & { version: string };
export type Place = NonNullable<ClassView['mine']>;

export interface Viewer extends Omit<Booker, 'commitments'> {
  id: string;
  /** By class. */
  places: Record<string, Place> | null;
}

// xmin is the transaction that last wrote a row, so this changes whenever the class or its instructor does.
export const VERSION: RawBuilder<string> = sql`concat_ws(' ', classes.id, classes.xmin, members.xmin)`;

export function loadListed({ db }: Ctx, which: Span | { id: string }): Promise<Listed[]> {
  const all = db
    .selectFrom('classes')
    .innerJoin('members', 'members.id', 'instructorId')
    .selectAll('classes')
    .select(['firstName', 'lastName', VERSION.as('version')])
    .orderBy('startsAt')
    .orderBy('classes.id');
  return (
    'id' in which
      ? all.where('classes.id', '=', which.id)
      : all.where('startsAt', '>=', which.startsAt).where('startsAt', '<', which.endsAt)
  ).execute();
}

/** One JSON value: these members, with at least their places in the classes that start during `span`. */
export function viewersOf(ctx: Ctx, memberIds: string[], { startsAt, endsAt }: Span): RawBuilder<Viewer[]> {
  return sql`(select coalesce(json_agg(viewer), '[]') from (
    select id, status, ${blockedUntil(ctx)} as "blockedUntil", (
      select json_object_agg(class_id, json_build_object('id', id, 'status', status, 'excused', excused, 'position', ${waitlistPosition}))
      from agenda_entries join class_registrations using (member_id)
      where member_id = members.id and class_id = target_id and status <> 'cancelled'
        and ends_at > ${startsAt} and ends_at < ${endsAt}::timestamptz + interval '1 day'
    ) as places
    from members where id = any(${memberIds})
  ) viewer)`;
}

export function toView(ctx: Ctx, session: Listed, viewer: Viewer, mine: Place | null = null): ClassView {
  const { classDaysAhead, classLateCancelHours } = ctx.club.settings;
  const opensAt = opensAtFor(ctx, session.startsAt, classDaysAhead);
  return {
    instructorName: fullName(session),
    durationMin: minutesIn(session),
    state: classState(session, opensAt, viewer, mine?.status ?? null, ctx.now),
    opensAt,
    freeCancelUntil: freeCancelUntil(session.startsAt, classLateCancelHours),
    blockedUntil: viewer.blockedUntil,
    mine,
    ...session,
  };
}

export async function viewClass(call: Call, classId: string, memberId = call.actor.id): Promise<ClassView> {
  const [session] = await loadListed(call, { id: classId });
  if (!session) throw notFound('class');
  const { viewers } = await call.db
    .selectNoFrom(viewersOf(call, [memberId], session).as('viewers'))
    .executeTakeFirstOrThrow();
  if (!viewers[0]) throw notFound('member');
  return toView(call, session, viewers[0], viewers[0].places?.[classId]);
}
