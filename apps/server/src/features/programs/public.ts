export { releaseProgramsOf } from './withdraw';
