/** The refusals that staff may set aside by giving a reason. */
export const OVERRIDABLE = ['not_open_yet', 'blocked', 'reservation_limit', 'class_started'];
