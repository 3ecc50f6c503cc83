export { BOOKING_BADGES } from './booking-row';
export { AddToCalendar } from './calendar';
export { previewThenSave } from './preview-then-save';
export { askOverride, withOverride } from './with-override';
