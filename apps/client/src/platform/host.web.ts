export const clubUrl: string = window.location.origin;

export const holdsToken: boolean = false;

export const waitsForFonts: boolean = false;

export function openSocket(url: string, _headers: Record<string, string>): WebSocket {
  return new WebSocket(url);
}

export function setTitle(title: string): void {
  document.title = title;
}

/** Browsers allow a service worker only on HTTPS and localhost. Elsewhere the app works, but not offline. */
export function installForOffline(): void {
  if (!__DEV__) navigator.serviceWorker?.register('/service-worker.js').catch(() => undefined);
}

/** A browser's font size setting does nothing to sizes in pixels, so the app applies it. */
export const ownTextScale = Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
