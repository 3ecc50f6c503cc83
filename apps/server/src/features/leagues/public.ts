export { postponeMatchesWhere, releaseMatchesOf } from './reschedule';
