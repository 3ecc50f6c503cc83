import type { MemberStatus, Standing } from '@club/domain/members/roles';
import type { Logger } from 'pino';
import type { Club } from './club/club';
import type { Config } from './config';
import type { Db } from './database/database';
import type { Engine } from './database/engine';
import type { JobQueue } from './jobs/queue';

export interface Clock {
  now(): Date;
}

/** The outside services. Each adds its own line to this interface from `services/<name>/`. */
// biome-ignore lint/suspicious/noEmptyInterface: filled by module augmentation
export interface Services {}

/** What lives as long as the server. */
export interface App {
  config: Config;
  clock: Clock;
  engine: Engine;
  db: Db;
  log: Logger;
  queue: JobQueue;
  services: Services;
  /** Aborted when the server is asked to stop. Long work looks at it between steps. */
  stopping: AbortController;
}

/** What a use case is given, by a request, a job or a command. */
export interface Ctx {
  app: App;
  db: Db;
  club: Club;
  now: Date;
  /** Who acts. Absent in a job or a command. */
  actor?: Actor | undefined;
  /** Notices go to the inbox and are sent on no channel, as in an import. */
  inboxOnly?: true;
}

export interface Actor extends Standing {
  id: string;
  sessionId: string;
  status: MemberStatus;
  /** Those in their household whom they may act for. */
  dependantIds: string[];
  /** Staff who have not turned on the two-step sign-in that the club requires. Until they do, their role here is member. */
  heldBack?: true;
}

/** The context of a signed-in request. */
export interface Call extends Ctx {
  actor: Actor;
}

/** A context inside a transaction. */
export type Tx<Base extends Ctx = Ctx> = Base & { inTransaction: true };

/** State, such as a cache, of which each running app has its own. */
export function perApp<State>(create: (app: App) => State): (app: App) => State {
  const states = new WeakMap<App, State>();
  return (app) => {
    if (!states.has(app)) states.set(app, create(app));
    return states.get(app) as State;
  };
}
