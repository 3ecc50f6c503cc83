export { activityJob, saveLog } from './logs';
export { loadProfile } from './profile';
export { latestWeight } from './progress';
export { listLogs } from './read-logs';
