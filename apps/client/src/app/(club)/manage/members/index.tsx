export { DirectoryScreen as default } from '@/features/members/directory-screen';
