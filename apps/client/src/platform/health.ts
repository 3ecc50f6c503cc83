import type { HealthStore } from './health-store';

/** A browser has no health store. The phones' are in `health.ios.ts` and `health.android.ts`. */
export const healthStore: HealthStore | undefined = undefined;
