export const BOOKING_KINDS = ['class', 'court', 'program', 'lesson', 'match'] as const;
export const BOOKING_STATES = ['booked', 'waitlisted', 'cancelled', 'attended', 'no_show'] as const;

export type BookingKind = (typeof BOOKING_KINDS)[number];
export type BookingState = (typeof BOOKING_STATES)[number];

/** The app's screen for a booking. */
export function bookingLink(kind: BookingKind, targetId: string): string {
  return kind === 'lesson'
    ? '/packs'
    : `/${{ class: 'classes', court: 'reservations', program: 'programs', match: 'matches' }[kind]}/${targetId}`;
}
