import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import NativeVideo, { type VideoRef } from 'react-native-video';
import { http } from '@/core/api/client';
import { refetchPaths } from '@/core/api/query-client';
import { withId } from '@/core/url-state';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/states';
import { fixed, radius } from '@/ui/theme';
import { addressOf, type Video } from './video-row';

const SAVE_EVERY_SECONDS = 5;

/** Starts where the member stopped, on whichever device. Watching to the end starts it over next time. */
export function Player({ video }: { video: Video }): ReactElement {
  const player = useRef<VideoRef>(null);
  const position = useRef({ now: video.positionSec, saved: video.positionSec });
  const [loaded, setLoaded] = useState(false);
  // Browsers start a video by themselves only if it has no sound.
  const silent = video.source === 'clip';
  const [source] = useState({ uri: addressOf(video.url) });
  const [state, setState] = useState<'new' | 'ready' | 'failed'>('new');
  const save = useCallback(() => {
    const seconds = position.current.now;
    if (seconds === position.current.saved) return;
    position.current.saved = seconds;
    // A position that is not saved costs a few seconds of watching, which is not worth an error.
    http.PUT('/api/videos/{id}/position', { ...withId(video.id), body: { seconds } }).then(
      () => refetchPaths(['/api/videos']),
      () => undefined,
    );
  }, [video.id]);
  // In a lazily loaded route the player misses onLoad if it is part of the first render.
  useEffect(() => {
    setState('ready');
    return save;
  }, [save]);
  function moveTo(time: number): void {
    if (!loaded) return;
    position.current.now = time > video.durationSec - 1 ? 0 : Math.floor(time);
    if (Math.abs(position.current.now - position.current.saved) >= SAVE_EVERY_SECONDS) save();
  }
  if (state === 'failed')
    return (
      <EmptyState
        icon={CircleAlertIcon}
        title="This video could not be played"
        detail="Check your connection. If it goes on, its link may be dead: tell the front desk."
      >
        <Button label="Try again" onPress={() => setState('ready')} />
      </EmptyState>
    );
  return (
    <View style={{ aspectRatio: 16 / 9, borderRadius: radius.card, overflow: 'hidden', backgroundColor: fixed.ink }}>
      {state === 'ready' && (
        <NativeVideo
          ref={player}
          source={source}
          controls
          muted={silent}
          paused={!(silent && loaded)}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
          onLoad={() => {
            player.current?.seek(position.current.now);
            setLoaded(true);
          }}
          onProgress={({ currentTime }) => moveTo(currentTime)}
          onPlaybackStateChanged={({ isPlaying }) => isPlaying || save()}
          onError={() => setState('failed')}
        />
      )}
    </View>
  );
}
