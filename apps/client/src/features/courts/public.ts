export { useSports } from './use-sports';
