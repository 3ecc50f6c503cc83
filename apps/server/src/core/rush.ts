import { setTimeout } from 'node:timers/promises';
import { type App, perApp } from './context';

/** This many requests in one batch are a rush. */
export const RUSH_SIZE = 16;
const OVER_AFTER_MS = 250;
const LONGEST_PRECEDENCE_MS = 5000;

const rushOf = perApp(() => ({ began: -Infinity, lastSeen: -Infinity }));

export function noteRush(app: App): void {
  const [rush, now] = [rushOf(app), performance.now()];
  if (now - rush.lastSeen > OVER_AFTER_MS) rush.began = now;
  rush.lastSeen = now;
}

/** Background work waits here while members are kept waiting by a rush. One that goes on does not starve it. */
export async function afterRush(app: App): Promise<void> {
  const rush = rushOf(app);
  const left = (): number =>
    Math.min(rush.lastSeen + OVER_AFTER_MS, rush.began + LONGEST_PRECEDENCE_MS) - performance.now();
  while (left() > 0) await setTimeout(left());
}
