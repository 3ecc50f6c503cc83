import { capitalise } from '@club/domain/format/names';
import { formatClock } from '@club/domain/format/time';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Press } from '@/ui/press';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { radius, useColors } from '@/ui/theme';
import type { Video } from './queries';
import { Thumbnail } from './thumbnail';

const gearOf = ({ equipment }: Video): string =>
  capitalise(equipment.filter((item) => item !== 'none').join(', ') || 'no equipment');

export function describeVideo(video: Video): string {
  return [capitalise(video.category), gearOf(video), formatClock(video.durationSec)].join(' · ');
}

/** It opens the video, unless `onPress` says otherwise. */
export function VideoRow({
  video,
  action,
  onPress,
}: {
  video: Video;
  action?: ReactNode;
  onPress?(): void;
}): ReactElement {
  return (
    <ListRow
      title={video.title}
      detail={describeVideo(video)}
      leading={<Thumbnail video={video} width={72} />}
      href={onPress ? undefined : `/videos/${video.id}`}
      onPress={onPress}
      action={action}
    />
  );
}

export function VideoCard({ video, resuming }: { video: Video; resuming?: boolean }): ReactElement {
  const { id, title, positionSec, durationSec } = video;
  return (
    <Press
      role="link"
      onPress={() => router.push(`/videos/${id}`)}
      style={{
        flexGrow: 1,
        gap: 8,
        padding: 8,
        borderRadius: radius.card,
        outlineOffset: -2,
        backgroundColor: useColors().surface,
      }}
    >
      <Thumbnail video={video} width="100%" />
      {resuming && (
        <View aria-hidden>
          <ProgressBar label="Watched" fraction={Math.min(1, positionSec / durationSec)} />
        </View>
      )}
      <Column style={{ paddingHorizontal: 4, paddingBottom: 4 }}>
        <Text kind="label">{title}</Text>
        <Text kind="caption" tone="muted">
          {resuming ? `${formatClock(positionSec)} of ` : `${gearOf(video)} · `}
          {formatClock(durationSec)}
        </Text>
      </Column>
    </Press>
  );
}
