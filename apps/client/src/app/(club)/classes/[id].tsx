export { ClassScreen as default } from '@/features/classes/class-screen';
