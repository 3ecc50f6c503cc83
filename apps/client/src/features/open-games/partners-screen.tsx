import type { Sport } from '@club/domain/courts/sports';
import { formatWhen } from '@club/domain/format/time';
import { levelName } from '@club/domain/open-games/levels';
import UsersIcon from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { api, http, PAGED } from '@/core/api/client';
import { useToday } from '@/core/clock';
import { useUrlState, withId } from '@/core/url-state';
import { useSports } from '@/features/courts/public';
import { Button } from '@/ui/button';
import { Chips, choicesOf } from '@/ui/choices';
import { Group } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { toast } from '@/ui/overlay-store';
import { PagedList } from '@/ui/paged-list';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';
import { LevelSheet, useLevels } from './level-sheet';
import { useOpenGames } from './open-games';

export function PartnersScreen(): ReactElement {
  const [sports, today] = [useSports(), useToday()];
  const [sport = sports[0] ?? 'tennis', setSport] = useUrlState<Sport>('sport');
  const [editing, setEditing] = useState(false);
  const own = useLevels().get(sport);
  const game = useOpenGames().data?.items.find(
    (open) => open.me === 'host' && open.sport === sport && open.placesLeft > 0,
  );
  const invite = useAction(({ id, memberId }: { id: string; memberId: string }) =>
    http
      .POST('/api/open-games/{id}/invitations', { ...withId(id), body: { memberId } })
      .then(() => toast('Invitation sent')),
  );
  return (
    <Screen title="Find a partner" back="/book?what=play" fill>
      <Chips label="Sport" scroll choices={choicesOf(sports)} value={sport} onChange={setSport} />
      <Group>
        <ListRow
          title={own ? `You: ${levelName(own.level)}` : 'Set your level'}
          detail={own?.listed ? 'Listed here' : 'Not listed here'}
          action={<Button kind="quiet" label="Change" name="Change my level" onPress={() => setEditing(true)} />}
        />
      </Group>
      <Text kind="detail" tone="muted" style={{ flexShrink: 0 }}>
        {game
          ? `Invite players to your game: ${formatWhen(game.startsAt, today)}.`
          : 'To invite someone, book a court and open its free places.'}
      </Text>
      <PagedList
        query={api.useInfiniteQuery('get', '/api/players', { params: { query: { sport } } }, PAGED)}
        keyOf={({ id }) => id}
        row={({ id, name, level }) => (
          <ListRow
            title={name}
            detail={levelName(level)}
            action={
              game &&
              level >= game.minLevel &&
              level <= game.maxLevel && (
                <Button
                  kind="quiet"
                  label="Invite"
                  name={`Invite ${name}`}
                  onPress={() => invite.run({ id: game.id, memberId: id })}
                />
              )
            }
          />
        )}
        empty={
          <EmptyState
            icon={UsersIcon}
            title="Nobody else is listed yet"
            detail="List yourself, and others can invite you."
          />
        }
      />
      {editing && <LevelSheet sport={sport} onClose={() => setEditing(false)} />}
    </Screen>
  );
}
