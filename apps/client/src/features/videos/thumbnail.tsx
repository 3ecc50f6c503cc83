import DumbbellIcon from 'lucide-react-native/icons/dumbbell';
import PlayIcon from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { type DimensionValue, Image, StyleSheet, View } from 'react-native';
import { radius, useColors } from '@/ui/theme';
import { addressOf, type Video } from './queries';

/** Without a video it marks an exercise that has none. */
export function Thumbnail({ video, width }: { video: Video | undefined; width: DimensionValue }): ReactElement {
  const colors = useColors();
  const Icon = video ? PlayIcon : DumbbellIcon;
  return (
    <View aria-hidden style={[styles.frame, { width, backgroundColor: colors.brandSoft }]}>
      <Icon size={24} color={colors.brand} />
      {video?.thumbUrl ? (
        <Image source={{ uri: addressOf(video.thumbUrl) }} alt="" style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 8 / 7,
    borderRadius: radius.control,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
