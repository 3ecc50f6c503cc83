import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import NativeVideo, { type VideoRef } from 'react-native-video';
import { dataOf, http } from '@/core/api/client';
import { refetchPaths } from '@/core/api/query-client';
import { withId } from '@/core/url-state';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/states';
import { fixed, radius } from '@/ui/theme';
import { useAction } from '@/ui/use-action';
import { addressOf, type Video } from './queries';

const SAVE_EVERY_SECONDS = 5;

/** Starts where the member stopped, on whichever device. Watching to the end starts it over next time. */
export function Player({ video }: { video: Video }): ReactElement {
  const player = useRef<VideoRef>(null);
  const position = useRef({ now: video.positionSec, saved: video.positionSec });
  const saving = useRef<Promise<unknown>>(Promise.resolve());
  // The file's own, once it has loaded. A link's stated length is only what a manager typed.
  const [duration, setDuration] = useState<number>();
  const [source, setSource] = useState({ uri: addressOf(video.url) });
  const [state, setState] = useState<'new' | 'ready' | 'failed'>('new');
  // Browsers start a video by themselves only if it has no sound.
  const silent = video.source === 'clip';
  const save = useCallback(() => {
    async function send(): Promise<void> {
      const seconds = position.current.now;
      if (seconds === position.current.saved) return;
      position.current.saved = seconds;
      await http.PUT('/api/videos/{id}/position', { ...withId(video.id), body: { seconds } });
    }
    // In turn, so that an older position never lands last. One that is lost is not worth an error.
    saving.current = saving.current.then(send).catch(() => undefined);
  }, [video.id]);
  // In a lazily loaded route the player misses onLoad if it is part of the first render.
  useEffect(() => {
    setState('ready');
    return () => {
      save();
      void saving.current.then(() => refetchPaths(['/api/videos']));
    };
  }, [save]);
  // An upload's address expires, so another try asks for a new one.
  const retry = useAction(async () => {
    setSource({ uri: addressOf(dataOf(await http.GET('/api/videos/{id}', withId(video.id))).url) });
    setDuration(undefined);
    setState('ready');
  });
  function moveTo(time: number, saveAfter: number): void {
    if (duration === undefined) return;
    position.current.now = time > duration - 1 ? 0 : Math.floor(time);
    if (Math.abs(position.current.now - position.current.saved) >= saveAfter) save();
  }
  if (state === 'failed')
    return (
      <EmptyState
        icon={CircleAlertIcon}
        title="This video could not be played"
        detail="Check your connection. If it goes on, its link may be dead: tell the front desk."
      >
        <Button label="Try again" busy={retry.busy} onPress={retry.run} />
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
          paused={!silent || duration === undefined}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
          onLoad={(loaded) => {
            if (duration === undefined) player.current?.seek(position.current.now);
            setDuration(loaded.duration);
          }}
          onProgress={({ currentTime }) => moveTo(currentTime, SAVE_EVERY_SECONDS)}
          onSeek={({ seekTime }) => moveTo(seekTime, 1)}
          onPlaybackStateChanged={({ isPlaying }) => isPlaying || save()}
          onError={() => setState('failed')}
        />
      )}
    </View>
  );
}
