export {
  blockOn,
  closeCourts,
  type Displaces,
  displacedBy,
  holdCourts,
  loadBlockedPeriods,
  readBlock,
  removeBlocks,
} from './blocks';
export { releaseCourtsOf } from './cancel-reservation';
export { loadCourts, loadFloorPlan, loadReservationsFrom, lockFreeCourt } from './floor-plan';
export { freeStarts } from './free-slots';
export { changeCourt, removeCourt } from './manage-courts';
export { loadPlayers, playerIdsOf } from './players';
export { awaitingDraw, denyUndrawn } from './prime-time';
export { checkChangeable, courtFreedJob, lockReservation, saveReservation } from './reservation-store';
export { reserveAll } from './reserve';
export type { ReservationRow } from './tables';
