import type { Outcome } from './outcome';
import type { LocalPush, PushRegistration, PushServices } from './push-types';

export async function registerForPush({ webPushKey }: PushServices, ask: boolean): Promise<PushRegistration> {
  if (!webPushKey || !('PushManager' in window)) return { outcome: 'unsupported' };
  const permission = ask ? await Notification.requestPermission() : Notification.permission;
  if (permission !== 'granted') return { outcome: permission === 'default' ? 'unasked' : 'denied' };
  const { pushManager } = await navigator.serviceWorker.ready;
  const { endpoint = '', keys } = (
    await pushManager.subscribe({ userVisibleOnly: true, applicationServerKey: webPushKey })
  ).toJSON();
  return {
    outcome: 'ok',
    device: { kind: 'web', address: endpoint, keys: { p256dh: keys?.p256dh ?? '', auth: keys?.auth ?? '' } },
  };
}

/** An open page shows a banner of its own. */
export async function showLocalPush(_push: LocalPush): Promise<Outcome> {
  return 'unsupported';
}

/** The service worker opens a tapped notification's link. */
export function onPushOpened(_open: (link: string) => void): () => void {
  return () => undefined;
}
