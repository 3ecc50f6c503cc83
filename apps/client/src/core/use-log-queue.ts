import { LOG_KINDS } from '@club/domain/tracking/kinds';
import { useEffect } from 'react';
import { refetchPaths } from '@/core/api/query-client';
import { onOtherTabWrite } from '@/platform/tabs';
import { accountKey } from './account-storage';
import { loadQueue, type QueuedLog, sendQueue, useLogQueue } from './log-queue';
import { useOnline } from './online';
import { useSignedIn } from './signed-in';

const RETRY_MS = 15_000;
const NONE: QueuedLog[] = [];

export function useQueuedLogs(): QueuedLog[] {
  const { me } = useSignedIn();
  return useLogQueue(({ accountId, entries }) => (accountId === me.id ? entries : NONE));
}

/** Sends the signed-in account's queue at the start, on reconnecting, and now and then while anything waits. */
export function useLogQueueSync(): void {
  const accountId = useSignedIn().me.id;
  const online = useOnline();
  const waiting = useQueuedLogs().some(({ refusal }) => !refusal);
  useEffect(() => {
    void loadQueue(accountId);
    return onOtherTabWrite((key) => {
      if (!key.startsWith(accountKey(accountId, 'log-queue'))) return;
      void loadQueue(accountId);
      refetchPaths(LOG_KINDS.map((kind) => `/api/me/${kind}-logs`));
    });
  }, [accountId]);
  useEffect(() => {
    if (!online || !waiting) return;
    void sendQueue(accountId);
    const timer = setInterval(() => sendQueue(accountId), RETRY_MS);
    return () => clearInterval(timer);
  }, [accountId, online, waiting]);
}
