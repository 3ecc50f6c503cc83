import { overloaded } from '../errors';
import type { Engine } from './engine';

const MOST_WAITING = 2000;
// Less than the app's own ten seconds, so that it hears a refusal and not silence.
const LONGEST_WAIT_MS = 8000;

/** The database is what the server runs out of first. Work that would wait too long for it is refused before it begins. */
export function sheddingLoad(connect: Engine['connect']): Engine['connect'] {
  let waiting = 0;
  return async () => {
    if (waiting >= MOST_WAITING) throw overloaded();
    const since = performance.now();
    waiting++;
    const lease = await connect().finally(() => waiting--);
    if (performance.now() - since < LONGEST_WAIT_MS) return lease;
    lease.release();
    throw overloaded();
  };
}
