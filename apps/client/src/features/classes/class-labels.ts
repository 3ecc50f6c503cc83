import type { ClassKind, ClassState } from '@club/domain/classes/kinds';
import { countOf } from '@club/domain/format/names';
import { formatDay } from '@club/domain/format/time';
import type { Schemas } from '@/core/api/client';
import { BOOKING_BADGES } from '@/features/bookings/public';
import type { BadgeProps } from '@/ui/badge';
import type { Choice } from '@/ui/choices';

export const KIND_CHOICES: Choice<ClassKind>[] = [
  { value: 'group', label: 'Group exercise' },
  { value: 'small_group', label: 'Small group training' },
];

export function classBadge(
  { state, capacity, bookedCount, mine, opensAt }: Schemas['Class'],
  today: string,
): BadgeProps {
  const left = `${countOf(capacity - bookedCount, 'spot')} left`;
  const badges: Record<ClassState, BadgeProps> = {
    open: { label: left },
    few_left: { label: left, tone: 'warning' },
    full: { label: 'Full', tone: 'warning' },
    booked: BOOKING_BADGES.booked,
    waitlisted: { label: `Waitlisted #${mine?.position}`, tone: 'warning' },
    opens_later: { label: `Opens ${formatDay(opensAt, today)}` },
    cancelled: { label: 'Cancelled', tone: 'danger' },
    started: mine && mine.status !== 'waitlisted' ? BOOKING_BADGES[mine.status] : { label: 'Started' },
    blocked: { label: 'Paused' },
    inactive: { label: bookedCount < capacity ? left : 'Full' },
  };
  return badges[state];
}
