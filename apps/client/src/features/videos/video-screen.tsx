import { CUES } from '@club/domain/videos/cues';
import { useIsFocused } from 'expo-router';
import CheckIcon from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { api } from '@/core/api/client';
import { useRouteId, withId } from '@/core/url-state';
import { Card, Column, Group, Section, Split } from '@/ui/layout';
import { Fact } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { QueryView } from '@/ui/states';
import { Text } from '@/ui/text';
import { Player } from './player';
import { matches, useVideos, type Video } from './queries';
import { describeVideo, VideoRow } from './video-row';

const MOST_RELATED = 4;

/** Of the same category, with those first that share a word of its title or its equipment. */
function relatedTo(video: Video, library: Video[]): Video[] {
  const likeness = (other: Video): number =>
    2 * video.title.split(' ').filter((word) => matches(other, word)).length +
    other.equipment.filter((item) => video.equipment.includes(item)).length;
  return library
    .filter(({ id, category }) => id !== video.id && category === video.category)
    .sort((a, b) => likeness(b) - likeness(a))
    .slice(0, MOST_RELATED);
}

export function VideoScreen(): ReactElement {
  // Never from the cache, since the position may have moved on another device.
  const query = api.useQuery('get', '/api/videos/{id}', withId(useRouteId()), { gcTime: 0 });
  const library = useVideos().data?.items ?? [];
  const related = query.data ? relatedTo(query.data, library) : [];
  const cues = CUES[query.data?.exercise ?? ''];
  const focused = useIsFocused();
  return (
    <Screen title={query.data?.title ?? 'Video'} back="/videos" wide>
      <Split>
        <Column gap={24}>
          <QueryView query={query}>
            {(video) => (
              <Column gap={8}>
                {focused && <Player video={video} />}
                <Text kind="detail" tone="muted">
                  {describeVideo(video)}
                  {video.source === 'clip' && ' · Animated demonstration'}
                </Text>
              </Column>
            )}
          </QueryView>
          {cues && (
            <Section title="Coaching cues">
              <Card>
                {cues.map((cue) => (
                  <Fact key={cue} icon={CheckIcon} text={cue} />
                ))}
              </Card>
            </Section>
          )}
        </Column>
        {related.length > 0 && (
          <Section title="More like this">
            <Group>
              {related.map((other) => (
                <VideoRow key={other.id} video={other} />
              ))}
            </Group>
          </Section>
        )}
      </Split>
    </Screen>
  );
}
