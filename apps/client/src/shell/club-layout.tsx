import { APP_GENERATION } from '@club/domain/club/app-generation';
import { MINUTE_MS } from '@club/domain/time/plain-date';
import { Redirect, Stack, usePathname } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { api, KEPT_OFFLINE } from '@/core/api/client';
import { useLiveUpdates } from '@/core/live-updates';
import { useOnline } from '@/core/online';
import { useSession } from '@/core/session';
import { SignedInContext, useMay, useSignedIn } from '@/core/signed-in';
import { useLogQueueSync } from '@/core/use-log-queue';
import { SecondFactorStrip } from '@/features/accounts/second-factor-strip';
import { useCalendarSync } from '@/features/bookings/calendar';
import { ActingForStrip } from '@/features/households/switcher';
import { usePushDelivery } from '@/features/notifications/use-push';
import { useTrackingInBackground } from '@/features/tracking/use-background';
import { Column } from '@/ui/layout';
import { NoticeStrip } from '@/ui/notice-strip';
import { QueryView } from '@/ui/states';
import { useColors, useIsDesktop } from '@/ui/theme';
import { mayOpen } from './destinations';
import { usePrefetchedScreens } from './later';
import { Problem } from './problem';
import { Sidebar } from './sidebar';
import { TabBar } from './tab-bar';

const ROOT_SCREENS = ['index', 'book', 'progress/index', 'trainer', 'clients/index', 'manage/index', 'account/index'];

function Frame(): ReactElement {
  const colors = useColors();
  const desktop = useIsDesktop();
  const online = useOnline();
  const allowed = mayOpen(usePathname(), useSignedIn().me);
  const { top } = useSafeAreaInsets();
  useLiveUpdates();
  usePushDelivery();
  useCalendarSync();
  useLogQueueSync();
  usePrefetchedScreens();
  useTrackingInBackground();
  if (!allowed) return <Redirect href="/" />;
  return (
    <View
      style={{
        flex: 1,
        flexDirection: desktop ? 'row' : 'column',
        backgroundColor: colors.background,
        paddingTop: top,
      }}
    >
      {desktop && <Sidebar />}
      <Column grow role="main">
        {!online && <NoticeStrip tone="warning" text="You're offline. Your card still works." />}
        <SecondFactorStrip />
        <ActingForStrip />
        <Stack
          screenOptions={({ route }) => ({
            headerShown: false,
            contentStyle: { backgroundColor: colors.background },
            animation: ROOT_SCREENS.includes(route.name) ? 'none' : 'default',
          })}
        />
      </Column>
      {!desktop && <TabBar />}
    </View>
  );
}

function SignedInFrame(): ReactElement {
  const me = api.useQuery('get', '/api/me', {}, KEPT_OFFLINE);
  const club = api.useQuery('get', '/api/club', {}, { ...KEPT_OFFLINE, refetchInterval: 15 * MINUTE_MS });
  const signedIn = useMemo(
    () =>
      me.data &&
      club.data && { me: me.data, club: club.data, clockSkewMs: Date.parse(club.data.now) - club.dataUpdatedAt },
    [me.data, club.data, club.dataUpdatedAt],
  );
  if (club.data && club.data.oldestApp > APP_GENERATION)
    return (
      <Problem
        title="This app is too old for the club’s server"
        detail="Update it from your app store, or in a browser close it and open it again. Nothing that you saved is lost."
      />
    );
  if (signedIn)
    return (
      <SignedInContext value={signedIn}>
        <Frame />
      </SignedInContext>
    );
  return (
    <View role="main" style={{ flex: 1, justifyContent: 'center', padding: 24 }}>
      <QueryView<unknown> query={me.data ? club : me}>{() => null}</QueryView>
    </View>
  );
}

/** Everything behind the sign-in. A link that was followed while signed out is opened afterwards. */
export function ClubLayout(): ReactElement {
  const signedIn = useSession((state) => state.session !== null);
  const path = usePathname();
  const [next] = useState(path);
  const worthReturningTo = next !== '/' && next !== '/account' && next !== '/sign-in';
  return signedIn ? (
    <SignedInFrame />
  ) : (
    <Redirect href={{ pathname: '/sign-in', params: worthReturningTo ? { next } : {} }} />
  );
}

/** Where a sign-in leads: staff at a desk to the front desk, and everyone else Home. */
export function StartScreen(): ReactElement {
  const [staff, desktop] = [useMay('staff'), useIsDesktop()];
  return <Redirect href={staff && desktop ? '/desk' : '/'} />;
}
