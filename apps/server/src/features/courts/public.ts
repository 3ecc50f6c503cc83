export { cancelReservationsWhere, releaseCourtsOf } from './cancel-reservation';
export { loadCourts } from './floor-plan';
