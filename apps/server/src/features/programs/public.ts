export { callOffSessionsWhere, releaseHold } from './court-holds';
export { cancelLessonsWhere, releaseLessonsOf } from './end-lessons';
export { enrol } from './enrol';
export { saveProgram } from './manage-programs';
export { hasFixtures, loadEnrolments } from './program-store';
export { leagueLeftJob, releaseProgramsOf } from './withdraw';
