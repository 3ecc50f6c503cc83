export { markNoticesRead, notify, notifyManagers, withdrawAnnouncement } from './notify';
export { addressesOf, loadRecipients, wants } from './recipients';
export type { Notice } from './tables';
