export { billDues, nextDuesOf } from './dues';
