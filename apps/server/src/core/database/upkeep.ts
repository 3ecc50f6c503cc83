import { type Engine, withClient } from './engine';

/** The embedded database has no autovacuum and no checkpointer. Tables go one at a time, so bookings get their turn. */
export async function tidyEmbedded(engine: Engine): Promise<void> {
  const { rows } = await withClient(engine, (client) =>
    client.query(`select oid::regclass::text as name from pg_class
      where relkind = 'r' and relnamespace::regnamespace::text in ('public', 'pgboss')`),
  );
  for (const { name } of rows) await withClient(engine, (client) => client.query(`vacuum analyze ${name}`));
  await withClient(engine, (client) => client.query('checkpoint'));
}
