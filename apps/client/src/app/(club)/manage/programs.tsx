export { ManageProgramsScreen as default } from '@/features/programs/program-admin';
