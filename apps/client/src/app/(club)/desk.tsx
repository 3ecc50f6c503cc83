export { FrontDeskScreen as default } from '@/shell/front-desk-screen';
