import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import type { ClubSettings } from '../club/settings';
import { SLOT_MINUTES } from '../courts/sports';
import { timeAt, weekdayOf } from '../time/plain-date';
import type { DrawOutcome } from './schemas';

/** A loss is forgotten after this. */
export const LOSS_MEMORY_DAYS = 56;

export interface Entrant {
  memberId: string;
  losses: number;
}

/** Losses since the last win, from outcomes with the newest first. */
export function lossesIn(outcomes: DrawOutcome[]): number {
  const lastWin = outcomes.indexOf('won');
  return outcomes.slice(0, lastWin < 0 ? undefined : lastWin).filter((outcome) => outcome === 'lost').length;
}

/** Most losses first, and among equals by a hash of the seed and the member. When anyone entered plays no part. */
export function drawOrder<Drawn extends Entrant>(entrants: Drawn[], seed: string): Drawn[] {
  const ticket = ({ memberId }: Entrant): string =>
    bytesToHex(sha256(Uint8Array.from(seed + memberId, (character) => character.charCodeAt(0))));
  return entrants
    .map((entrant) => ({ entrant, ticket: ticket(entrant) }))
    .sort((a, b) => b.entrant.losses - a.entrant.losses || (a.ticket < b.ticket ? -1 : 1))
    .map(({ entrant }) => entrant);
}

export function isPrimeDay(date: string, { drawOn, primeWeekdays }: ClubSettings): boolean {
  return drawOn && primeWeekdays.includes(weekdayOf(date));
}

/** The starts that can be wished for. */
export function primeStarts({ primeFrom, primeUntil }: ClubSettings): string[] {
  return Array.from({ length: (24 * 60) / SLOT_MINUTES }, (_, slot) => timeAt(slot * SLOT_MINUTES)).filter(
    (time) => time >= primeFrom && time < primeUntil,
  );
}
