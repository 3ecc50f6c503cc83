import type { BookingState } from './kinds';

export function calendarTitle({ title, state }: { title: string; state: BookingState }): string {
  return state === 'waitlisted' ? `Waitlisted: ${title}` : title;
}
