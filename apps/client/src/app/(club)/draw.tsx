export { DrawScreen as default } from '@/features/draw/draw-screen';
