import { useEffect } from 'react';
import { refetchPaths } from '@/core/api/query-client';
import { clubUrl, openSocket } from '@/platform/host';
import { useOnline } from './online';
import { authHeaders } from './session';

const SESSION_ENDED = 4401;
const LONGEST_WAIT_MS = 30_000;

/** Keeps a socket open while the app is online, and refetches whatever the server says has changed. */
export function useLiveUpdates(): void {
  const online = useOnline();
  useEffect(() => {
    if (!online) return;
    let socket: WebSocket;
    let timer: ReturnType<typeof setTimeout>;
    let failures = 0;
    function connect(): void {
      socket = openSocket(`${clubUrl.replace(/^http/, 'ws')}/api/socket`, authHeaders());
      socket.onopen = () => {
        failures = 0;
        // Whatever changed before this moment was not announced to us.
        refetchPaths(['/api/']);
      };
      socket.onmessage = ({ data }) => refetchPaths(JSON.parse(data).changed);
      socket.onclose = ({ code }) => {
        if (code === SESSION_ENDED) return refetchPaths(['/api/me']);
        // The random part keeps a whole club from coming back in the same instant after a restart.
        timer = setTimeout(connect, Math.min(1000 * 2 ** failures++, LONGEST_WAIT_MS) * (0.5 + Math.random()));
      };
    }
    connect();
    return () => {
      clearTimeout(timer);
      socket.onclose = null;
      socket.close();
    };
  }, [online]);
}
