import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

export const STORED = 'apps/server/test/fixtures/stored';
export const STORED_PASSWORD = 'stored password';

/** That file of each version that stored one. */
export const storedFiles = (name) =>
  readdirSync(STORED)
    .map((version) => join(STORED, version, name))
    .filter(existsSync);
