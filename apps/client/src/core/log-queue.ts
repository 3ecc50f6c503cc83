import type { LogKind } from '@club/domain/tracking/kinds';
import type { LogInputs, WeightInput } from '@club/domain/tracking/schemas';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { ApiError } from '@/core/api/api-error';
import { http } from '@/core/api/client';
import { queryClient } from '@/core/api/query-client';
import { inOneTab } from '@/platform/tabs';
import { accountKey, keysUnder } from './account-storage';
import { useSession } from './session';

/** A log, or with a null body its deletion, that the club has not accepted yet. */
export interface QueuedLog {
  kind: LogKind;
  id: string;
  body: LogInputs[LogKind] | null;
  queuedAt: number;
  /** Why the club refused it. It then waits to be edited or discarded. */
  refusal?: string;
}

// Each log has a key of its own, so two tabs never overwrite each other's, and an edit replaces what it edits.
const keyOf = (accountId: string, logId: string): string => accountKey(accountId, `log-queue-1 ${logId}`);

export const useLogQueue = create<{ accountId: string; entries: QueuedLog[] }>(() => ({ accountId: '', entries: [] }));

export async function loadQueue(accountId: string): Promise<QueuedLog[]> {
  const stored = await AsyncStorage.multiGet(await keysUnder(keyOf(accountId, '')));
  const entries = stored
    .flatMap(([, json]): QueuedLog[] => (json ? [JSON.parse(json)] : []))
    .sort((a, b) => a.queuedAt - b.queuedAt);
  useLogQueue.setState({ accountId, entries });
  return entries;
}

export async function unqueueLog(accountId: string, logId: string): Promise<void> {
  await AsyncStorage.removeItem(keyOf(accountId, logId));
  await loadQueue(accountId);
}

/** Resolves once the entry is stored on this device. It is sent afterwards. */
export async function queueLog(accountId: string, entry: Omit<QueuedLog, 'queuedAt'>): Promise<void> {
  await AsyncStorage.setItem(keyOf(accountId, entry.id), JSON.stringify({ ...entry, queuedAt: Date.now() }));
  await loadQueue(accountId);
  void sendQueue(accountId);
}

const REFUSALS = [400, 403, 404, 409, 413];
const SERVER_FAULT = 500;

/** Resolves to an error that concerns this entry alone, and rejects with one that the next entry would meet too. */
async function deliver(owner: string, { kind, id, body }: QueuedLog): Promise<ApiError | undefined> {
  const params = { path: { id }, query: { owner } };
  const path = `/api/me/${kind}-logs/{id}` as '/api/me/weight-logs/{id}';
  try {
    await (body ? http.PUT(path, { params, body: body as WeightInput }) : http.DELETE(path, { params }));
    return undefined;
  } catch (error) {
    if (
      error instanceof ApiError &&
      error.code !== 'other_account' &&
      [...REFUSALS, SERVER_FAULT].includes(error.status)
    )
      return error;
    throw error;
  }
}

// An entry leaves the queue only after this, so that lists and charts are never without it.
async function refetchAfter(kind: LogKind): Promise<void> {
  await Promise.all([
    ...[`${kind}-logs`, ...(kind === 'workout' ? ['progress/records'] : [])].map((path) =>
      queryClient.invalidateQueries({ queryKey: ['get', `/api/me/${path}`, {}], exact: true, refetchType: 'all' }),
    ),
    ...['days', 'goals'].map((path) =>
      queryClient.invalidateQueries({ queryKey: ['get', `/api/me/progress/${path}`] }),
    ),
  ]);
}

async function sendAll(accountId: string, sessionId: string | undefined): Promise<void> {
  for (const entry of (await loadQueue(accountId)).filter(({ refusal }) => !refusal)) {
    // Someone else may have signed in since this began.
    if (useSession.getState().session?.id !== sessionId) return;
    const error = await deliver(accountId, entry);
    if (error?.status === SERVER_FAULT) continue;
    const refusal = error?.message;
    if (!refusal) await refetchAfter(entry.kind);
    const key = keyOf(accountId, entry.id);
    // If it was edited while it was on its way, the edit is still to be sent.
    if ((await AsyncStorage.getItem(key)) !== JSON.stringify(entry)) continue;
    await (refusal ? AsyncStorage.setItem(key, JSON.stringify({ ...entry, refusal })) : AsyncStorage.removeItem(key));
    await loadQueue(accountId);
  }
}

let sending = Promise.resolve();

/** One pass at a time, across tabs too. It stops at the first entry that gets no answer. */
export function sendQueue(accountId: string): Promise<void> {
  const sessionId = useSession.getState().session?.id;
  sending = sending.then(() => inOneTab('log-queue', () => sendAll(accountId, sessionId))).catch(() => undefined);
  return sending;
}
