export { importMembers, type Planned, planMembers } from './import-members';
export { readSheet } from './read-file';
