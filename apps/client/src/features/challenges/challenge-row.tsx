import { countIn, isJoinable } from '@club/domain/challenges/kinds';
import { countOf } from '@club/domain/format/names';
import { formatNumber } from '@club/domain/format/numbers';
import { formatMonth } from '@club/domain/format/time';
import { daysBetween } from '@club/domain/time/plain-date';
import { router } from 'expo-router';
import MedalIcon from 'lucide-react-native/icons/medal';
import type { ReactElement } from 'react';
import { api, PAGED, type Schemas } from '@/core/api/client';
import { useToday } from '@/core/clock';
import { Badge, type BadgeProps } from '@/ui/badge';
import { Group, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import type { PagedQuery } from '@/ui/paged-list';
import { Meter } from '@/ui/progress-bar';

type Challenge = Schemas['Challenge'];
export type ChallengeList = 'current' | 'past' | 'won';

export function describeTime({ state, lastDay }: Pick<Challenge, 'state' | 'lastDay'>, today: string): string {
  if (state === 'open' || state === 'running') return `${countOf(daysBetween(today, lastDay) + 1, 'day')} left`;
  return state === 'grace' || state === 'judging' ? 'Waiting for the results' : formatMonth(lastDay);
}

export const isCompeting = ({ mine, state }: Challenge): boolean =>
  mine?.disqualifiedFor === null && (state === 'open' || state === 'running');

function badgeOf({ mine, state }: Challenge): BadgeProps | undefined {
  if (mine?.won) return { label: 'Won', tone: 'brand' };
  if (mine?.disqualifiedFor) return { label: 'Disqualified', tone: 'danger' };
  if (mine) return { label: 'Took part' };
  return isJoinable(state) ? { label: 'Open', tone: 'brand' } : undefined;
}

export function ChallengeRow({ challenge }: { challenge: Challenge }): ReactElement {
  const { id, title, metric, target, prize, mine, state } = challenge;
  const when = describeTime(challenge, useToday());
  if (mine && !mine.disqualifiedFor && state !== 'final')
    return (
      <Meter
        title={title}
        detail={`${formatNumber(mine.progress)} of ${countIn(metric, target)} · ${mine.completedAt && state !== 'judging' ? 'Target reached' : when}`}
        fraction={mine.progress / target}
        onPress={() => router.push(`/challenges/${id}`)}
      />
    );
  const badge = badgeOf(challenge);
  return (
    <ListRow
      icon={MedalIcon}
      title={title}
      detail={mine?.won ? `${when}\nYou won: ${prize}` : `${countIn(metric, target)} · ${when}\n${prize}`}
      href={`/challenges/${id}`}
      trailing={badge && <Badge {...badge} />}
    />
  );
}

export function useChallenges(when: ChallengeList): PagedQuery<Challenge> {
  return api.useInfiniteQuery('get', '/api/challenges', { params: { query: { when } } }, PAGED);
}

/** For Home: those that the member is in, or else one that they can join. */
export function ActiveChallenges(): ReactElement | null {
  const all = useChallenges('current').data?.pages[0]?.items ?? [];
  const joined = all.filter(isCompeting);
  const shown = joined.length > 0 ? joined : all.filter(({ state }) => state === 'open').slice(0, 1);
  if (shown.length === 0) return null;
  return (
    <Section title={`This month’s challenge${shown.length > 1 ? 's' : ''}`}>
      <Group>
        {shown.map((challenge) => (
          <ChallengeRow key={challenge.id} challenge={challenge} />
        ))}
      </Group>
    </Section>
  );
}
