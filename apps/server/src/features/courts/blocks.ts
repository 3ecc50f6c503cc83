import { randomUUID } from 'node:crypto';
import type { Impact } from '@club/domain/bookings/schemas';
import type { ClosureInput } from '@club/domain/closures/schemas';
import { byId } from '@club/domain/common/collections';
import { occupies } from '@club/domain/courts/rules';
import type { Court } from '@club/domain/courts/schemas';
import type { Sport } from '@club/domain/courts/sports';
import { addDays, daysBetween } from '@club/domain/time/plain-date';
import { overlaps, type Span } from '@club/domain/time/span';
import { atClubTime, clubDate, clubTime, toInstant } from '@club/domain/time/zone';
import { whenText } from '../../core/club/current-club';
import { repeatDates } from '../../core/club/repeat-dates';
import type { Ctx, Tx } from '../../core/context';
import { anyOf, insertRows } from '../../core/database/rows';
import { conflict, invalid } from '../../core/errors';
import { publish } from '../../core/live/publish';
import { cancelReservationsWhere } from './cancel-reservation';
import { loadCourts } from './floor-plan';
import type { BlockRow } from './tables';

/** Time that members cannot reserve: a closure, or courts held for a lesson, a program or a league match. */
export interface Block extends Omit<BlockRow, 'held'> {
  periods: Span[];
}

/** Whether something that takes place then, on that court or on none, can no longer do so. */
export type Displaces = (use: Span & { courtId: string | null; sport?: Sport }) => boolean;

/** Each week's period has the first one's wall times. */
function periodsOf({ club }: Ctx, first: Span, repeat: ClosureInput['repeat']): Span[] {
  if (!repeat) return [first];
  const zone = club.timeZone;
  const days = daysBetween(clubDate(first.startsAt, zone), clubDate(first.endsAt, zone));
  return repeatDates(clubDate(first.startsAt, zone), repeat)
    .map((date) => ({
      startsAt: atClubTime(date, clubTime(first.startsAt, zone), zone),
      endsAt: atClubTime(addDays(date, days), clubTime(first.endsAt, zone), zone),
    }))
    .filter(({ startsAt, endsAt }) => endsAt > startsAt);
}

/** Checks what staff entered. */
export async function readBlock(
  ctx: Ctx,
  { courtIds, repeat = null, reason, startsAt, endsAt }: ClosureInput,
  id: string = randomUUID(),
): Promise<Block> {
  const first = { startsAt: toInstant(startsAt, ctx.club.timeZone), endsAt: toInstant(endsAt, ctx.club.timeZone) };
  if (first.endsAt <= first.startsAt) throw invalid('endsAt', 'End after the start.');
  const periods = periodsOf(ctx, first, repeat);
  if (!periods.some((period) => period.endsAt > ctx.now)) throw invalid('endsAt', 'This time has passed.');
  const known = byId(await loadCourts(ctx));
  if (courtIds?.some((courtId) => !known.has(courtId))) throw invalid('courtIds', 'Choose from the club’s courts.');
  return { id, courtIds, repeat, reason, periods, ...first };
}

/** One court, once. */
export function blockOn(id: string, courtId: string, { startsAt, endsAt }: Span, reason: string): Block {
  return { id, courtIds: [courtId], repeat: null, reason, startsAt, endsAt, periods: [{ startsAt, endsAt }] };
}

export function displacedBy(blocks: Pick<Block, 'courtIds' | 'periods'>[], courts: Court[]): Displaces {
  const known = byId(courts);
  return (use) => {
    const court = known.get(use.courtId ?? '');
    return blocks.some(
      (block) =>
        block.periods.some((period) => overlaps(period, use)) &&
        (court ? occupies(block, court, courts) : block.courtIds === null),
    );
  };
}

/** Every closed or held period that is not over, earliest first. */
export function loadBlockedPeriods({ db, now }: Ctx): Promise<Omit<BlockRow, 'repeat'>[]> {
  return db
    .selectFrom('closurePeriods as period')
    .innerJoin('closures', 'closures.id', 'closureId')
    .select(['id', 'courtIds', 'reason', 'held', 'period.startsAt', 'period.endsAt'])
    .where('period.endsAt', '>', now)
    .orderBy('period.startsAt')
    .execute();
}

/** Locks the courts, cancels the reservations in the way and stores the blocks. */
async function addBlocks(tx: Tx, blocks: Block[], held: boolean, why: string): Promise<Impact> {
  const impact = await cancelReservationsWhere(tx, displacedBy(blocks, await loadCourts(tx)), why);
  await insertRows(
    tx.db,
    'closures',
    blocks.map(({ periods: _, ...block }) => ({ ...block, held })),
  ).execute();
  await insertRows(
    tx.db,
    'closurePeriods',
    blocks.flatMap(({ id, periods }) => periods.map((period) => ({ closureId: id, ...period }))),
  ).execute();
  await publish(tx, ['/api/court', '/api/closures']);
  return impact;
}

export const closeCourts = (tx: Tx, block: Block, why: string): Promise<Impact> => addBlocks(tx, [block], false, why);

/** A hold takes the place of reservations, but never of another hold. Time that is closed anyway is a warning. */
export async function holdCourts(tx: Tx, blocks: Block[]): Promise<Impact> {
  const impact = await addBlocks(tx, blocks, true, `The court is needed for ${blocks[0]?.reason}.`);
  const [own, displaces] = [byId(blocks), displacedBy(blocks, await loadCourts(tx))];
  const ownCourtIds = [...new Set(blocks.flatMap(({ courtIds }) => courtIds ?? []))];
  const inTheWay = (await loadBlockedPeriods(tx)).filter(
    (other) =>
      !own.has(other.id) && (other.courtIds ?? ownCourtIds).some((courtId) => displaces({ ...other, courtId })),
  );
  const rival = inTheWay.find(({ held }) => held);
  if (rival)
    throw conflict('court_held', `A court is already held on ${whenText(tx, rival.startsAt)}, for: ${rival.reason}.`);
  return {
    ...impact,
    warnings: inTheWay.map(({ startsAt, reason }) => `${whenText(tx, startsAt)}: closed (${reason}).`),
  };
}

export async function removeBlocks(tx: Tx, ids: string[]): Promise<void> {
  await tx.db.deleteFrom('closures').where('id', '=', anyOf(ids)).execute();
  await publish(tx, ['/api/court', '/api/closures']);
}
