import { reloadAppAsync } from 'expo';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { Button } from '@/ui/button';
import { Skeleton } from '@/ui/states';
import { Problem } from './problem';

type Screens = typeof import('./screens');

// Long enough for Home to have been drawn, and shorter than most people take to choose.
const PREFETCH_AFTER_MS = 1500;

const useScreens = create<{ screens?: Screens; failed?: boolean }>(() => ({}));

function loadScreens(): void {
  import('./screens').then(
    (screens) => useScreens.setState({ screens }),
    () => useScreens.setState({ failed: true }),
  );
}

export function usePrefetchedScreens(): void {
  useEffect(() => {
    const timer = setTimeout(loadScreens, PREFETCH_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
}

/** A route whose code is not part of the first load. Once that code has come, it is drawn with no pause. */
export function Later({ screen }: { screen: keyof Screens }): ReactElement {
  const { screens, failed } = useScreens();
  useEffect(loadScreens, []);
  const Loaded = screens?.[screen];
  if (Loaded) return <Loaded />;
  if (!failed)
    return (
      <View style={{ padding: 16 }}>
        <Skeleton />
      </View>
    );
  return (
    <Problem title="This screen could not be loaded" detail="Check your connection.">
      <Button label="Try again" onPress={() => reloadAppAsync()} />
    </Problem>
  );
}
