import { hash } from 'node:crypto';
import { type classesQuery, classView } from '@club/domain/classes/schemas';
import { byId, groupBy, remember } from '@club/domain/common/collections';
import type { Span } from '@club/domain/time/span';
import { sql } from 'kysely';
import type { z } from 'zod';
import { actingFor } from '../../core/auth/acting-for';
import { batched } from '../../core/batch';
import { clubDays, today } from '../../core/club/current-club';
import { type Call, type Ctx, perApp } from '../../core/context';
import { notFound, type Refusal } from '../../core/errors';
import { type Serialized, SerializedList, serialize } from '../../core/http/serialize';
import { opensAtFor } from '../bookings/public';
import { type Listed, loadListed, type Place, toView, VERSION, type Viewer, viewersOf } from './class-view';

interface Request {
  call: Call;
  memberId: string;
  from: string;
  days: number;
}

/** What was last read for some days, and the replies made from it for members with no place in those classes. */
interface Days {
  span: Span;
  version: string;
  classes: Listed[];
  /** Time changes a row only at these moments: when its day opens, and when it starts. */
  turningPoints: number[];
  shared: Map<string, SerializedList>;
}

const MOST_REMEMBERED = 50;
const lastRead = perApp(() => new Map<string, Days>());

async function loadDays(ctx: Ctx, key: string, span: Span): Promise<Days> {
  const classes = await loadListed(ctx, span);
  const days: Days = {
    span,
    version: hash('sha256', classes.map(({ version }) => version).join()),
    classes,
    turningPoints: classes
      .flatMap(({ startsAt }) => [opensAtFor(ctx, startsAt, ctx.club.settings.classDaysAhead), startsAt])
      .map(Number),
    shared: new Map(),
  };
  if (lastRead(ctx.app).size >= MOST_REMEMBERED) lastRead(ctx.app).clear();
  lastRead(ctx.app).set(key, days);
  return days;
}

/**
 * Members who ask for the same days together share one read, and every row in which they have no place. That read
 * asks whether any class has changed, so a reply is never older than its request.
 */
async function answerTogether(requests: Request[]): Promise<(memberId: string) => Serialized | Refusal> {
  const { call, from, days } = requests.at(-1) as Request;
  const key = `${call.club.revision} ${from} ${days}`;
  const known = lastRead(call.app).get(key);
  const span = known?.span ?? clubDays(call, from, days);
  const memberIds = requests.map(({ memberId }) => memberId);
  const { rows } = await sql<{ version: string; viewers: Viewer[] }>`
    select ${viewersOf(call, memberIds, span)} as viewers,
      encode(sha256(coalesce(string_agg(${VERSION}, ',' order by starts_at, classes.id), '')::bytea), 'hex') as version
    from classes join members on members.id = instructor_id
    where starts_at >= ${span.startsAt} and starts_at < ${span.endsAt}`.execute(call.db);
  const { classes, turningPoints, shared } =
    known && known.version === rows[0]?.version ? known : await loadDays(call, key, span);
  const viewers = byId(rows[0]?.viewers ?? []);
  const now = call.now.getTime();
  const moment = turningPoints.filter((point) => point <= now).length;
  const rowOf = (session: Listed, viewer: Viewer, mine?: Place): string =>
    serialize(classView, toView(call, session, viewer, mine), call.club.timeZone);

  return (memberId) => {
    const viewer = viewers.get(memberId);
    if (!viewer) return notFound('member');
    const list = remember(
      shared,
      `${moment} ${viewer.status} ${viewer.blockedUntil}`,
      () => new SerializedList(classes.map((session) => [session.id, rowOf(session, viewer)])),
    );
    const { places } = viewer;
    if (!places) return list;
    return list.replacing(
      classes
        .filter(({ id }) => id in places)
        .map((session) => [session.id, rowOf(session, viewer, places[session.id])]),
    );
  };
}

const timetableFor = batched<Request, Serialized>(async (_app, requests) => {
  const answers = new Map<Request, Serialized | Refusal>();
  await Promise.all(
    [...groupBy(requests, ({ from, days }) => from + days).values()].map(async (group) => {
      const answerFor = await answerTogether(group);
      for (const request of group) answers.set(request, answerFor(request.memberId));
    }),
  );
  return requests.map((request) => answers.get(request) as Serialized | Refusal);
});

export function listClasses(
  call: Call,
  { from = today(call), days, memberId }: z.infer<typeof classesQuery>,
): Promise<Serialized> {
  return timetableFor(call.app, { call, memberId: actingFor(call, memberId), from, days });
}
