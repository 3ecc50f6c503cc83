export { FamilySwitcher } from './switcher';
