export { TrainerScreen as default } from '@/features/coaching/trainer-screen';
