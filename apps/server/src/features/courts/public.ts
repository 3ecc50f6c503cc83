export { cancelReservationsWhere, releaseCourtsOf } from './cancel-reservation';
export { loadCourts, lockFreeCourt } from './floor-plan';
