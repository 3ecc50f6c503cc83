import { capitalise, countOf } from '@club/domain/format/names';
import { formatWhen } from '@club/domain/format/time';
import { describeLevels } from '@club/domain/open-games/levels';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { codeOf } from '@/core/api/api-error';
import { api, http, type Schemas } from '@/core/api/client';
import { useToday } from '@/core/clock';
import { withId } from '@/core/url-state';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { PagedGroup } from '@/ui/paged-group';
import { onePage } from '@/ui/paged-list';
import type { QueryState } from '@/ui/states';
import { useAction } from '@/ui/use-action';
import { LevelSheet } from './level-sheet';

type Game = Schemas['OpenGame'];

export function useOpenGames(): QueryState<{ items: Game[] }> {
  return api.useQuery('get', '/api/open-games');
}

export function OpenGames(): ReactElement {
  const [today, query] = [useToday(), useOpenGames()];
  const [needsLevel, setNeedsLevel] = useState<Game>();
  const join = useAction((game: Game) =>
    http.POST('/api/open-games/{id}/players', withId(game.id)).then(
      () => router.push(`/reservations/${game.id}?for=me`),
      (error) => (codeOf(error) === 'no_level' ? setNeedsLevel(game) : Promise.reject(error)),
    ),
  );
  return (
    <Section title="Open games">
      <PagedGroup
        query={onePage(query, query.data?.items)}
        empty="None right now. Book a court, and open its free places from the reservation."
        row={(game) => (
          <ListRow
            key={game.id}
            title={`${capitalise(game.sport)} ${game.format} · ${formatWhen(game.startsAt, today)}`}
            href={game.me ? `/reservations/${game.id}` : undefined}
            detail={[
              `${describeLevels(game)} · ${countOf(game.placesLeft, 'place')} left`,
              [game.players.join(', '), game.note].filter(Boolean).join(' · '),
            ].join('\n')}
            trailing={game.me && <Badge label="Playing" tone="brand" />}
            action={
              !game.me && (
                <Button
                  kind="quiet"
                  label="Join"
                  name={`Join ${game.players[0]} on ${game.courtName}`}
                  onPress={() => join.run(game)}
                />
              )
            }
          />
        )}
      />
      {needsLevel && (
        <LevelSheet
          sport={needsLevel.sport}
          onSaved={() => join.run(needsLevel)}
          onClose={() => setNeedsLevel(undefined)}
        />
      )}
    </Section>
  );
}
