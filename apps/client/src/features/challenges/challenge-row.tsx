import { countIn } from '@club/domain/challenges/kinds';
import { countOf } from '@club/domain/format/names';
import { formatNumber } from '@club/domain/format/numbers';
import { formatMonth } from '@club/domain/format/time';
import { daysBetween } from '@club/domain/time/plain-date';
import { router } from 'expo-router';
import MedalIcon from 'lucide-react-native/icons/medal';
import type { ReactElement } from 'react';
import { api, PAGED, type Schemas } from '@/core/api/client';
import { useToday } from '@/core/clock';
import { Badge } from '@/ui/badge';
import { Group, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import type { PagedQuery } from '@/ui/paged-list';
import { Meter } from '@/ui/progress-bar';

type Challenge = Schemas['Challenge'];

export function describeTime({ state, lastDay }: Pick<Challenge, 'state' | 'lastDay'>, today: string): string {
  if (state === 'open' || state === 'running') return `${countOf(daysBetween(today, lastDay) + 1, 'day')} left`;
  return state === 'grace' || state === 'judging' ? 'Waiting for the results' : formatMonth(lastDay);
}

export function ChallengeRow({ challenge }: { challenge: Challenge }): ReactElement {
  const { id, title, metric, target, prize, mine, state } = challenge;
  const when = describeTime(challenge, useToday());
  if (mine && state !== 'final')
    return (
      <Meter
        title={title}
        detail={`${formatNumber(mine.progress)} of ${countIn(metric, target)} · ${when}`}
        fraction={mine.progress / target}
        onPress={() => router.push(`/challenges/${id}`)}
      />
    );
  return (
    <ListRow
      icon={MedalIcon}
      title={title}
      detail={mine?.won ? `${when} · You won: ${prize}` : `${countIn(metric, target)} · ${when} · ${prize}`}
      href={`/challenges/${id}`}
      trailing={
        mine?.won ? <Badge label="Won" tone="brand" /> : state === 'open' && <Badge label="Open to join" tone="brand" />
      }
    />
  );
}

export function useChallenges(when: 'current' | 'past'): PagedQuery<Challenge> {
  return api.useInfiniteQuery('get', '/api/challenges', { params: { query: { when } } }, PAGED);
}

/** For Home: those that the member is in, or else one that they can join. */
export function ActiveChallenges(): ReactElement | null {
  const all = useChallenges('current').data?.pages[0]?.items ?? [];
  const joined = all.filter(({ mine, state }) => mine && state !== 'upcoming');
  const shown = joined.length > 0 ? joined : all.filter(({ state }) => state === 'open').slice(0, 1);
  if (shown.length === 0) return null;
  return (
    <Section title="This month’s challenge">
      <Group>
        {shown.map((challenge) => (
          <ChallengeRow key={challenge.id} challenge={challenge} />
        ))}
      </Group>
    </Section>
  );
}
