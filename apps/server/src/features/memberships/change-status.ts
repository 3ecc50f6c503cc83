import { combineImpacts, NO_IMPACT } from '@club/domain/bookings/rules';
import type { Impact } from '@club/domain/bookings/schemas';
import type { StatusChange } from '@club/domain/members/schemas';
import { audit } from '../../core/audit';
import { clubDays, today } from '../../core/club/current-club';
import type { Ctx, Tx } from '../../core/context';
import { transaction } from '../../core/database/transaction';
import { invalid } from '../../core/errors';
import { publish } from '../../core/live/publish';
import { releaseClassesOf } from '../classes/public';
import { releaseCourtsOf } from '../courts/public';
import { lockMember, type MemberRow, setMemberColumns } from '../members/public';

/** Sets the status and releases the bookings that it covers. The caller holds the member's lock. */
export async function changeStatus(
  tx: Tx,
  member: Pick<MemberRow, 'id' | 'status' | 'frozenUntil'>,
  change: StatusChange,
): Promise<Impact> {
  const { status } = change;
  const frozenUntil =
    status === 'frozen' ? (change.frozenUntil === undefined ? member.frozenUntil : change.frozenUntil) : null;
  if (status === member.status && frozenUntil === member.frozenUntil) return NO_IMPACT;
  if (frozenUntil && frozenUntil <= today(tx)) throw invalid('frozenUntil', 'Choose a day after today.');
  await setMemberColumns(tx, member.id, { status, frozenUntil });
  await audit(tx, [
    { area: 'status', summary: `Changed status from ${member.status} to ${status}`, memberId: member.id },
  ]);
  await publish(tx, ['/api/'], [member.id]);
  if (status === 'active') return NO_IMPACT;
  const until = frozenUntil ? clubDays(tx, frozenUntil).startsAt : undefined;
  return combineImpacts(
    await releaseClassesOf(tx, member.id, `Your membership is ${status}.`, until),
    await releaseCourtsOf(tx, member.id, until),
  );
}

export async function endFreezes(ctx: Ctx): Promise<void> {
  const due = await ctx.db.selectFrom('members').select('id').where('frozenUntil', '<=', today(ctx)).execute();
  for (const { id } of due) {
    await transaction(ctx, async (tx) => {
      const member = await lockMember(tx, id);
      if (member.frozenUntil && member.frozenUntil <= today(tx)) await changeStatus(tx, member, { status: 'active' });
    });
  }
}
