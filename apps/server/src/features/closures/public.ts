export { close, removeClosure } from './closures';
