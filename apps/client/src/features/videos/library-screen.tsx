import { EQUIPMENT, type Equipment, VIDEO_CATEGORIES } from '@club/domain/videos/exercises';
import { router, usePathname } from 'expo-router';
import PlusIcon from 'lucide-react-native/icons/plus';
import SearchIcon from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { useUrlState } from '@/core/url-state';
import { Button } from '@/ui/button';
import { Chips, type Choice, choicesOf } from '@/ui/choices';
import { SearchInput } from '@/ui/input';
import { Column } from '@/ui/layout';
import { onePage, PagedList } from '@/ui/paged-list';
import { Screen } from '@/ui/screen';
import { EmptyState, QueryView } from '@/ui/states';
import { matches, useVideos, type Video } from './queries';
import { VideoGrid } from './video-grid';
import { VideoRow } from './video-row';
import { VideoSheet } from './video-sheet';

const GEAR: Choice<Equipment | undefined>[] = [
  { value: undefined, label: 'Any equipment' },
  { value: 'none', label: 'No equipment' },
  ...choicesOf(EQUIPMENT.filter((item) => item !== 'none')),
];

const needs = ({ equipment }: Video, item: Equipment): boolean =>
  equipment.length === 0 ? item === 'none' : equipment.includes(item);

export function LibraryScreen(): ReactElement {
  const query = useVideos();
  const managing = usePathname().startsWith('/manage');
  const [text, setText] = useState('');
  const [category, setCategory] = useUrlState('category');
  const [equipment, setEquipment] = useUrlState<Equipment>('equipment');
  const [editing, setEditing] = useState<{ video?: Video }>();
  const all = query.data?.items;
  const shown = all?.filter(
    (video) =>
      video.category === (category ?? video.category) &&
      (!equipment || needs(video, equipment)) &&
      matches(video, text),
  );
  function clear(): void {
    setText('');
    router.setParams({ category: undefined, equipment: undefined });
  }
  const empty = (
    <EmptyState icon={SearchIcon} title="No videos match">
      <Button label="Show all" onPress={clear} />
    </EmptyState>
  );
  const editable = (video: Video): ReactElement => (
    <VideoRow
      video={video}
      action={<Button kind="quiet" label="Edit" name={`Edit ${video.title}`} onPress={() => setEditing({ video })} />}
    />
  );
  return (
    <Screen
      title={managing ? 'Video library' : 'Videos'}
      wide={!managing}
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
        <Chips label="Equipment" scroll choices={GEAR} value={equipment} onChange={setEquipment} />
      </Column>
      {managing ? (
        <PagedList query={onePage(query, shown)} keyOf={({ id }) => id} row={editable} empty={empty} />
      ) : (
        <QueryView query={query}>
          {() =>
            shown?.length ? (
              <VideoGrid key={`${category} ${equipment} ${text}`} videos={shown} whole={shown.length === all?.length} />
            ) : (
              empty
            )
          }
        </QueryView>
      )}
      {editing && <VideoSheet video={editing.video} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
