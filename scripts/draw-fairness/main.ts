import { fairnessTable } from './simulate';

console.log(fairnessTable());
