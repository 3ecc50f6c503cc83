import pg from 'pg';
import { OperatorError } from '../errors';
import { type Engine, types, withClient } from './engine';
import { sheddingLoad } from './shed-load';

const OLDEST_VERSION = 150000;
const RECONNECT_MS = 1000;

// A broken connection also fails the query that uses it, which is where it is reported.
const ignore = (): void => undefined;

function listenOn(connectionString: string): Engine['listen'] {
  return async (channel, onPayload, onGap) => {
    let stopped = false;
    let client: pg.Client;
    async function attach(): Promise<void> {
      client = new pg.Client({ connectionString, keepAlive: true });
      client.on('error', ignore);
      client.on('notification', (message) => onPayload(message.payload ?? ''));
      client.once('end', () => setTimeout(() => stopped || attach().then(onGap, ignore), RECONNECT_MS).unref());
      await client.connect();
      await client.query(`listen ${pg.escapeIdentifier(channel)}`);
    }
    await attach();
    return async () => {
      stopped = true;
      await client.end();
    };
  };
}

export async function openPostgres(connectionString: string): Promise<Engine> {
  // Compiling a plan costs more than any query here takes to run.
  const pool = new pg.Pool({
    connectionString,
    types,
    pipeline: true,
    max: 10,
    connectionTimeoutMillis: 8000,
    options: '-c jit=off',
  });
  pool.on('error', ignore);
  pool.on('connect', (client) => client.on('error', ignore));
  const engine: Engine = {
    kind: 'postgres',
    connect: sheddingLoad(async () => {
      const client = await pool.connect();
      return { client, release: () => client.release() };
    }),
    listen: listenOn(connectionString),
    close: () => pool.end(),
  };

  const { rows } = await withClient(engine, (client) => client.query('show server_version_num')).catch((error) => {
    throw new OperatorError(`The database in DATABASE_URL cannot be reached (${error.message || error.code}).`);
  });
  if (Number(rows[0].server_version_num) < OLDEST_VERSION) {
    await pool.end();
    throw new OperatorError('The database in DATABASE_URL must be PostgreSQL 15 or later.');
  }
  return engine;
}
