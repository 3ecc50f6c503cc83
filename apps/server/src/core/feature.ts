import type { Ctx } from './context';
import type { Demo } from './demo';
import type { Api } from './http/api';
import type { JobHandler } from './jobs/job';

/** Work that is safe to repeat and to run on two servers at once, and that catches up on whatever is due. */
export type Chore = (ctx: Ctx) => Promise<void>;

/** What a feature gives the server. */
export interface Feature {
  name: string;
  routes?: (api: Api) => void;
  jobs?: JobHandler[];
  /** Run every few seconds, so each must be one indexed query when nothing is due. */
  sweeps?: Record<string, Chore>;
  /** Run once for each club date, soon after midnight or after the next start. */
  daily?: Record<string, Chore>;
  /** Fills the demo club, once, in the order of the feature list. */
  fillDemo?: (ctx: Ctx, demo: Demo) => Promise<void>;
  /** Run after the fill and then daily, so that the demo looks lived in on any day. */
  refreshDemo?: (ctx: Ctx, demo: Demo) => Promise<void>;
}
