export const TOPICS = ['bookings', 'billing', 'announcements', 'challenges', 'trainer', 'marketing'] as const;
export type Topic = (typeof TOPICS)[number];

export const CHANNELS = ['push', 'email', 'sms'] as const;
export type Channel = (typeof CHANNELS)[number];

export function isLocked(topic: Topic, channel: Channel): boolean {
  return topic === 'billing' && channel === 'email';
}

/** `choice` is what the member chose, if anything. Marketing and SMS are off until the member opts in. */
export function isEnabled(topic: Topic, channel: Channel, choice: boolean | undefined): boolean {
  return isLocked(topic, channel) || (choice ?? (topic !== 'marketing' && channel !== 'sms'));
}

/** Shown beside the SMS switches, and stored with each consent. */
export function smsConsentWording(clubName: string): string {
  return `By turning on a text switch you agree to automated texts on that topic from ${clubName}. It is not a condition of membership. Message rates may apply. Reply STOP to end them.`;
}

/** A push can be read on a locked screen, so it holds no amounts. */
export function pushBody({ topic, body }: { topic: Topic; body: string }): string {
  return topic === 'billing' ? 'Open the app for details.' : body;
}
