export { MemberMatches, MemberPicker } from './member-search';
export { StatusBadge } from './status-badge';
