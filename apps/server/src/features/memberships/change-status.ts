import { combineImpacts, NO_IMPACT } from '@club/domain/bookings/rules';
import type { Impact } from '@club/domain/bookings/schemas';
import { countOf } from '@club/domain/format/names';
import { formatDate } from '@club/domain/format/time';
import type { StatusChange } from '@club/domain/members/schemas';
import { audit } from '../../core/audit';
import { clubDays, today } from '../../core/club/current-club';
import type { Ctx, Tx } from '../../core/context';
import { transaction } from '../../core/database/transaction';
import { invalid } from '../../core/errors';
import { publish } from '../../core/live/publish';
import { loadCommitments } from '../bookings/public';
import { releaseClassesOf } from '../classes/public';
import { releaseCourtsOf } from '../courts/public';
import { billDues } from '../dues/public';
import { releaseMatchesOf } from '../leagues/public';
import { lockMember, type MemberRow, setMemberColumns } from '../members/public';
import { releaseLessonsOf } from '../programs/public';

async function describeLaterRelease(tx: Tx, memberId: string, from: string, until: Date | undefined): Promise<Impact> {
  const count = ((await loadCommitments(tx, [memberId])).get(memberId) ?? []).filter(
    ({ startsAt }) => startsAt >= clubDays(tx, from).startsAt && (!until || startsAt < until),
  ).length;
  const warning = `The freeze covers ${countOf(count, 'booking')}. Classes and courts are released when it begins.`;
  return { ...NO_IMPACT, warnings: count > 0 ? [warning] : [] };
}

/** Sets the status and releases the bookings that it covers. The caller holds the member's lock. */
export async function changeStatus(
  tx: Tx,
  member: Pick<MemberRow, 'id' | 'status' | 'frozenFrom' | 'frozenUntil' | 'endsOn'>,
  change: StatusChange,
  reason?: string,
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
  if (frozenFrom && (member.status === 'expired' || member.status === 'suspended'))
    throw invalid('frozenFrom', `This membership is ${member.status}. Make it active first, or freeze it from now.`);
  // Left in place, a last day that has passed would expire someone who has rejoined.
  const rejoining = member.status === 'expired' && (member.endsOn ?? '') < today(tx);
  await setMemberColumns(tx, member.id, {
    ...(rejoining && { endsOn: null }),
    status,
    frozenFrom,
    frozenUntil,
    leftOn: status === 'expired' ? [today(tx), member.endsOn ?? today(tx)].sort()[0] : null,
  });
  const summary = frozenFrom
    ? `Set a freeze from ${formatDate(frozenFrom)}`
    : status === member.status
      ? `${freezing ? 'Changed' : 'Called off'} the freeze`
      : `Changed status from ${member.status} to ${status}`;
  const end = frozenUntil ? `, until ${formatDate(frozenUntil)}` : '';
  await audit(tx, [{ area: 'status', summary: summary + end, memberId: member.id, reason }]);
  await publish(tx, ['/api/'], [member.id]);
  const until = frozenUntil ? clubDays(tx, frozenUntil).startsAt : undefined;
  if (status === 'active') return frozenFrom ? describeLaterRelease(tx, member.id, frozenFrom, until) : NO_IMPACT;
  return combineImpacts(
    await releaseClassesOf(tx, member.id, `Your membership is ${status}.`, until),
    await releaseCourtsOf(tx, member.id, until),
    await releaseLessonsOf(tx, member.id, until),
    await releaseMatchesOf(tx, member.id, until),
  );
}

/** A last day that has passed ends the membership at once. The caller holds the member's lock. */
export async function setLastDay(tx: Tx, member: MemberRow, endsOn: string | null): Promise<Impact> {
  if (endsOn === member.endsOn) return NO_IMPACT;
  await setMemberColumns(tx, member.id, { endsOn });
  const summary = endsOn ? `Set the last day to ${formatDate(endsOn)}` : 'Removed the last day';
  await audit(tx, [{ area: 'status', summary, memberId: member.id }]);
  await publish(tx, ['/api/'], [member.id]);
  return endsOn && endsOn < today(tx) ? changeStatus(tx, { ...member, endsOn }, { status: 'expired' }) : NO_IMPACT;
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
