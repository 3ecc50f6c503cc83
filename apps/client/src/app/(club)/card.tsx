export { CardScreen as default } from '@/features/check-in/card-screen';
