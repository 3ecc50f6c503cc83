import { dateOf } from '@club/domain/format/time';
import { useEffect, useState } from 'react';
import { useSignedIn } from './signed-in';

/** The server's time in milliseconds. The caller is drawn again every `everyMs`. */
export function useNow(everyMs = 30_000): number {
  const { clockSkewMs } = useSignedIn();
  const [, setTicks] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setTicks((ticks) => ticks + 1), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return Date.now() + clockSkewMs;
}

/** The club's date, wherever this device is. It needs no zone data: the server's last reply carries the offset. */
export function useToday(): string {
  const { now } = useSignedIn().club;
  const offsetMs = Date.parse(`${now.slice(0, -6)}Z`) - Date.parse(now);
  return dateOf(new Date(useNow() + offsetMs).toISOString());
}
