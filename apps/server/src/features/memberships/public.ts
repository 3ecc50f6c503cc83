export { changeStatus } from './change-status';
