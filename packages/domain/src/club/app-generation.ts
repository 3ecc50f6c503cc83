/** Raise this with an app that needs something new, and OLDEST_GENERATION when the server stops serving older ones. */
export const APP_GENERATION = 1;
export const OLDEST_GENERATION = 1;
