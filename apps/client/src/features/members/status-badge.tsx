import { capitalise } from '@club/domain/format/names';
import type { MemberStatus, Standing } from '@club/domain/members/roles';
import type { ReactElement } from 'react';
import { Badge } from '@/ui/badge';
import type { Tone } from '@/ui/theme';

const TONES: Record<MemberStatus, Tone> = { active: 'brand', frozen: 'warning', expired: 'muted', suspended: 'danger' };

export function StatusBadge({ status }: { status: MemberStatus }): ReactElement {
  return <Badge label={capitalise(status)} tone={TONES[status]} />;
}

/** "Manager" for the team, and the plan for everyone else. */
export function describeStanding({
  role,
  staffLevel,
  membershipType,
}: Standing & { membershipType: string | null }): string {
  return role === 'member' ? (membershipType ?? 'Member') : capitalise(staffLevel ?? role);
}
