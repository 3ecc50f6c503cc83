export { BookScreen as default } from '@/shell/book-screen';
