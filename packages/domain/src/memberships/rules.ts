import type { Denial } from '../common/denial';
import type { MemberStatus } from '../members/roles';
import type { RequestInput } from './schemas';

/** A membership holds one freeze, so a request during a freeze can only move its end. */
export function denyRequest(
  { status, frozenUntil }: { status: MemberStatus; frozenUntil: string | null },
  { kind, effectiveOn }: Pick<RequestInput, 'kind' | 'effectiveOn'>,
): Denial | undefined {
  if (status === 'expired' || (status === 'suspended' && kind === 'freeze'))
    return { code: 'membership_inactive', message: `This membership is ${status}. Ask the front desk.` };
  if (kind === 'freeze' && status === 'frozen' && frozenUntil && effectiveOn > frozenUntil)
    return { code: 'already_frozen', message: 'Another freeze can be asked for once this one has ended.' };
  return undefined;
}
