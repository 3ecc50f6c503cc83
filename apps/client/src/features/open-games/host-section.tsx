import { countOf } from '@club/domain/format/names';
import { describeLevels, LEVEL_NAMES } from '@club/domain/open-games/levels';
import { GAME_FORMATS, openGameInput, PLAYERS_IN } from '@club/domain/open-games/schemas';
import SendIcon from 'lucide-react-native/icons/send';
import UsersIcon from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { http, type Schemas } from '@/core/api/client';
import { useNow } from '@/core/clock';
import { withId } from '@/core/url-state';
import { Button } from '@/ui/button';
import { choicesOf } from '@/ui/choices';
import { SelectField } from '@/ui/form/choice-fields';
import { Form } from '@/ui/form/form';
import { TextField } from '@/ui/form/text-fields';
import { Group } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { useAction } from '@/ui/use-action';
import { LEVEL_CHOICES } from './level-sheet';
import { useOpenGames } from './open-games';

/** For the host, on their reservation until it begins. */
export function HostSection({
  reservation: { id, sport, guests, startsAt },
}: {
  reservation: Schemas['Reservation'];
}): ReactElement | null {
  const game = useOpenGames().data?.items.find((open) => open.id === id);
  const [editing, setEditing] = useState(false);
  const close = (): void => setEditing(false);
  const shut = useAction(() => http.DELETE('/api/open-games/{id}', withId(id)).then(close));
  if (useNow() >= Date.parse(startsAt) || (!game && guests.length + 1 >= PLAYERS_IN.doubles)) return null;
  return (
    <>
      <Group>
        {game ? (
          <ListRow
            icon={UsersIcon}
            title={game.placesLeft > 0 ? `Open game: ${countOf(game.placesLeft, 'place')} left` : 'Open game: full'}
            detail={describeLevels(game)}
            onPress={() => setEditing(true)}
          />
        ) : (
          <ListRow
            icon={UsersIcon}
            title="Open the free places"
            detail="Members at your level can then join."
            onPress={() => setEditing(true)}
          />
        )}
        {game && game.placesLeft > 0 && (
          <ListRow icon={SendIcon} title="Invite from the directory" href={`/partners?sport=${sport}&game=${id}`} />
        )}
      </Group>
      {editing && (
        <Sheet title="Open game" onClose={close}>
          <Form
            schema={openGameInput}
            initial={
              game ?? {
                format: guests.length > 0 ? 'doubles' : 'singles',
                minLevel: 1,
                maxLevel: LEVEL_NAMES.length,
                note: '',
              }
            }
            submit={game ? 'Save changes' : 'Open the game'}
            onSubmit={(body) => http.PUT('/api/open-games/{id}', { ...withId(id), body }).then(close)}
          >
            <SelectField name="format" label="Format" choices={choicesOf(GAME_FORMATS)} />
            <SelectField name="minLevel" label="Lowest level" choices={LEVEL_CHOICES} />
            <SelectField name="maxLevel" label="Highest level" choices={LEVEL_CHOICES} />
            <TextField name="note" label="Note" hint="Every member can read it, and the players’ first names." />
          </Form>
          {game && <Button kind="danger" label="Close it to newcomers" busy={shut.busy} onPress={shut.run} />}
        </Sheet>
      )}
    </>
  );
}
