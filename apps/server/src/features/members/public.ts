export { FEWEST_DEMO_MEMBERS } from './demo';
export { loadMember } from './directory';
export {
  checkMayManage,
  createMember,
  lastMemberNumber,
  lockDirectory,
  lockMember,
  setMemberColumns,
  updateDetails,
} from './save-member';
export type { MemberRow } from './tables';
