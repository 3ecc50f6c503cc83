import { capitalise } from '@club/domain/format/names';
import { formatClock } from '@club/domain/format/time';
import { MINUTE_MS } from '@club/domain/time/plain-date';
import PlayIcon from 'lucide-react-native/icons/play';
import type { ReactElement, ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { api, type Schemas } from '@/core/api/client';
import { clubUrl } from '@/platform/host';
import { ListRow } from '@/ui/list-row';
import type { QueryState } from '@/ui/states';
import { radius, useColors } from '@/ui/theme';

export type Video = Schemas['Video'];

export function useVideos(): QueryState<{ items: Video[] }> {
  return api.useQuery('get', '/api/videos', {}, { staleTime: MINUTE_MS });
}

export const addressOf = (url: string): string => (url.startsWith('/') ? clubUrl + url : url);

export function describeVideo({ category, equipment, durationSec }: Video): string {
  return [
    capitalise(category),
    equipment.filter((item) => item !== 'none').join(', ') || 'no equipment',
    formatClock(durationSec),
  ].join(' · ');
}

function Thumbnail({ url }: { url: string | null }): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.thumbnail, { backgroundColor: colors.brandSoft }]}>
      {url ? (
        <Image source={{ uri: addressOf(url) }} alt="" style={styles.thumbnail} />
      ) : (
        <PlayIcon size={24} color={colors.brand} />
      )}
    </View>
  );
}

export function VideoRow({
  video,
  detail = describeVideo(video),
  action,
}: {
  video: Video;
  detail?: string;
  action?: ReactNode;
}): ReactElement {
  return (
    <ListRow
      title={video.title}
      detail={detail}
      leading={<Thumbnail url={video.thumbUrl} />}
      href={`/videos/${video.id}`}
      action={action}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 76, height: 66, borderRadius: radius.control, alignItems: 'center', justifyContent: 'center' },
});
