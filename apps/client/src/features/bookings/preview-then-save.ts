import { BOOKING_KINDS, type BookingKind } from '@club/domain/bookings/kinds';
import { countOf } from '@club/domain/format/names';
import { formatWhen } from '@club/domain/format/time';
import { dataOf, type Schemas } from '@/core/api/client';
import { askFirst } from '@/ui/overlay-store';

const MOST_LISTED = 30;
const NOUNS: Record<BookingKind, [one: string, many?: string]> = {
  class: ['class', 'classes'],
  court: ['reservation'],
  program: ['program'],
  lesson: ['lesson'],
  match: ['league match', 'league matches'],
};

/** "This cancels 6 reservations and notifies 9 members." */
function describeImpact({ cancelled, notified }: Schemas['Impact']): string {
  const counted = (kind: BookingKind): string[] => {
    const count = cancelled.filter((booking) => booking.kind === kind).length;
    return count > 0 ? [countOf(count, ...NOUNS[kind])] : [];
  };
  const things = BOOKING_KINDS.filter((kind) => kind !== 'match').flatMap(counted);
  const effects = [
    things.length > 0 && `cancels ${things.join(' and ')}`,
    ...counted('match').map((matches) => `postpones ${matches}`),
    notified.length > 0 && `notifies ${countOf(notified.length, 'member')}`,
  ].filter(Boolean);
  return effects.length > 0 ? `This ${effects.join(' and ')}.` : 'No bookings are affected.';
}

/** Asks the server what a change would do and, if it touches anyone, asks staff first. Resolves to whether it was saved. */
export async function previewThenSave(
  verb: string,
  save: (query: { preview?: string }) => Promise<{ data?: { impact: Schemas['Impact'] } }>,
  alwaysAsk = false,
): Promise<boolean> {
  const { impact } = dataOf(await save({ preview: 'true' }));
  const lines = [
    ...impact.warnings,
    ...impact.cancelled.map(({ title, startsAt }) => `${formatWhen(startsAt)} · ${title}`),
  ];
  const details =
    lines.length > MOST_LISTED ? [...lines.slice(0, MOST_LISTED), `and ${lines.length - MOST_LISTED} more`] : lines;
  const mustAsk = alwaysAsk || lines.length > 0 || impact.notified.length > 0;
  if (
    mustAsk &&
    !(await askFirst({
      title: `${verb}?`,
      message: describeImpact(impact),
      details,
      confirm: verb,
      danger: impact.cancelled.length > 0,
    }))
  )
    return false;
  await save({});
  return true;
}
