import type { Feature } from './core/feature';
import { accountsFeature } from './features/accounts/feature';
import { announcementsFeature } from './features/announcements/feature';
import { billingFeature } from './features/billing/feature';
import { stripeFeature } from './features/billing/stripe-routes';
import { bookingsFeature } from './features/bookings/feature';
import { challengesFeature } from './features/challenges/feature';
import { checkInFeature } from './features/check-in/feature';
import { classesFeature } from './features/classes/feature';
import { closuresFeature } from './features/closures/feature';
import { clubFeature } from './features/club/feature';
import { coachingFeature } from './features/coaching/feature';
import { courtWatchesFeature } from './features/court-watches/feature';
import { courtsFeature } from './features/courts/feature';
import { documentsFeature } from './features/documents/feature';
import { drawFeature } from './features/draw/feature';
import { duesFeature } from './features/dues/feature';
import { householdsFeature } from './features/households/feature';
import { leaguesFeature } from './features/leagues/feature';
import { memberImportFeature } from './features/member-import/feature';
import { membersFeature } from './features/members/feature';
import { membershipsFeature } from './features/memberships/feature';
import { notificationsFeature } from './features/notifications/feature';
import { openGamesFeature } from './features/open-games/feature';
import { privacyFeature } from './features/privacy/feature';
import { programsFeature } from './features/programs/feature';
import { reportsFeature } from './features/reports/feature';
import { trackingFeature } from './features/tracking/feature';
import { videosFeature } from './features/videos/feature';

/** The demo is filled, and daily work is done, in this order. */
export const features: Feature[] = [
  membersFeature,
  accountsFeature,
  clubFeature,
  householdsFeature,
  documentsFeature,
  billingFeature,
  stripeFeature,
  duesFeature,
  membershipsFeature,
  memberImportFeature,
  checkInFeature,
  bookingsFeature,
  classesFeature,
  courtsFeature,
  closuresFeature,
  programsFeature,
  leaguesFeature,
  drawFeature,
  courtWatchesFeature,
  openGamesFeature,
  trackingFeature,
  challengesFeature,
  videosFeature,
  coachingFeature,
  announcementsFeature,
  reportsFeature,
  privacyFeature,
  notificationsFeature,
];
