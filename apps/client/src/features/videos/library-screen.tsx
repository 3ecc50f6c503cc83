import { squash } from '@club/domain/common/sheet';
import { formatClock } from '@club/domain/format/time';
import { EQUIPMENT, type Equipment, VIDEO_CATEGORIES } from '@club/domain/videos/exercises';
import { router, usePathname } from 'expo-router';
import PlayIcon from 'lucide-react-native/icons/play';
import PlusIcon from 'lucide-react-native/icons/plus';
import SearchIcon from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { useUrlState } from '@/core/url-state';
import { Button } from '@/ui/button';
import { Chips, choicesOf, SideScroll } from '@/ui/choices';
import { SearchInput } from '@/ui/input';
import { Column, Section } from '@/ui/layout';
import { onePage, PagedList } from '@/ui/paged-list';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';
import { useVideos, type Video, VideoRow } from './video-row';
import { VideoSheet } from './video-sheet';

const MOST_TO_CONTINUE = 10;

export function LibraryScreen(): ReactElement {
  const query = useVideos();
  const managing = usePathname().startsWith('/manage');
  const [text, setText] = useState('');
  const [category, setCategory] = useUrlState('category');
  const [equipment, setEquipment] = useUrlState<Equipment>('equipment');
  const [editing, setEditing] = useState<{ video?: Video }>();
  const all = query.data?.items;
  const words = text.split(' ').map(squash);
  const shown = all?.filter(
    (video) =>
      video.category === (category ?? video.category) &&
      (!equipment || video.equipment.includes(equipment)) &&
      words.every((word) => squash(video.title + video.category + video.equipment.join('')).includes(word)),
  );
  const unfinished =
    all
      ?.filter(({ positionSec }) => positionSec > 0)
      .sort((a, b) => Date.parse(b.watchedAt ?? '') - Date.parse(a.watchedAt ?? ''))
      .slice(0, MOST_TO_CONTINUE) ?? [];
  function clear(): void {
    setText('');
    router.setParams({ category: undefined, equipment: undefined });
  }
  return (
    <Screen
      title="Videos"
      back={managing ? '/manage' : '/'}
      inSidebar
      fill
      actions={
        managing && (
          <Button kind="primary" label="Add" name="Add a video" icon={PlusIcon} onPress={() => setEditing({})} />
        )
      }
    >
      <SearchInput label="Search videos" value={text} onChangeText={setText} />
      <Column>
        <Chips
          label="Category"
          scroll
          choices={[{ value: undefined, label: 'All' }, ...choicesOf<string>(VIDEO_CATEGORIES)]}
          value={category}
          onChange={setCategory}
        />
        <Chips
          label="Equipment"
          scroll
          choices={[{ value: undefined, label: 'Any equipment' }, ...choicesOf(EQUIPMENT)]}
          value={equipment}
          onChange={setEquipment}
        />
      </Column>
      {!managing && shown?.length === all?.length && unfinished.length > 0 && (
        <Section title="Continue watching">
          <SideScroll>
            {unfinished.map(({ id, title, positionSec }) => (
              <Button
                key={id}
                icon={PlayIcon}
                label={`${title} · ${formatClock(positionSec)}`}
                onPress={() => router.push(`/videos/${id}`)}
              />
            ))}
          </SideScroll>
        </Section>
      )}
      <PagedList
        query={onePage(query, shown)}
        keyOf={({ id }) => id}
        row={(video) => (
          <VideoRow
            video={video}
            action={
              managing && (
                <Button kind="quiet" label="Edit" name={`Edit ${video.title}`} onPress={() => setEditing({ video })} />
              )
            }
          />
        )}
        empty={
          <EmptyState icon={SearchIcon} title="No videos match">
            <Button label="Show all" onPress={clear} />
          </EmptyState>
        }
      />
      {editing && <VideoSheet video={editing.video} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
