export { activityJob } from './logs';
