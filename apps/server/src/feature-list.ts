import type { Feature } from './core/feature';
import { accountsFeature } from './features/accounts/feature';
import { announcementsFeature } from './features/announcements/feature';
import { bookingsFeature } from './features/bookings/feature';
import { checkInFeature } from './features/check-in/feature';
import { classesFeature } from './features/classes/feature';
import { closuresFeature } from './features/closures/feature';
import { clubFeature } from './features/club/feature';
import { courtsFeature } from './features/courts/feature';
import { memberImportFeature } from './features/member-import/feature';
import { membersFeature } from './features/members/feature';
import { membershipsFeature } from './features/memberships/feature';
import { notificationsFeature } from './features/notifications/feature';

/** The demo is filled, and daily work is done, in this order. */
export const features: Feature[] = [
  membersFeature,
  accountsFeature,
  clubFeature,
  membershipsFeature,
  memberImportFeature,
  checkInFeature,
  bookingsFeature,
  classesFeature,
  courtsFeature,
  closuresFeature,
  announcementsFeature,
  notificationsFeature,
];
