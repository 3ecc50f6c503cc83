import { formatWhen } from '@club/domain/format/time';
import { describeScore } from '@club/domain/leagues/scoring';
import type { ReactElement } from 'react';
import type { Schemas } from '@/core/api/client';
import { useNow, useToday } from '@/core/clock';
import { Badge, type BadgeProps } from '@/ui/badge';
import { Group } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';

export type Match = Schemas['Match'];

export const awaitsMyAnswer = ({ state, mySide, reporter }: Match): boolean =>
  state === 'reported' && mySide !== null && reporter !== mySide;

/** Empty until a result stands. */
export function describeOutcome(match: Match): string {
  const { state, winner } = match;
  if (state === 'walkover') return winner ? `Walkover to ${match[winner]}` : 'Double walkover';
  return winner ? `${match[winner]} won` : '';
}

/** What the match is waiting for, if its time has come and no result stands. */
export function holdUpOf(match: Match, now: number): BadgeProps | undefined {
  const { state, mySide, endsAt } = match;
  if (state === 'disputed') return { label: 'Disputed', tone: 'danger' };
  if (state === 'postponed') return { label: 'Postponed', tone: 'warning' };
  if (state === 'reported') return awaitsMyAnswer(match) ? { label: 'Confirm', tone: 'warning' } : { label: 'Pending' };
  if (state === 'scheduled' && Date.parse(endsAt) <= now)
    return { label: 'No score', tone: mySide ? 'warning' : 'muted' };
  return undefined;
}

export function MatchRows({ matches }: { matches: Match[] }): ReactElement {
  const [today, now] = [useToday(), useNow()];
  function row(match: Match): ReactElement {
    const { id, home, away, score, startsAt, place, state } = match;
    if (!away) return <ListRow key={id} title={home} detail="Has a bye" />;
    const result = [describeScore(score), describeOutcome(match)].filter(Boolean).join(' · ');
    const badge = holdUpOf(match, now);
    return (
      <ListRow
        key={id}
        title={`${home} v ${away}`}
        detail={
          result ||
          (state === 'postponed' ? `Was ${formatWhen(startsAt)}` : `${formatWhen(startsAt, today)} · ${place}`)
        }
        href={`/matches/${id}`}
        trailing={badge && <Badge {...badge} />}
      />
    );
  }
  return <Group>{matches.map(row)}</Group>;
}
