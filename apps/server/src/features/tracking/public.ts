export { activityJob, listLogs } from './logs';
export { loadProfile } from './profile';
export { latestWeight } from './progress';
