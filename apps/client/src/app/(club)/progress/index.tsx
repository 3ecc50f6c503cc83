export { ProgressScreen as default } from '@/features/tracking/progress-screen';
