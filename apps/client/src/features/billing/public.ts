export { TestPaymentsNote } from './card-on-file';
export { PaySheet } from './pay-sheet';
