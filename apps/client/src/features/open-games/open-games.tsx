import { SPORTS, type Sport } from '@club/domain/courts/sports';
import { suitsLevel } from '@club/domain/open-games/levels';
import { router } from 'expo-router';
import UsersIcon from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { codeOf } from '@/core/api/api-error';
import { api, http } from '@/core/api/client';
import { useSignedIn } from '@/core/signed-in';
import { useUrlState, withId } from '@/core/url-state';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Chips, choicesOf } from '@/ui/choices';
import { Section } from '@/ui/layout';
import { EmptyState, type QueryState, QueryView } from '@/ui/states';
import { useAction } from '@/ui/use-action';
import { type Game, GameCard } from './game-card';
import { LevelSheet, useLevels } from './level-sheet';

export function useOpenGames(): QueryState<{ items: Game[] }> {
  return api.useQuery('get', '/api/open-games');
}

function GameAction({ game, level }: { game: Game; level: number | undefined }): ReactElement {
  const { status } = useSignedIn().me;
  const [needsLevel, setNeedsLevel] = useState(false);
  const open = (): void => router.push(`/reservations/${game.id}?for=me`);
  const join = useAction(() =>
    http
      .POST('/api/open-games/{id}/players', withId(game.id))
      .then(open, (error) => (codeOf(error) === 'no_level' ? setNeedsLevel(true) : Promise.reject(error))),
  );
  const which = `${game.players[0]} on ${game.courtName}`;
  if (game.me) return <Button label="View" name={`View the game of ${which}`} onPress={open} />;
  if (status !== 'active') return <Button label={`Membership ${status}`} disabled onPress={join.run} />;
  if (level && !suitsLevel(game, level)) return <Button label="Not your level" disabled onPress={join.run} />;
  return (
    <>
      <Button label="Join" name={`Join ${which}`} busy={join.busy} onPress={join.run} />
      {needsLevel && <LevelSheet sport={game.sport} onSaved={join.run} onClose={() => setNeedsLevel(false)} />}
    </>
  );
}

/** An invitation links here with `?game=`, and that game comes first. */
export function OpenGames(): ReactElement {
  const [query, levels, [invitedTo]] = [useOpenGames(), useLevels(), useUrlState('game')];
  const [chosen, setChosen] = useState<Sport>();
  const sports = SPORTS.filter((sport) => query.data?.items.some((game) => game.sport === sport));
  const sport = sports.length > 1 ? sports.find((offered) => offered === chosen) : undefined;
  const card = (game: Game): ReactElement => (
    <GameCard
      key={game.id}
      game={game}
      badge={game.me ? 'Playing' : game.id === invitedTo ? 'Invited' : undefined}
      action={<GameAction game={game} level={levels.get(game.sport)?.level} />}
    />
  );
  return (
    <Section title="Open games">
      {sports.length > 1 && (
        <Chips
          label="Sport"
          scroll
          choices={[{ value: undefined, label: 'All' }, ...choicesOf(sports)]}
          value={sport}
          onChange={setChosen}
        />
      )}
      <QueryView query={query}>
        {({ items }) => (
          <>
            {invitedTo && !items.some(({ id }) => id === invitedTo) && (
              <Banner text="The game that you were invited to is full or no longer open." />
            )}
            {items
              .filter((game) => game.sport === (sport ?? game.sport))
              .sort((a, b) => Number(b.id === invitedTo) - Number(a.id === invitedTo))
              .map(card)}
            {items.length === 0 && (
              <EmptyState
                icon={UsersIcon}
                title="No open games right now"
                detail="To host one, book a court and open its free places."
              >
                <Button label="Book a court" onPress={() => router.setParams({ what: 'courts' })} />
              </EmptyState>
            )}
          </>
        )}
      </QueryView>
    </Section>
  );
}
