export { bookingNotice, loadCommitments, onBehalfEntries, putAgenda, upcomingTargets } from './agenda';
export { membersBusyDuring } from './demo';
export { opensAtFor } from './release';
export type { AgendaEntry } from './tables';
