export { ProgramRoute as default } from '@/shell/program-route';
