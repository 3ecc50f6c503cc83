export { billDues } from './dues';
