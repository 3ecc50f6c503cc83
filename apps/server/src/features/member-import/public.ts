export { importMembers, planMembers } from './import-members';
export { type Planned, stepsIn } from './plan-sheet';
export { readSheet } from './read-file';
