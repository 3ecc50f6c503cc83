import { groupBy } from '@club/domain/common/collections';
import { exerciseKey } from '@club/domain/tracking/rules';
import { EXERCISES } from '@club/domain/videos/exercises';
import PlusIcon from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { Button } from '@/ui/button';
import { SideScroll } from '@/ui/choices';
import { SearchInput } from '@/ui/input';
import { Column, Group } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';

const MOST_SHOWN = 6;
const STAPLES = ['Back squat', 'Bench press', 'Deadlift', 'Push-up', 'Plank'];

const plain = (name: string): string => exerciseKey(name).replace(/[ -]/g, '');

/** The member's own exercises first, then the catalogue's. Anything else can be typed. */
export function ExercisePicker({ own = [], onPick }: { own?: string[]; onPick(name: string): void }): ReactElement {
  const [text, setText] = useState('');
  const wanted = exerciseKey(text);
  const offered = [...own, ...(wanted ? EXERCISES.map(({ name }) => name) : STAPLES)];
  const names = [...groupBy(offered, exerciseKey).values()].flatMap(([name]) => name ?? []);
  const words = wanted.split(' ').filter(Boolean);
  const matches = names.filter((name) => words.every((word) => plain(name).includes(plain(word)))).slice(0, MOST_SHOWN);
  function pick(name: string): void {
    setText('');
    onPick(name);
  }
  return (
    <Column gap={4}>
      <SearchInput
        label="Add an exercise"
        value={text}
        onChangeText={setText}
        maxLength={100}
        onSubmitEditing={() =>
          wanted && pick(names.find((name) => plain(name) === plain(text)) ?? matches[0] ?? text.trim())
        }
      />
      {wanted ? (
        <Group>
          {matches.map((name) => (
            <ListRow key={name} title={name} onPress={() => pick(name)} />
          ))}
          {!matches.some((name) => exerciseKey(name) === wanted) && (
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
