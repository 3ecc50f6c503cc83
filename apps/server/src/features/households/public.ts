export { leaveHousehold, settlePayers } from './households';
