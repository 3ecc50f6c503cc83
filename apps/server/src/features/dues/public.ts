export { creditLeft } from './credits';
export { billsBetween } from './due-bills';
export { billDues, duesAreOn } from './dues';
export { type Membership, membershipOf } from './memberships';
