import { type ReactElement, useState } from 'react';
import { Button } from '@/ui/button';
import { SearchInput } from '@/ui/input';
import { PagedGroup } from '@/ui/paged-group';
import { onePage } from '@/ui/paged-list';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { matches, useVideos } from './queries';
import { VideoRow } from './video-row';

const MOST_SHOWN = 20;

interface Props {
  title: string;
  onPick(videoId: string | null): void;
  onClose(): void;
}

export function VideoPicker({ title, onPick, onClose }: Props): ReactElement {
  const query = useVideos();
  const [search, setSearch] = useState('');
  const found = query.data?.items.filter((video) => matches(video, search));
  function pick(videoId: string | null): void {
    onPick(videoId);
    onClose();
  }
  return (
    <Sheet title={title} onClose={onClose} footer={<Button label="No video" onPress={() => pick(null)} />}>
      <SearchInput label="Search videos" value={search} onChangeText={setSearch} />
      <PagedGroup
        query={onePage(query, found?.slice(0, MOST_SHOWN))}
        row={(video) => <VideoRow key={video.id} video={video} onPress={() => pick(video.id)} />}
        empty="No videos match."
      />
      {found && found.length > MOST_SHOWN && <Text tone="muted">Search to find the others.</Text>}
    </Sheet>
  );
}
