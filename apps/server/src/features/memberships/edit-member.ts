import { combineImpacts, NO_IMPACT } from '@club/domain/bookings/rules';
import type { Impact } from '@club/domain/bookings/schemas';
import { formatDate } from '@club/domain/format/time';
import type { MemberChanges, MemberView } from '@club/domain/members/schemas';
import { type AuditEntry, audit } from '../../core/audit';
import type { Call, Tx } from '../../core/context';
import { publish } from '../../core/live/publish';
import { changeLoginEmail, revokeLinks } from '../accounts/public';
import { membershipOf } from '../dues/public';
import { settlePayers } from '../households/public';
import {
  checkMayManage,
  loadMember,
  lockDirectory,
  lockMember,
  type MemberRow,
  updateDetails,
} from '../members/public';
import { describeDuesGoingOn } from './carry-out';
import { changeStatus, setLastDay } from './change-status';

/** The details that decide what is billed, and when. */
const BILLING_DETAILS = [
  ['membershipType', 'membership', String],
  ['joinedOn', 'start date', formatDate],
  ['nextPaymentOn', 'billing date', formatDate],
] as const;

function billingChanges(member: MemberRow, details: MemberChanges): AuditEntry[] {
  return BILLING_DETAILS.flatMap(([key, name, show]) => {
    if (details[key] === undefined || details[key] === member[key]) return [];
    const [from, to] = [member[key], details[key]].map((value) => (value ? show(value) : 'none'));
    return { area: 'money', summary: `Changed the ${name} from ${from} to ${to}`, memberId: member.id };
  });
}

export async function editMember(
  tx: Tx<Call>,
  memberId: string,
  { status, frozenFrom, frozenUntil, endsOn, ...details }: MemberChanges,
): Promise<MemberView & { impact: Impact }> {
  await lockDirectory(tx);
  const member = await lockMember(tx, memberId);
  checkMayManage(tx, member);
  if (details.email !== undefined && details.email !== member.email)
    await changeLoginEmail(tx, memberId, details.email);
  await audit(tx, billingChanges(member, details));
  // A link that the desk made for a member must not open the account of someone who is now staff.
  if (await updateDetails(tx, member, details)) await revokeLinks(tx, memberId);
  if (details.birthDate && member.householdId) await settlePayers(tx, [member.householdId]);

  // Dates sent without a status change the freeze that is set, also one that has not begun.
  const change = status
    ? { status, frozenFrom, frozenUntil }
    : {
        status: member.frozenFrom ? 'frozen' : member.status,
        frozenFrom: frozenFrom ?? member.frozenFrom,
        frozenUntil,
      };
  const stopping = member.status === 'active' && status !== undefined && status !== 'active';
  const warnings = stopping ? await describeDuesGoingOn(tx, await membershipOf(tx, memberId), [memberId]) : [];
  const impact = combineImpacts(
    { ...NO_IMPACT, warnings },
    [status, frozenFrom, frozenUntil].some((part) => part !== undefined)
      ? await changeStatus(tx, member, change)
      : NO_IMPACT,
    endsOn === undefined ? NO_IMPACT : await setLastDay(tx, await lockMember(tx, memberId), endsOn),
  );
  // A former trainer's open screens ask again, and are refused.
  await publish(
    tx,
    ['/api/'],
    [memberId, member.trainerId, details.trainerId].flatMap((id) => id ?? []),
  );
  return { ...(await loadMember(tx, memberId)), impact };
}
