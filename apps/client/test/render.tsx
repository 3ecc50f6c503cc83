import { DEFAULT_SETTINGS } from '@club/domain/club/settings';
import { notifyManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { act, configure, render } from '@testing-library/react-native';
import { queryClient } from '@/core/api/query-client';
import { SignedInContext } from '@/core/signed-in';
import { OverlayHost } from '@/ui/overlay-host';
import { useOverlays } from '@/ui/overlay-store';

export const ME = {
  id: 'me',
  firstName: 'Ana',
  lastName: 'Reed',
  memberNumber: '00001207',
  role: 'member',
  staffLevel: null,
  status: 'active',
};
const CLUB = { name: 'Test Club', now: '2027-03-08T08:00:00-06:00', settings: DEFAULT_SETTINGS };

configure({ asyncUtilTimeout: 20_000 });
notifyManager.setNotifyFunction((notify) => void act(notify));

const defaults = queryClient.getDefaultOptions();
// Without timers that outlive a test.
queryClient.setDefaultOptions({
  queries: { ...defaults.queries, gcTime: Infinity, retry: false },
  mutations: { ...defaults.mutations, gcTime: Infinity },
});

beforeEach(() => {
  jest.clearAllMocks();
  queryClient.clear();
  onlineManager.setOnline(true);
  useOverlays.setState({ toast: undefined, question: undefined });
});

/** Draws a screen for someone signed in. `replies` answers `METHOD /path`, and the requests made are returned. */
export function renderScreen(screen, replies = {}, me = ME) {
  const requests = [];
  globalThis.fetch = async (request) => {
    const route = `${request.method} ${new URL(request.url).pathname}`;
    requests.push({
      route,
      url: request.url,
      authorization: request.headers.get('authorization'),
      body: await request.text(),
    });
    return route in replies
      ? Response.json(replies[route])
      : Response.json({ error: 'not_found', message: route }, { status: 404 });
  };
  const view = render(
    <QueryClientProvider client={queryClient}>
      <SignedInContext value={{ me, club: CLUB, clockSkewMs: Date.parse(CLUB.now) - Date.now() }}>
        {screen}
      </SignedInContext>
      <OverlayHost />
    </QueryClientProvider>,
  );
  return { requests, unmount: view.unmount };
}
