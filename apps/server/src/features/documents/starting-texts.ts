import type { DocumentKind } from '@club/domain/documents/schemas';

/** What a new club shows until a manager writes its own. It describes what this software does. */
export function startingText(kind: DocumentKind, club: string): string {
  const paragraphs = {
    privacy: [
      `${club} keeps your contact details, membership, visits, bookings and payments in order to run the club. Card numbers go only to the payment provider.`,
      'Workouts, meals, weight and steps are kept only if you log them or link a health store. Staff cannot see them. Your trainer sees your workouts and latest weight only if you share them, and a leaderboard shows only a challenge that you joined. Health data is never sold or used for marketing.',
      'Only you and your trainer can read your chat, except for a message that one of you reports.',
      'Under Account you can download your data or delete your account. Deleting removes your details, logs and chats. Payments, visits and past bookings stay in the club’s books without your name, and backups hold your data until they are replaced.',
      'For any question, ask the front desk.',
    ],
    terms: [
      `This app is for the members and staff of ${club}. Keep your sign-in and your card to yourself.`,
      'Bookings and payments follow the rules and prices shown when you make them.',
      'Be civil in messages. Abuse, harassment and unlawful content are not tolerated, and can end your membership. You can report a message or block a chat.',
      'Videos, plans and logs are not medical advice, and this app is not a medical device.',
    ],
    waiver: [],
  };
  return paragraphs[kind].join('\n\n');
}
