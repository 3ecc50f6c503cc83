import pg from 'pg';

export interface Lease {
  client: pg.ClientBase;
  release(): void;
}

/** A source of connections: the embedded database or a PostgreSQL server. */
export interface Engine {
  kind: 'embedded' | 'postgres';
  connect(): Promise<Lease>;
  /** `onGap` is called when notifications may have been missed. Resolves to a function that stops listening. */
  listen(channel: string, onPayload: (payload: string) => void, onGap: () => void): Promise<() => Promise<void>>;
  close(): Promise<void>;
}

/** Plain dates stay text so that they never shift; counts and decimals arrive as numbers. */
export const types = new pg.TypeOverrides();
const DATE_ARRAY = 1182;
const TEXT_ARRAY: number = 1009;
types.setTypeParser(pg.types.builtins.DATE, (text) => text);
types.setTypeParser(DATE_ARRAY, pg.types.getTypeParser(TEXT_ARRAY));
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

export async function withClient<T>(engine: Engine, work: (client: pg.ClientBase) => Promise<T>): Promise<T> {
  const { client, release } = await engine.connect();
  return work(client).finally(release);
}
