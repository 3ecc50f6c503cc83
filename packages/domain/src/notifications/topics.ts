export const TOPICS = ['bookings', 'billing', 'announcements', 'challenges', 'trainer', 'marketing'] as const;
export type Topic = (typeof TOPICS)[number];
