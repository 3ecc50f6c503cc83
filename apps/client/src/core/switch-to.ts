import { router } from 'expo-router';

/** Leaves whatever was opened on top, so that screens do not pile up behind the tabs. */
export function switchTo(href: string): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace(href);
}
