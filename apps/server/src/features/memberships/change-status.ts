import { combineImpacts, NO_IMPACT } from '@club/domain/bookings/rules';
import type { Impact } from '@club/domain/bookings/schemas';
import { formatDate } from '@club/domain/format/time';
import type { StatusChange } from '@club/domain/members/schemas';
import { audit } from '../../core/audit';
import { clubDays, today } from '../../core/club/current-club';
import type { Ctx, Tx } from '../../core/context';
import { transaction } from '../../core/database/transaction';
import { invalid } from '../../core/errors';
import { publish } from '../../core/live/publish';
import { releaseClassesOf } from '../classes/public';
import { releaseCourtsOf } from '../courts/public';
import { billDues } from '../dues/public';
import { releaseMatchesOf } from '../leagues/public';
import { lockMember, type MemberRow, setMemberColumns } from '../members/public';
import { releaseLessonsOf } from '../programs/public';

/** Sets the status and releases the bookings that it covers. The caller holds the member's lock. */
export async function changeStatus(
  tx: Tx,
  member: Pick<MemberRow, 'id' | 'status' | 'frozenFrom' | 'frozenUntil' | 'endsOn'>,
  change: StatusChange,
): Promise<Impact> {
  const freezing = change.status === 'frozen';
  const frozenUntil = freezing ? (change.frozenUntil === undefined ? member.frozenUntil : change.frozenUntil) : null;
  // A freeze that begins later leaves the member active until then.
  const frozenFrom = freezing && change.frozenFrom && change.frozenFrom > today(tx) ? change.frozenFrom : null;
  const status = frozenFrom ? 'active' : change.status;
  if (status === member.status && frozenUntil === member.frozenUntil && frozenFrom === member.frozenFrom)
    return NO_IMPACT;
  if (frozenUntil && frozenUntil <= (frozenFrom ?? today(tx)))
    throw invalid('frozenUntil', 'Choose a day after the freeze begins.');
  await setMemberColumns(tx, member.id, {
    status,
    frozenFrom,
    frozenUntil,
    leftOn: status === 'expired' ? [today(tx), member.endsOn ?? today(tx)].sort()[0] : null,
  });
  const summary = frozenFrom
    ? `Set a freeze from ${formatDate(frozenFrom)}`
    : `Changed status from ${member.status} to ${status}`;
  await audit(tx, [{ area: 'status', summary, memberId: member.id }]);
  await publish(tx, ['/api/'], [member.id]);
  if (status === 'active') return NO_IMPACT;
  const until = frozenUntil ? clubDays(tx, frozenUntil).startsAt : undefined;
  return combineImpacts(
    await releaseClassesOf(tx, member.id, `Your membership is ${status}.`, until),
    await releaseCourtsOf(tx, member.id, until),
    await releaseLessonsOf(tx, member.id, until),
    await releaseMatchesOf(tx, member.id, until),
  );
}

function changesDue({ status, frozenFrom, frozenUntil, endsOn }: MemberRow, date: string): StatusChange | undefined {
  if (endsOn && endsOn < date && status !== 'expired') return { status: 'expired' };
  if (frozenUntil && frozenUntil <= date) return { status: 'active' };
  return frozenFrom && frozenFrom <= date ? { status: 'frozen', frozenFrom: null } : undefined;
}

/** Begins and ends freezes, and expires memberships, on their dates. Dues for the days up to now are billed first. */
export async function applyDatedChanges(ctx: Ctx): Promise<void> {
  await billDues(ctx);
  const date = today(ctx);
  const due = await ctx.db
    .selectFrom('members')
    .select('id')
    .where((eb) =>
      eb.or([
        eb('frozenUntil', '<=', date),
        eb('frozenFrom', '<=', date),
        eb('endsOn', '<', date).and('status', '<>', 'expired'),
      ]),
    )
    .execute();
  for (const { id } of due) {
    await transaction(ctx, async (tx) => {
      const member = await lockMember(tx, id);
      const change = changesDue(member, date);
      if (change) await changeStatus(tx, member, change);
    });
  }
}
