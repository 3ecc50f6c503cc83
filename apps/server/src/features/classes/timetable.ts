import { freeCancelUntil } from '@club/domain/bookings/rules';
import { type Booker, classState } from '@club/domain/classes/rules';
import { type ClassView, type classesQuery, classView } from '@club/domain/classes/schemas';
import { groupBy, remember } from '@club/domain/common/collections';
import { fullName, type Named } from '@club/domain/format/names';
import { minutesIn, type Span } from '@club/domain/time/span';
import { sql } from 'kysely';
import type { z } from 'zod';
import { actingFor } from '../../core/auth/acting-for';
import { batched } from '../../core/batch';
import { clubDays, today } from '../../core/club/current-club';
import type { Call, Ctx } from '../../core/context';
import { perApp } from '../../core/context';
import { anyOf } from '../../core/database/rows';
import { notFound, type Refusal } from '../../core/errors';
import { Serialized, serialize } from '../../core/http/serialize';
import { opensAtFor } from '../bookings/public';
import { loadStandings, waitlistPosition } from './class-store';
import type { ClassRow } from './tables';

type Listed = ClassRow & Named & { version: string };
type Place = NonNullable<ClassView['mine']>;
type Viewer = Omit<Booker, 'commitments'>;

interface Request {
  call: Call;
  memberId: string;
  from: string;
  days: number;
}

// xmin is the transaction that last wrote a row, so this changes whenever the class or its instructor does.
const VERSION = sql<string>`concat_ws(' ', classes.id, classes.xmin, members.xmin)`;
const MOST_REMEMBERED = 50;

/** What was last read for some days, and the replies made from it for members with no place in those classes. */
interface Days {
  version: string;
  classes: Listed[];
  shared: Map<string, { rows: string[]; page: Serialized }>;
}

const lastRead = perApp(() => new Map<string, Days>());

/** Asks the database every time whether anything has changed, so a reply is never older than its request. */
async function loadDays(ctx: Ctx, span: Span): Promise<Days> {
  const known = lastRead(ctx.app);
  const key = `${ctx.club.revision} ${span.startsAt.getTime()} ${span.endsAt.getTime()}`;
  const { version } = await ctx.db
    .selectFrom('classes')
    .innerJoin('members', 'members.id', 'instructorId')
    .select(sql<string>`coalesce(string_agg(${VERSION}, ',' order by starts_at, classes.id), '')`.as('version'))
    .where('startsAt', '>=', span.startsAt)
    .where('startsAt', '<', span.endsAt)
    .executeTakeFirstOrThrow();
  const days = known.get(key);
  if (days?.version === version) return days;
  const classes = await loadListed(ctx, span);
  const fresh = { version: classes.map((session) => session.version).join(), classes, shared: new Map() };
  if (known.size >= MOST_REMEMBERED) known.clear();
  known.set(key, fresh);
  return fresh;
}

function loadListed({ db }: Ctx, which: Span | { id: string }): Promise<Listed[]> {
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

/** These members' places in these classes, by member. */
async function loadPlaces(
  { db }: Ctx,
  memberIds: string[],
  classes: Listed[],
): Promise<Map<string, (Place & { classId: string })[]>> {
  const rows = await db
    .selectFrom('classRegistrations')
    .select(['id', 'classId', 'memberId', 'status', 'excused', waitlistPosition.as('position')])
    .where('classId', '=', anyOf(classes.map(({ id }) => id)))
    .where('memberId', '=', anyOf(memberIds))
    .where(sql<boolean>`status <> 'cancelled'`)
    .execute();
  return groupBy(rows, ({ memberId }) => memberId);
}

function toView(ctx: Ctx, session: Listed, viewer: Viewer, mine: Place | null = null): ClassView {
  const { classDaysAhead, classLateCancelHours } = ctx.club.settings;
  const opensAt = opensAtFor(ctx, session.startsAt, classDaysAhead);
  return {
    ...session,
    instructorName: fullName(session),
    durationMin: minutesIn(session),
    state: classState(session, opensAt, viewer, mine?.status ?? null, ctx.now),
    opensAt,
    freeCancelUntil: freeCancelUntil(session.startsAt, classLateCancelHours),
    blockedUntil: viewer.blockedUntil,
    mine,
  };
}

/** Members who ask for the same days together share one read, and every row in which they have no place. */
async function answerTogether(requests: Request[]): Promise<Map<Request, Serialized | Refusal>> {
  const { call, from, days } = requests.at(-1) as Request;
  const memberIds = requests.map(({ memberId }) => memberId);
  const [{ classes, shared }, viewers] = await Promise.all([
    loadDays(call, clubDays(call, from, days)),
    loadStandings(call, memberIds),
  ]);
  const places = await loadPlaces(call, memberIds, classes);
  const rowOf = (session: Listed, viewer: Viewer, mine?: Place): string =>
    serialize(classView, toView(call, session, viewer, mine), call.club.timeZone);
  const pageOfRows = (rows: string[]): Serialized =>
    new Serialized(Buffer.from(`{"items":[${rows.join()}],"next":null}`));
  // Time changes a row only when its day opens or it starts, and both counts only ever grow.
  const opened = classes.filter(
    ({ startsAt }) => opensAtFor(call, startsAt, call.club.settings.classDaysAhead) <= call.now,
  );
  const moment = `${opened.length} ${classes.filter(({ startsAt }) => startsAt <= call.now).length}`;

  function answer({ memberId }: Request): Serialized | Refusal {
    const viewer = viewers.get(memberId);
    if (!viewer) return notFound('member');
    const { rows, page } = remember(shared, `${moment} ${viewer.status} ${viewer.blockedUntil}`, () => {
      const plain = classes.map((session) => rowOf(session, viewer));
      return { rows: plain, page: pageOfRows(plain) };
    });
    const own = places.get(memberId);
    if (!own) return page;
    return pageOfRows(
      classes.map((session, index) => {
        const mine = own.find(({ classId }) => classId === session.id);
        return mine ? rowOf(session, viewer, mine) : (rows[index] as string);
      }),
    );
  }
  return new Map(requests.map((request) => [request, answer(request)]));
}

const timetableFor = batched<Request, Serialized>(async (_app, requests) => {
  const groups = groupBy(requests, ({ from, days }) => `${from} ${days}`);
  const answers = new Map((await Promise.all([...groups.values()].map(answerTogether))).flatMap((group) => [...group]));
  return requests.map((request) => answers.get(request) as Serialized | Refusal);
});

export async function listClasses(
  call: Call,
  { from = today(call), days, memberId }: z.infer<typeof classesQuery>,
): Promise<Serialized> {
  return timetableFor(call.app, { call, memberId: actingFor(call, memberId), from, days });
}

export async function viewClass(call: Call, classId: string, memberId = call.actor.id): Promise<ClassView> {
  const [session] = await loadListed(call, { id: classId });
  const viewer = (await loadStandings(call, [memberId])).get(memberId);
  if (!session || !viewer) throw notFound('class');
  return toView(call, session, viewer, (await loadPlaces(call, [memberId], [session])).get(memberId)?.[0]);
}
