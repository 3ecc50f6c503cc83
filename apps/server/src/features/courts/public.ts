export { cancelReservationsWhere, releaseCourtsOf } from './cancel-reservation';
export { loadCourts, loadFloorPlan, loadReservationsFrom, lockFreeCourt } from './floor-plan';
export { freeStarts } from './free-slots';
export { loadPlayers, playerIdsOf } from './players';
export { awaitingDraw, denyUndrawn } from './prime-time';
export { checkChangeable, courtFreedJob, lockReservation, saveReservation } from './reservation-store';
export { reserveAll } from './reserve';
export type { ReservationRow } from './tables';
