import { readConfig } from '../core/config';
import type { App } from '../core/context';
import { buildServer } from '../core/http/server';
import { createLog } from '../core/log';
import { features } from '../feature-list';

/** Describing the routes runs none of them, so this needs no database. */
export async function printOpenApi(): Promise<void> {
  const server = await buildServer(
    { config: readConfig({ data: '.' }, {}), log: createLog('silent') } as App,
    features,
  );
  console.log(JSON.stringify(server.swagger()));
}
