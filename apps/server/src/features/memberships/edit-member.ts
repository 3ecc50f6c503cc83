import { NO_IMPACT } from '@club/domain/bookings/rules';
import type { Impact } from '@club/domain/bookings/schemas';
import { formatDate } from '@club/domain/format/time';
import type { MemberChanges, MemberView } from '@club/domain/members/schemas';
import { audit } from '../../core/audit';
import type { Call, Tx } from '../../core/context';
import { conflict } from '../../core/errors';
import { publish } from '../../core/live/publish';
import { changeLoginEmail, revokeLinks } from '../accounts/public';
import { checkMayManage, loadMember, lockDirectory, lockMember, updateDetails } from '../members/public';
import { changeStatus } from './change-status';

export async function editMember(
  tx: Tx<Call>,
  memberId: string,
  { status, frozenFrom, frozenUntil, ...details }: MemberChanges,
): Promise<MemberView & { impact: Impact }> {
  await lockDirectory(tx);
  const member = await lockMember(tx, memberId);
  checkMayManage(tx, member);
  if (member.deletedAt) throw conflict('deleted', 'This account was deleted.');
  if (details.email !== undefined && details.email !== member.email)
    await changeLoginEmail(tx, memberId, details.email);
  if (details.endsOn !== undefined && details.endsOn !== member.endsOn)
    await audit(tx, [
      {
        area: 'status',
        summary: `Set the last day to ${details.endsOn ? formatDate(details.endsOn) : 'none'}`,
        memberId,
      },
    ]);
  if (details.membershipType !== undefined && details.membershipType !== member.membershipType)
    await audit(tx, [
      { area: 'money', summary: `Changed the membership to ${details.membershipType ?? 'none'}`, memberId },
    ]);
  // A link that the desk made for a member must not open the account of someone who is now staff.
  if (await updateDetails(tx, member, details)) await revokeLinks(tx, memberId);
  const outcome = [status, frozenFrom, frozenUntil].some((part) => part !== undefined)
    ? await changeStatus(tx, member, { status: status ?? member.status, frozenFrom, frozenUntil })
    : NO_IMPACT;
  // A former trainer's open screens ask again, and are refused.
  await publish(
    tx,
    ['/api/'],
    [memberId, member.trainerId, details.trainerId].flatMap((id) => id ?? []),
  );
  return { ...(await loadMember(tx, memberId)), impact: outcome };
}
