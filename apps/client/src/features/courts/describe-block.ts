import { dateOf, formatDate, formatDay, formatTimeRange, formatWhen, WEEKDAYS } from '@club/domain/format/time';
import type { Schemas } from '@/core/api/client';
import type { Choice } from '@/ui/choices';

function describeTimes({ startsAt, endsAt, repeat }: Schemas['Closure'], today: string): string {
  const hours = formatTimeRange(startsAt, endsAt);
  if (repeat) {
    const days = repeat.weekdays.map((weekday) => WEEKDAYS[weekday - 1]?.slice(0, 3));
    return `${days.join(', ')}, ${hours}, until ${formatDate(repeat.until)}`;
  }
  return dateOf(startsAt) === dateOf(endsAt)
    ? `${formatDay(startsAt, today)}, ${hours}`
    : `${formatWhen(startsAt, today)} to ${formatWhen(endsAt, today)}`;
}

/** The courts and times of a closure, or of a program's hold. */
export function describeBlock(block: Schemas['Closure'], courts: Choice<string>[], today: string): string {
  const names = courts.filter(({ value }) => block.courtIds?.includes(value)).map(({ label }) => label);
  return [block.courtIds ? names.join(', ') : 'Whole club', describeTimes(block, today)].filter(Boolean).join(' · ');
}
