import type { DrawOutcome, Wish } from '@club/domain/draw/schemas';
import { capitalise } from '@club/domain/format/names';
import { formatTime } from '@club/domain/format/time';
import type { BadgeProps } from '@/ui/badge';

export const OUTCOME_BADGES: Record<DrawOutcome, BadgeProps> = {
  won: { label: 'Won', tone: 'brand' },
  lost: { label: 'Not this time' },
  ineligible: { label: 'Could not book', tone: 'warning' },
};

/** "Tennis 6:00 pm, 7:00 pm, squash 6:00 pm" */
export function describeWishes(wishes: Wish[]): string {
  const named = wishes.map(({ sport, time }, index) =>
    sport === wishes[index - 1]?.sport ? formatTime(time) : `${sport} ${formatTime(time)}`,
  );
  return capitalise(named.join(', '));
}
