import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import type { Config } from '../config';
import { openEmbedded } from './embedded';
import type { Engine } from './engine';
import { openPostgres } from './postgres';
import type { Tables } from './tables';

export type Db = Kysely<Tables>;

const MOST_PREPARED_STATEMENTS = 2000;
const statementNames = new Map<string, string>();

function statementName(text: string): string | undefined {
  if (!statementNames.has(text) && statementNames.size < MOST_PREPARED_STATEMENTS) {
    statementNames.set(text, `s${statementNames.size}`);
  }
  return statementNames.get(text);
}

const camelCase = new CamelCasePlugin({ maintainNestedObjectKeys: true });

/** Typed SQL over a source of connections. Each statement with parameters is prepared once per connection. */
export function createDb(source: Pick<Engine, 'connect' | 'close'>): Db {
  async function connect(): Promise<PostgresPoolClient> {
    const { client, release } = await source.connect();
    const query = (text: string, values: unknown[]): Promise<unknown> =>
      client.query({ text, values, name: values.length > 0 ? statementName(text) : undefined });
    return { query, release } as PostgresPoolClient;
  }
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: { connect, end: () => source.close() } }),
    plugins: [camelCase],
  });
}

export function openEngine(config: Config): Promise<Engine> {
  return config.databaseUrl ? openPostgres(config.databaseUrl) : openEmbedded(config.dataDir);
}
