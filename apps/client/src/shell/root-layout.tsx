import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { useFonts } from 'expo-font';
import { type ErrorBoundaryProps, router, Slot } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { QueryProvider } from '@/core/api/query-provider';
import { watchConnectivity } from '@/platform/connectivity';
import { clubUrl, installForOffline, waitsForFonts } from '@/platform/host';
import { Button } from '@/ui/button';
import { OverlayHost } from '@/ui/overlay-host';
import { useColors } from '@/ui/theme';
import { Problem } from './problem';

watchConnectivity();
installForOffline();

export function RootLayout(): ReactElement | null {
  const colors = useColors();
  const [loaded, failed] = useFonts({ Figtree_400Regular, Figtree_600SemiBold, Figtree_700Bold });
  if (waitsForFonts && !loaded && !failed) return null;
  if (!clubUrl)
    return (
      <Problem
        title="This build has no club"
        detail="Build the app again with EXPO_PUBLIC_CLUB_URL set to the club’s address."
      />
    );
  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      <StatusBar style="auto" />
      <QueryProvider>
        <Slot />
      </QueryProvider>
      <OverlayHost />
    </View>
  );
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Problem title="This screen could not be shown" detail="Nothing that you saved is lost.">
      <Button label="Try again" onPress={retry} />
    </Problem>
  );
}

export function NotFoundScreen(): ReactElement {
  return (
    <Problem title="There is nothing at this address" detail="The link may be old or mistyped.">
      <Button label="Go to Home" onPress={() => router.replace('/')} />
    </Problem>
  );
}
