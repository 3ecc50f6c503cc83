import { formatWhen } from '@club/domain/format/time';
import { describeScore } from '@club/domain/leagues/scoring';
import type { ReactElement } from 'react';
import type { Schemas } from '@/core/api/client';
import { useToday } from '@/core/clock';
import { Badge } from '@/ui/badge';
import { ListRow } from '@/ui/list-row';

export type Match = Schemas['Match'];

export const matchTitle = ({ home, away }: Match): string => (away ? `${home} v ${away}` : `${home}: bye`);

export function describeResult(match: Match): string {
  const { state, winner } = match;
  if (state === 'walkover') return winner ? `Walkover to ${match[winner]}` : 'Double walkover';
  return [
    describeScore(match.score),
    winner && `${match[winner]} won`,
    state === 'reported' && 'to be confirmed',
    state === 'disputed' && 'disputed',
  ]
    .filter(Boolean)
    .join(' · ');
}

export function MatchRow({ match }: { match: Match }): ReactElement {
  const today = useToday();
  if (!match.away) return <ListRow title={matchTitle(match)} />;
  return (
    <ListRow
      title={matchTitle(match)}
      detail={describeResult(match) || `${formatWhen(match.startsAt, today)} · ${match.place}`}
      href={`/matches/${match.id}`}
      trailing={
        match.state === 'disputed' ? (
          <Badge label="Disputed" tone="danger" />
        ) : (
          match.mySide && <Badge label="Yours" tone="brand" />
        )
      }
    />
  );
}
