import type { Sport } from '@club/domain/courts/sports';
import { formatWhen } from '@club/domain/format/time';
import { levelName, suitsLevel } from '@club/domain/open-games/levels';
import { type ReactElement, useState } from 'react';
import { api, http, PAGED } from '@/core/api/client';
import { useToday } from '@/core/clock';
import { useUrlState, withId } from '@/core/url-state';
import { useSports } from '@/features/courts/public';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Chips, choicesOf } from '@/ui/choices';
import { Column, Group, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { PagedGroup } from '@/ui/paged-group';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';
import type { Game } from './game-card';
import { LEVEL_CHOICES, LevelSheet, useLevels } from './level-sheet';
import { useOpenGames } from './open-games';
import { PlayerAvatar } from './player-avatar';

function PlayerRow({
  player: { id, name, level },
  game,
}: {
  player: { id: string; name: string; level: number };
  game: Game | undefined;
}): ReactElement {
  const invite = useAction((gameId: string) =>
    http.POST('/api/open-games/{id}/invitations', { ...withId(gameId), body: { memberId: id } }),
  );
  const invited = game?.invitedIds.includes(id);
  return (
    <ListRow
      title={name}
      detail={levelName(level)}
      leading={<PlayerAvatar name={name} />}
      trailing={invited && <Badge label="Invited" tone="brand" />}
      action={
        game &&
        !invited &&
        suitsLevel(game, level) && (
          <Button
            kind="quiet"
            label="Invite"
            name={`Invite ${name}`}
            busy={invite.busy}
            onPress={() => invite.run(game.id)}
          />
        )
      }
    />
  );
}

/** Invitations are to the game named by `?game=`, or else to the host's next one in this sport. */
export function PartnersScreen(): ReactElement {
  const [sports, today, [gameId]] = [useSports(), useToday(), useUrlState('game')];
  const [sport = sports[0] ?? 'tennis', setSport] = useUrlState<Sport>('sport');
  const [editing, setEditing] = useState(false);
  const [level, setLevel] = useState<number>();
  const own = useLevels().get(sport);
  const hosted = useOpenGames().data?.items.filter(
    (open) => open.me === 'host' && open.sport === sport && open.placesLeft > 0,
  );
  const game = hosted?.find(({ id }) => id === gameId) ?? hosted?.[0];
  return (
    <Screen title="Find a partner" back="/book?what=play">
      <Column gap={8}>
        <Chips label="Sport" choices={choicesOf(sports)} value={sport} onChange={setSport} />
        <Group>
          <ListRow
            title={own ? `Your level: ${levelName(own.level)}` : 'You have no level yet'}
            detail={own?.listed ? 'Others can find and invite you' : 'You are not listed here'}
            action={
              <Button
                kind="quiet"
                label={own ? 'Change' : 'Set'}
                name={`${own ? 'Change' : 'Set'} my level`}
                onPress={() => setEditing(true)}
              />
            }
          />
        </Group>
      </Column>
      <Section title="Players">
        <Text kind="detail" tone="muted">
          {game
            ? `Invite them to your game: ${formatWhen(game.startsAt, today)}.`
            : 'To invite someone, book a court and open its free places.'}
        </Text>
        <Chips
          label="Players’ level"
          scroll
          choices={[{ value: undefined, label: 'Any level' }, ...LEVEL_CHOICES]}
          value={level}
          onChange={setLevel}
        />
        <PagedGroup
          query={api.useInfiniteQuery('get', '/api/players', { params: { query: { sport, level } } }, PAGED)}
          row={(player) => <PlayerRow key={player.id} player={player} game={game} />}
          empty="Nobody else is listed yet. List yourself, and others can invite you."
          more="Show more"
        />
      </Section>
      {editing && <LevelSheet sport={sport} onClose={() => setEditing(false)} />}
    </Screen>
  );
}
