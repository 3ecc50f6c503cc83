export const SPORTS = ['tennis', 'pickleball', 'racquetball', 'handball', 'squash'] as const;
export type Sport = (typeof SPORTS)[number];

export const SLOT_MINUTES = 30;
