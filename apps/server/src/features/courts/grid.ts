import { byId } from '@club/domain/common/collections';
import type { Occupied } from '@club/domain/courts/rules';
import type { Court, GridBlock, gridQuery, gridView } from '@club/domain/courts/schemas';
import { SPORTS } from '@club/domain/courts/sports';
import { fullName, type Named } from '@club/domain/format/names';
import { minutesIn } from '@club/domain/time/span';
import type { z } from 'zod';
import { isOwnFamily } from '../../core/auth/acting-for';
import { clubDays, today } from '../../core/club/current-club';
import type { Call, Ctx } from '../../core/context';
import { anyOf } from '../../core/database/rows';
import { opensAtFor } from '../bookings/public';
import { loadFloorPlan } from './floor-plan';
import { freeStarts, halfHoursIn } from './free-slots';
import { playerIdsOf } from './players';
import type { ReservationRow } from './tables';

async function hostNames({ db }: Ctx, reservations: ReservationRow[]): Promise<Map<string, Named>> {
  return byId(
    await db
      .selectFrom('members')
      .select(['id', 'firstName', 'lastName'])
      .where('id', '=', anyOf(reservations.map(({ memberId }) => memberId)))
      .execute(),
  );
}

/** A member sees one sport, and only that others' time is taken. The staff's day sheet has every court, and names. */
export async function loadGrid(
  call: Call,
  { date = today(call), sport: asked }: z.infer<typeof gridQuery>,
  view: 'member' | 'sheet',
): Promise<z.infer<typeof gridView>> {
  const { settings } = call.club;
  const day = clubDays(call, date);
  const plan = await loadFloorPlan(call, day);
  const reservations = byId(plan.reservations);
  const hosts = view === 'sheet' ? await hostNames(call, plan.reservations) : undefined;
  const sports = SPORTS.filter((sport) => plan.courts.some((court) => court.sports.includes(sport)));
  const sport = sports.find((offered) => offered === asked) ?? (view === 'sheet' ? null : (sports[0] ?? null));
  const shown = plan.courts.filter((court) => !sport || court.sports.includes(sport));

  function toBlock(court: Court, { startsAt, endsAt, reservationId, reason, held }: Occupied): GridBlock {
    const reservation = reservations.get(reservationId ?? '');
    const block = { startsAt, endsAt, kind: 'taken', label: 'Taken', reservationId: null } as const;
    if (!reservation) return { ...block, kind: held ? 'taken' : 'closed', label: reason };
    if (reservation.courtId !== court.id) return { ...block, label: 'Floor in use' };
    const host = hosts?.get(reservation.memberId);
    if (host)
      return {
        ...block,
        reservationId,
        label: fullName(host) + (reservation.guestIds.length > 0 ? ` +${reservation.guestIds.length}` : ''),
      };
    return playerIdsOf(reservation).some((playerId) => isOwnFamily(call, playerId))
      ? { ...block, kind: 'mine', label: 'Yours', reservationId }
      : block;
  }

  const courts = shown.map((court) => {
    const hours = plan.hoursOf(court, date);
    const blocking = plan.blocking(court);
    const free = freeStarts(call, plan, court, date);
    return { ...court, hours, free, blocks: blocking.map((occupied) => toBlock(court, occupied)) };
  });
  const open = courts
    .filter(({ hours }) => minutesIn(hours) > 0)
    .flatMap(({ hours }) => [hours.startsAt.getTime(), hours.endsAt.getTime()]);
  const times =
    open.length > 0 ? halfHoursIn({ startsAt: new Date(Math.min(...open)), endsAt: new Date(Math.max(...open)) }) : [];
  return { date, opensAt: opensAtFor(call, day.startsAt, settings.courtDaysAhead), sports, sport, times, courts };
}
