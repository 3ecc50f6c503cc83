import { hash, randomUUID } from 'node:crypto';
import { mkdir, open, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Config } from '../config';
import { type Engine, withClient } from '../database/engine';
import { OperatorError } from '../errors';

// The club's row holds the secret itself, or this and the name of its file.
const IN_FILE = 'file:';
const SHORTEST_SECRET = 32;

// A file is named after what it holds, so that no club's secret is ever written over another's.
const referenceTo = (secret: string): string => `${IN_FILE}club-${hash('sha256', secret).slice(0, 12)}.key`;

function pathOf({ secretsDir, dataDir }: Config, reference: string): string {
  if (!/^file:club-\w+\.key$/.test(reference))
    throw new OperatorError('The club’s secret has a name that is not valid.');
  return join(secretsDir ?? join(dataDir, 'secrets'), reference.slice(IN_FILE.length));
}

/** The secret that the club's row holds or names. `known`, from an earlier call, saves reading the file again. */
export async function readSecret(config: Config, stored: string, known?: string): Promise<string> {
  if (!stored.startsWith(IN_FILE)) return stored;
  if (known && referenceTo(known) === stored) return known;
  const path = pathOf(config, stored);
  const secret = (await readFile(path, 'utf8').catch(() => '')).trim();
  if (secret.length < SHORTEST_SECRET)
    throw new OperatorError(
      `The club’s secret cannot be read from ${path}; put that file back, set CLUB_SECRETS_DIR to its folder, or restore a backup.`,
    );
  return secret;
}

async function writeDurably(path: string, text: string): Promise<void> {
  const draft = `${path}.${randomUUID()}.part`;
  await mkdir(dirname(path), { recursive: true, mode: 0o700 });
  await writeFile(draft, text, { mode: 0o600, flush: true });
  await rename(draft, path);
  // Windows cannot sync a folder.
  if (process.platform === 'win32') return;
  const folder = await open(dirname(path));
  await folder.sync().finally(() => folder.close());
}

/**
 * Moves the secret out of the database into a file that only its owner can read, or checks that it is there. On
 * PostgreSQL that waits for CLUB_SECRETS_DIR, because the database may be all that the club's servers share.
 */
export async function keepSecretInFile(engine: Engine, config: Config): Promise<void> {
  const { rows } = await withClient(engine, (client) => client.query<{ secret: string }>('select secret from club'));
  const stored = rows[0]?.secret;
  if (!stored || (await readSecret(config, stored)) !== stored) return;
  if (engine.kind === 'postgres' && !config.secretsDir) return;
  const reference = referenceTo(stored);
  await writeDurably(pathOf(config, reference), `${stored}\n`);
  await withClient(engine, (client) => client.query('update club set secret = $1', [reference]));
}

/** The club's row as a backup holds it: with the secret itself, so that the backup is all that a restore needs. */
export async function withSecretIn(config: Config, clubJson: string): Promise<string> {
  const row: { secret: string } = JSON.parse(clubJson);
  return JSON.stringify({ ...row, secret: await readSecret(config, row.secret) });
}
