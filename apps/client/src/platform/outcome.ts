/** What every device adapter answers. */
export type Outcome = 'ok' | 'denied' | 'unsupported';
