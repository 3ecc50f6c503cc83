export { cancelClassesDuring } from './cancel-class';
export { releaseClassesOf } from './cancel-registration';
