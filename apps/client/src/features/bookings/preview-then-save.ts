import { countOf } from '@club/domain/format/names';
import { formatWhen } from '@club/domain/format/time';
import { dataOf, type Schemas } from '@/core/api/client';
import { askFirst } from '@/ui/overlay-store';

const MOST_LISTED = 30;

/** "This cancels 6 reservations and notifies 9 members." */
export function describeImpact({ cancelled, notified }: Schemas['Impact']): string {
  const classes = cancelled.filter(({ kind }) => kind === 'class').length;
  const courts = cancelled.length - classes;
  const things = [
    classes > 0 && countOf(classes, 'class', 'classes'),
    courts > 0 && countOf(courts, 'reservation'),
  ].filter(Boolean);
  const effects = [
    things.length > 0 && `cancels ${things.join(' and ')}`,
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
