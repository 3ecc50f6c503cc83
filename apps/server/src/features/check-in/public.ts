export { visitJob } from './check-in';
