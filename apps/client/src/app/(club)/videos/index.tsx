export { LibraryScreen as default } from '@/features/videos/library-screen';
