export { AuditScreen as default } from '@/features/memberships/staff-history';
