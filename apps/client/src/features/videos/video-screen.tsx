import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { api } from '@/core/api/client';
import { useRouteId, withId } from '@/core/url-state';
import { Column, Group, Section } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { QueryView } from '@/ui/states';
import { Text } from '@/ui/text';
import { Player } from './player';
import { describeVideo, useVideos, VideoRow } from './video-row';

export function VideoScreen(): ReactElement {
  // Never from the cache, since the position may have moved on another device.
  const query = api.useQuery('get', '/api/videos/{id}', withId(useRouteId()), { gcTime: 0 });
  const video = query.data;
  const related =
    useVideos()
      .data?.items.filter(({ id, category }) => id !== video?.id && category === video?.category)
      .sort((a, b) => Number(b.equipment[0] === video?.equipment[0]) - Number(a.equipment[0] === video?.equipment[0]))
      .slice(0, 4) ?? [];
  const focused = useIsFocused();
  return (
    <Screen title={video?.title ?? 'Video'} back="/videos">
      <QueryView query={query}>
        {(shown) => (
          <Column gap={8}>
            {focused && <Player video={shown} />}
            <Text tone="muted">
              {describeVideo(shown)}
              {shown.source === 'clip' && ' · Animated demonstration'}
            </Text>
          </Column>
        )}
      </QueryView>
      {related.length > 0 && (
        <Section title="More like this">
          <Group>
            {related.map((other) => (
              <VideoRow key={other.id} video={other} />
            ))}
          </Group>
        </Section>
      )}
    </Screen>
  );
}
