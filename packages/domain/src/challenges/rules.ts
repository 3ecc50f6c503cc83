import type { ClubSettings } from '../club/settings';
import { countOf } from '../format/names';
import { formatMonth, formatMonthDay } from '../format/time';
import { addDays, addMonths } from '../time/plain-date';
import { type ChallengeMetric, countIn } from './kinds';
import type { ChallengeInput, ChallengeView } from './schemas';

export interface Contribution {
  date: string;
  amount: number;
  /** When the server received it, or last saw it changed. */
  changedAt: Date;
}

export interface Score {
  progress: number;
  completedAt: Date | null;
}

export function lastDayOf(month: string): string {
  return addDays(addMonths(`${month}-01`, 1), -1);
}

export function lastDayToJoin(month: string, settings: ClubSettings): string {
  const day = addDays(`${month}-01`, settings.challengeJoinDay - 1);
  return day.startsWith(month) ? day : lastDayOf(month);
}

/** Trackers have until the end of this day to send the month's workouts and steps. */
export function lastDayOfGrace(month: string, settings: ClubSettings): string {
  return addDays(lastDayOf(month), settings.challengeGraceDays);
}

function dailyCap(metric: ChallengeMetric, settings: ClubSettings): number {
  return {
    workouts: settings.challengeWorkoutsPerDay,
    minutes: settings.challengeMinutesPerDay,
    checkins: Infinity,
    steps: Infinity,
  }[metric];
}

/** Contributions count in the order in which they arrived, whatever their dates, so backdating cannot win. */
export function scoreOf(
  { metric, target }: Pick<ChallengeInput, 'metric' | 'target'>,
  contributions: Contribution[],
  settings: ClubSettings,
): Score {
  const cap = dailyCap(metric, settings);
  const days = new Map<string, number>();
  const score: Score = { progress: 0, completedAt: null };
  for (const { date, amount, changedAt } of [...contributions].sort(
    (a, b) => a.changedAt.getTime() - b.changedAt.getTime(),
  )) {
    const before = days.get(date) ?? 0;
    const after = Math.min(cap, before + amount);
    days.set(date, after);
    score.progress += after - before;
    if (score.progress >= target) score.completedAt ??= changedAt;
  }
  return score;
}

const AHEAD_OF_ANY_PROGRESS = 1e14;

/** One number to sort by, lowest first: those who finished by when they did, then the rest by progress. */
export function standingOf({ progress, completedAt }: Score): number {
  return completedAt ? completedAt.getTime() - AHEAD_OF_ANY_PROGRESS : 0 - progress;
}

export function challengeState(
  { month, confirmedAt }: { month: string; confirmedAt: Date | null },
  today: string,
  settings: ClubSettings,
): ChallengeView['state'] {
  if (confirmedAt) return 'final';
  if (today < `${month}-01`) return 'upcoming';
  if (today <= lastDayOf(month)) return today <= lastDayToJoin(month, settings) ? 'open' : 'running';
  return today <= lastDayOfGrace(month, settings) ? 'grace' : 'judging';
}

/** The official rules, which the app stores ask a contest to show. */
export function challengeRules(
  { month, metric, target, prize, prizeCount, terms }: ChallengeInput,
  clubName: string,
  settings: ClubSettings,
): string[] {
  const cap = dailyCap(metric, settings);
  return [
    `Reach ${countIn(metric, target)} in ${formatMonth(month)}. Join by ${formatMonthDay(lastDayToJoin(month, settings))}; everything from the 1st counts. Entry is free.`,
    Number.isFinite(cap)
      ? `At most ${countIn(metric, cap)} a day count. Workouts dated in the future, and imported history files, do not.`
      : '',
    metric === 'steps' ? 'Steps come from your phone’s health store, once you link it under Progress.' : '',
    `${prizeCount ? `The first ${countOf(prizeCount, 'member')} to reach the target` : 'Everyone who reaches the target'} will win: ${prize}.`,
    `The order is by when the club received, or last saw changed, the entry that reached the target.`,
    `Entries must reach the club by ${formatMonthDay(lastDayOfGrace(month, settings))}. The winners are confirmed after that day, and told in the app.`,
    terms,
    `${clubName} sponsors this challenge. Apple and Google are not involved in it.`,
  ].filter(Boolean);
}
