export { cancelClassesDuring } from './cancel-class';
export { cancelRegistration, releaseClassesOf } from './cancel-registration';
