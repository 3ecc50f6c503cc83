export { waiverMissing } from './waivers';
