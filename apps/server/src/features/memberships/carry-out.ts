import { combineImpacts, NO_IMPACT } from '@club/domain/bookings/rules';
import type { Impact } from '@club/domain/bookings/schemas';
import { formatMoney } from '@club/domain/format/money';
import { formatDate } from '@club/domain/format/time';
import { denyRequest } from '@club/domain/memberships/rules';
import type { RequestInput } from '@club/domain/memberships/schemas';
import { addDays } from '@club/domain/time/plain-date';
import { today } from '../../core/club/current-club';
import type { Ctx, Tx } from '../../core/context';
import { refusalOf } from '../../core/errors';
import { dropDuesBetween } from '../billing/public';
import { billsBetween, duesAreOn, type Membership, membershipOf } from '../dues/public';
import { checkMayManage, lockMember, type MemberRow } from '../members/public';
import { changeStatus, setLastDay } from './change-status';

/** The others whom this member's request speaks for: a household plan is one membership, and it is its payer's. */
export function alsoCovered(membership: Membership | undefined, memberId: string): Membership['members'] {
  if (membership?.payerId !== memberId) return [];
  return membership.members.filter(({ id, status }) => id !== memberId && status !== 'expired');
}

function othersActive(membership: Membership | undefined, memberIds: string[]): Membership['members'] {
  return membership?.members.filter(({ id, status }) => status === 'active' && !memberIds.includes(id)) ?? [];
}

async function applyTo(tx: Tx, member: MemberRow, { kind, effectiveOn, until }: RequestInput): Promise<Impact> {
  if (kind === 'cancel') return setLastDay(tx, member, effectiveOn);
  // A freeze that was over before anyone confirmed it leaves only its dues to put right.
  if (until && until <= today(tx))
    return member.status === 'frozen' ? changeStatus(tx, member, { status: 'active' }) : NO_IMPACT;
  const frozenFrom = member.status === 'frozen' ? null : effectiveOn;
  return changeStatus(tx, member, { status: 'frozen', frozenFrom, frozenUntil: until });
}

/** A short freeze can skip a long period, so staff see what it costs before they confirm it. */
async function describeSkippedDues(
  ctx: Ctx,
  membership: Membership,
  { effectiveOn, until }: RequestInput,
): Promise<string[]> {
  if (!until || !(await duesAreOn(ctx))) return [];
  const first = effectiveOn > today(ctx) ? effectiveOn : today(ctx);
  return (await billsBetween(ctx, first, addDays(until, -1), membership)).map(
    ({ description, periodUntil, amountCents }) =>
      `${description} to ${formatDate(periodUntil)}, ${formatMoney(amountCents)}: not billed.`,
  );
}

/** A household plan is billed in full for as long as anyone on it is active, which staff may not expect. */
export async function describeDuesGoingOn(
  ctx: Ctx,
  membership: Membership | undefined,
  stoppedIds: string[],
): Promise<string[]> {
  const names = othersActive(membership, stoppedIds).map(({ firstName }) => firstName);
  if (names.length === 0 || !(await duesAreOn(ctx))) return [];
  return [`The household’s ${membership?.lead.name} dues go on in full, for ${names.join(' and ')}.`];
}

/** Freezes or ends the membership on the dates asked for. The caller holds the member's lock. */
export async function carryOut(tx: Tx, member: MemberRow, request: RequestInput): Promise<Impact> {
  const freeze = request.kind === 'freeze';
  const denial = freeze && denyRequest(member, request);
  if (denial) throw refusalOf(denial);
  const membership = await membershipOf(tx, member.id);
  const covered = [member];
  for (const { id } of alsoCovered(membership, member.id)) {
    const other = await lockMember(tx, id);
    checkMayManage(tx, other);
    const endsSooner = !freeze && other.endsOn !== null && other.endsOn <= request.effectiveOn;
    if (!endsSooner && !denyRequest(other, request) && !(freeze && other.status !== member.status)) covered.push(other);
  }

  const warnings = covered.slice(1).map(({ firstName }) => `This is also ${firstName}’s membership.`);
  if (freeze && member.frozenFrom) warnings.push(`This replaces the freeze from ${formatDate(member.frozenFrom)}.`);
  const coveredIds = covered.map(({ id }) => id);
  warnings.push(...(await describeDuesGoingOn(tx, membership, coveredIds)));
  if (membership && othersActive(membership, coveredIds).length === 0) {
    const from = freeze ? request.effectiveOn : addDays(request.effectiveOn, 1);
    warnings.push(
      ...(await dropDuesBetween(tx, membership.id, from, request.until)),
      ...(await describeSkippedDues(tx, membership, request)),
    );
  }
  const impacts: Impact[] = [{ ...NO_IMPACT, warnings }];
  for (const person of covered) impacts.push(await applyTo(tx, person, request));
  return combineImpacts(...impacts);
}
