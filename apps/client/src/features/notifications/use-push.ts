import { router, usePathname } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { api, dataOf, http } from '@/core/api/client';
import { useSignedIn } from '@/core/signed-in';
import { onPushOpened, registerForPush, showLocalPush } from '@/platform/push';
import type { PushRegistration, PushServices } from '@/platform/push-types';
import { toast } from '@/ui/overlay-store';
import { useAction } from '@/ui/use-action';

const usePushState = create<PushRegistration>(() => ({ outcome: 'unsupported' }));

async function register(services: PushServices, ask: boolean): Promise<void> {
  const registration = await registerForPush(services, ask);
  if (registration.device) await http.PUT('/api/me/push-device', { body: registration.device });
  usePushState.setState(registration, true);
}

/** Whether this device may show notifications, and the way to ask, which must follow a tap. */
export function usePushPermission(): { outcome: PushRegistration['outcome']; ask(): void } {
  const services = api.useQuery('get', '/api/me/preferences').data;
  const asking = useAction(async () => services && register(services, true));
  return { outcome: usePushState((state) => state.outcome), ask: asking.run };
}

export function useUnreadCount(): number {
  return api.useQuery('get', '/api/me/notifications/unread').data?.unread ?? 0;
}

async function showQueued(since: number, openPath: string): Promise<void> {
  // A message needs no notice in the very chat where it has just appeared.
  const queued = dataOf(await http.DELETE('/api/me/push-queue')).items.filter(
    ({ type, link }) => type !== 'message' || link.split('?')[0] !== openPath,
  );
  // What arrived while the app was closed has already been shown by the remote channel, where there is one.
  const unseen = queued.filter(({ createdAt }) => !usePushState.getState().device || Date.parse(createdAt) >= since);
  const outcomes = await Promise.all(unseen.map(showLocalPush));
  const newest = unseen.at(-1);
  if (!newest || outcomes.at(-1) === 'ok') return;
  const text = unseen.length > 1 ? `${newest.body} And ${unseen.length - 1} more in your inbox.` : newest.body;
  toast({ title: newest.title, text, action: { label: 'Open', onPress: () => router.push(newest.link) } });
}

/** Registers this device at every start, shows each queued push once, and opens a tapped one. */
export function usePushDelivery(): void {
  const { clockSkewMs } = useSignedIn();
  const { webPushKey = null, expoPush } = api.useQuery('get', '/api/me/preferences').data ?? {};
  const { data, dataUpdatedAt } = api.useQuery('get', '/api/me/notifications/unread');
  const [registered, setRegistered] = useState(false);
  const inFrontSince = useRef(Date.now());
  const openPath = useRef('');
  openPath.current = usePathname();

  useEffect(() => {
    if (expoPush === undefined) return;
    // Without remote push the queue still works, and the next start tries again.
    register({ webPushKey, expoPush }, false)
      .catch(() => undefined)
      .finally(() => setRegistered(true));
  }, [webPushKey, expoPush]);
  useEffect(() => {
    if (registered && dataUpdatedAt && data?.unread)
      showQueued(inFrontSince.current + clockSkewMs, openPath.current).catch(() => undefined);
  }, [registered, data, dataUpdatedAt, clockSkewMs]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => {
      inFrontSince.current = Date.now();
    });
    return () => subscription.remove();
  }, []);
  useEffect(() => onPushOpened((link) => router.push(link)), []);
}
