import { groupBy } from '@club/domain/common/collections';
import { squash } from '@club/domain/common/sheet';
import { EXERCISES } from '@club/domain/videos/exercises';
import PlusIcon from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { Button } from '@/ui/button';
import { SideScroll } from '@/ui/choices';
import { SearchInput } from '@/ui/input';
import { Column, Group } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';

const MOST_SHOWN = 6;

/** The member's own exercises first, then the catalogue's. Anything else can be typed. */
export function ExercisePicker({ own = [], onPick }: { own?: string[]; onPick(name: string): void }): ReactElement {
  const [text, setText] = useState('');
  const wanted = squash(text);
  const names = [...groupBy([...own, ...EXERCISES.map(({ name }) => name)], squash).values()].flatMap(
    ([name]) => name ?? [],
  );
  const matches = (wanted ? names.filter((name) => squash(name).includes(wanted)) : own).slice(0, MOST_SHOWN);
  function pick(name: string): void {
    setText('');
    onPick(name);
  }
  return (
    <Column gap={4}>
      <SearchInput label="Add an exercise" value={text} onChangeText={setText} maxLength={100} />
      {wanted ? (
        <Group>
          {matches.map((name) => (
            <ListRow key={name} title={name} onPress={() => pick(name)} />
          ))}
          {!matches.some((name) => squash(name) === wanted) && (
            <ListRow icon={PlusIcon} title={`Add “${text.trim()}”`} onPress={() => pick(text.trim())} />
          )}
        </Group>
      ) : (
        <SideScroll>
          {matches.map((name) => (
            <Button key={name} label={name} icon={PlusIcon} onPress={() => pick(name)} />
          ))}
        </SideScroll>
      )}
    </Column>
  );
}
