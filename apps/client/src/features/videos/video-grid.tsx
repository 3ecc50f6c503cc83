import { countOf } from '@club/domain/format/names';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { SideScroll } from '@/ui/choices';
import { Column, Section } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useTextScale } from '@/ui/text-size';
import type { Video } from './queries';
import { VideoCard } from './video-row';

const NARROWEST_CARD = 168;
const MOST_TO_CONTINUE = 10;

function ContinueWatching({ videos }: { videos: Video[] }): ReactElement | null {
  const scale = useTextScale();
  const unfinished = videos
    .filter(({ positionSec }) => positionSec > 0)
    .sort((a, b) => Date.parse(b.watchedAt ?? '') - Date.parse(a.watchedAt ?? ''))
    .slice(0, MOST_TO_CONTINUE);
  if (unfinished.length === 0) return null;
  return (
    <Section title="Continue watching">
      <SideScroll>
        {unfinished.map((video) => (
          <View key={video.id} style={{ width: 132 * scale }}>
            <VideoCard video={video} resuming />
          </View>
        ))}
      </SideScroll>
    </Section>
  );
}

/** As many columns as fit. The whole library has Continue watching above it. */
export function VideoGrid({ videos, whole }: { videos: Video[]; whole: boolean }): ReactElement {
  const [width, setWidth] = useState(0);
  const columns = Math.max(1, Math.floor(width / (NARROWEST_CARD * useTextScale())));
  const header = (
    <Column gap={16} style={{ padding: 4 }}>
      {whole && <ContinueWatching videos={videos} />}
      <Text kind="strong" level={2}>
        {countOf(videos.length, 'video')}
      </Text>
    </Column>
  );
  return (
    // A screen that another covers has no width, and must keep its place in the list.
    <Column
      grow
      style={{ marginHorizontal: -4 }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      {width > 0 && (
        <FlashList
          data={videos}
          numColumns={columns}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <View style={{ flex: 1, padding: 4 }}>
              <VideoCard video={item} />
            </View>
          )}
          ListHeaderComponent={header}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom: 24 }}
        />
      )}
    </Column>
  );
}
