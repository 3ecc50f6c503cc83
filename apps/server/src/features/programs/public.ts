export { enrol } from './enrol';
export { holdCourts, lockProgram, saveProgram } from './manage-programs';
export { loadProgram } from './program-store';
export { leagueLeftJob, releaseProgramsOf } from './withdraw';
