import { MINUTE_MS } from './plain-date';

/** Includes its start and excludes its end. */
export interface Span {
  startsAt: Date;
  endsAt: Date;
}

export function overlaps(a: Span, b: Span): boolean {
  return a.startsAt.getTime() < b.endsAt.getTime() && b.startsAt.getTime() < a.endsAt.getTime();
}

export function plusMinutes(instant: Date, minutes: number): Date {
  return new Date(instant.getTime() + minutes * MINUTE_MS);
}

export function minutesIn({ startsAt, endsAt }: Span): number {
  return (endsAt.getTime() - startsAt.getTime()) / MINUTE_MS;
}

export function spanFrom(startsAt: Date, minutes: number): Span {
  return { startsAt, endsAt: plusMinutes(startsAt, minutes) };
}
