import { onlineManager } from '@tanstack/react-query';
import createFetchClient from 'openapi-fetch';
import createQueryHooks from 'openapi-react-query';
import { authHeaders, setSession, useSession } from '@/core/session';
import { clubUrl, holdsToken } from '@/platform/host';
import { ApiError } from './api-error';
import type { components, paths } from './schema.generated';

export type Schemas = components['schemas'];

const TIMEOUT_MS = 10_000;
const UPLOAD_TIMEOUT_MS = 120_000;

async function send(request: Request, timeoutMs = TIMEOUT_MS): Promise<Response> {
  if (!onlineManager.isOnline()) throw new ApiError('offline', "You're offline");
  const headers = authHeaders();
  for (const [name, value] of Object.entries(headers)) request.headers.set(name, value);
  const sentAs = useSession.getState().session;
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), timeoutMs);
  const response = await fetch(request, { signal: abort.signal, credentials: holdsToken ? 'omit' : 'same-origin' })
    .catch(() =>
      Promise.reject(
        new ApiError('no_reply', 'The club’s server did not answer. Check your connection and try again.'),
      ),
    )
    .finally(() => clearTimeout(timer));
  if (response.ok) return response;

  // A proxy's error page is not the club's answer.
  const refusal: Partial<Schemas['Error']> = await response.json().catch(() => ({}));
  if (!refusal.error) throw new ApiError('no_reply', 'The club’s server is not available. Try again in a moment.');
  if (refusal.error === 'signed_out' && sentAs && sentAs === useSession.getState().session) await setSession(null);
  throw new ApiError(refusal.error, refusal.message ?? '', response.status, refusal.fields);
}

/** For writes. A refusal is thrown as an ApiError. */
export const http = createFetchClient<paths>({ baseUrl: clubUrl, fetch: send });

/** For reads: `api.useQuery('get', '/api/classes')`. */
export const api = createQueryHooks(http);

export function dataOf<Data>({ data }: { data?: Data }): Data {
  return data as Data;
}

export async function upload<Reply>(method: 'POST' | 'PUT', path: string, body: ArrayBuffer): Promise<Reply> {
  const request = new Request(clubUrl + path, {
    method,
    body,
    headers: { 'content-type': 'application/octet-stream' },
  });
  return (await send(request, UPLOAD_TIMEOUT_MS)).json();
}

/** Options for `api.useInfiniteQuery` on any list of the API. */
export const PAGED = {
  pageParamName: 'cursor',
  initialPageParam: '',
  getNextPageParam: ({ next }: { next: string | null }) => next,
};

/** Options for a query whose reply is stored on the device, to be shown offline. */
export const KEPT_OFFLINE = { meta: { keep: true } };
