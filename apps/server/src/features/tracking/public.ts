export { activityJob, listLogs, saveLog } from './logs';
export { loadProfile } from './profile';
export { latestWeight } from './progress';
