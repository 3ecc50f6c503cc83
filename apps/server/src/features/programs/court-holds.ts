import { combineImpacts, NO_IMPACT } from '@club/domain/bookings/rules';
import type { Impact, savedWithImpact } from '@club/domain/bookings/schemas';
import type { ClosureInput } from '@club/domain/closures/schemas';
import { groupBy, groupOf } from '@club/domain/common/collections';
import { plusMinutes, type Span, spanFrom } from '@club/domain/time/span';
import { clubDate } from '@club/domain/time/zone';
import type { z } from 'zod';
import { audit } from '../../core/audit';
import { whenText } from '../../core/club/current-club';
import type { Ctx, Tx } from '../../core/context';
import { conflict, invalid } from '../../core/errors';
import { publish } from '../../core/live/publish';
import { type Displaces, holdCourts, loadBlockedPeriods, readBlock, removeBlocks } from '../courts/public';
import { notify } from '../notifications/public';
import { cancelProgram, lockProgram } from './manage-programs';
import type { ProgramRow } from './tables';

const MOST_DATES_NAMED = 3;

export async function releaseHold(tx: Tx, programId: string): Promise<ProgramRow> {
  const { program } = await lockProgram(tx, programId);
  if (program.closureId) await removeBlocks(tx, [program.closureId]);
  await publish(tx, ['/api/programs']);
  return program;
}

/** A program has one hold, so a new one replaces the old. */
export async function holdForProgram(
  tx: Tx,
  programId: string,
  input: ClosureInput,
): Promise<z.infer<typeof savedWithImpact>> {
  if (!input.courtIds) throw invalid('courtIds', 'Choose a court');
  const { title, cancelled } = await releaseHold(tx, programId);
  if (cancelled) throw conflict('program_closed', 'This program was cancelled.');
  const block = await readBlock(tx, input);
  const impact = await holdCourts(tx, [block]);
  await tx.db.updateTable('programs').set({ closureId: block.id }).where('id', '=', programId).execute();
  await audit(tx, [{ area: 'bookings', summary: `Held courts for ${title} from ${whenText(tx, block.startsAt)}` }]);
  return { id: block.id, impact };
}

type Session = Span & { courtIds: string[] | null };

const isOneDay = ({ club }: Ctx, { startsAt, endsAt }: Span): boolean =>
  clubDate(startsAt, club.timeZone) === clubDate(plusMinutes(endsAt, -1), club.timeZone);

/** From its first minute to its last, on every court. */
function isWhollyLost({ courtIds, startsAt, endsAt }: Session, displaces: Displaces): boolean {
  return [startsAt, plusMinutes(endsAt, -1)].every((minute) =>
    courtIds?.every((courtId) => displaces({ ...spanFrom(minute, 1), courtId })),
  );
}

async function tellOfLostSessions(tx: Tx, { id, title }: ProgramRow, lost: Session[], why: string): Promise<Impact> {
  const dates = lost.slice(0, MOST_DATES_NAMED).map(({ startsAt }) => whenText(tx, startsAt));
  const when = dates.join('; ') + (lost.length > dates.length ? `; and ${lost.length - dates.length} more` : '');
  const notified = [...new Set((await lockProgram(tx, id)).booked.map(({ memberId }) => memberId))];
  await notify(
    tx,
    notified.map((memberId) => ({
      memberId,
      id,
      topic: 'bookings',
      type: 'program_changed',
      title: `A closure affects ${title}`,
      body: `${when}. ${why}`,
      link: `/programs/${id}`,
    })),
  );
  return { cancelled: [], notified, warnings: [`${title} loses court time: ${when}. Nothing is refunded for it.`] };
}

/** A one-day program that loses all its court time is cancelled and refunded. In any other, the players are told. */
export async function callOffSessionsWhere(tx: Tx, displaces: Displaces, why: string): Promise<Impact> {
  const holds = groupBy(await loadBlockedPeriods(tx), ({ id }) => id);
  const programs = await tx.db
    .selectFrom('programs')
    .selectAll()
    .where('endsAt', '>', tx.now)
    .where('cancelled', '=', false)
    .orderBy('id')
    .execute();
  const impacts: Impact[] = [];
  for (const program of programs) {
    const sessions = groupOf(holds, program.closureId ?? '');
    const lost = sessions.filter((session) => session.courtIds?.some((courtId) => displaces({ ...session, courtId })));
    const oneDay = isOneDay(tx, program);
    if (oneDay && lost.length > 0 && sessions.every((session) => isWhollyLost(session, displaces)))
      impacts.push({ ...(await cancelProgram(tx, program.id)), cancelled: [{ ...program, kind: 'program' }] });
    else if (lost.length > 0) impacts.push(await tellOfLostSessions(tx, program, lost, why));
    // It may be the very thing that the club closes for.
    else if (oneDay && displaces({ ...program, courtId: null }))
      impacts.push({ ...NO_IMPACT, warnings: [`${program.title} falls in this time, and is not cancelled.`] });
  }
  return combineImpacts(...impacts);
}
