export const CLASS_KINDS = ['group', 'small_group'] as const;
export type ClassKind = (typeof CLASS_KINDS)[number];

/** What a class is to one member right now. */
export const CLASS_STATES = [
  'opens_later',
  'open',
  'few_left',
  'full',
  'waitlisted',
  'booked',
  'cancelled',
  'started',
  'blocked',
  'inactive',
] as const;
export type ClassState = (typeof CLASS_STATES)[number];
