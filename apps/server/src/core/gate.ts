import { overloaded } from './errors';

const MOST_WAITING = 2000;
// Less than the app's own ten seconds, so that it hears a refusal and not silence.
const LONGEST_WAIT_MS = 8000;

interface Held {
  release(): void;
}

/** Bounds the queue for something scarce. Work that would wait too long is refused before it begins. */
export function boundedWait<Lease extends Held>(take: () => Promise<Lease>): () => Promise<Lease> {
  let waiting = 0;
  return () =>
    new Promise((resolve, reject) => {
      if (waiting >= MOST_WAITING) return reject(overloaded());
      waiting++;
      let handOver: (lease: Lease) => void = resolve;
      const timer = setTimeout(() => {
        handOver = (late) => late.release();
        reject(overloaded());
      }, LONGEST_WAIT_MS);
      take()
        .finally(() => {
          waiting--;
          clearTimeout(timer);
        })
        .then((lease) => handOver(lease), reject);
    });
}

/** Runs at most `places` pieces of work at once, in order of arrival, with a bounded wait. */
export function createGate(places: number): <Result>(work: () => Promise<Result>) => Promise<Result> {
  const queue: (() => void)[] = [];
  let taken = 0;
  function release(): void {
    taken--;
    queue.shift()?.();
  }
  const enter = boundedWait(async () => {
    if (taken++ >= places) await new Promise<void>((admit) => queue.push(admit));
    return { release };
  });
  return (work) => enter().then((place) => work().finally(place.release));
}
