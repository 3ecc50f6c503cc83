/** The club's address, built into the app. */
export const clubUrl: string = (process.env.EXPO_PUBLIC_CLUB_URL ?? '').replace(/\/$/, '');

/** A phone keeps the session's token and sends it; a browser has an HttpOnly cookie instead. */
export const holdsToken: boolean = true;

/** A browser redraws text when its font comes, so there the app's requests need not wait behind it. */
export const waitsForFonts: boolean = true;

type HeaderedSocket = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket;

export function openSocket(url: string, headers: Record<string, string>): WebSocket {
  return new (WebSocket as unknown as HeaderedSocket)(url, undefined, { headers });
}

export function setTitle(_title: string): void {
  // A phone has no window title.
}

export function installForOffline(): void {
  // A phone app is installed already.
}

/** The share of the reader's text size that the app must apply itself. A phone applies all of its own. */
export const ownTextScale = 1;
