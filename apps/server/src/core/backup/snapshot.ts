import { randomUUID } from 'node:crypto';
import { constants, existsSync } from 'node:fs';
import { cp, mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import type { Config } from '../config';
import type { App } from '../context';
import { openEmbedded } from '../database/embedded';
import { type Engine, withClient } from '../database/engine';
import { OperatorError } from '../errors';

// The embedded database has one connection, which a backup would hold for as long as it takes. So the server only copies
// the database's files, and the backup reads the copy. A command asks for a copy by leaving a file in the data folder,
// which only its owner can do.

const WANTED = '.wanted';
const PATIENCE_MS = 120_000;
const POLL_MS = 200;

export const snapshotsFolder = ({ dataDir }: Config): string => join(dataDir, 'snapshots');

async function takeSnapshot({ engine, config }: App, folder: string): Promise<void> {
  await withClient(engine, async (client) => {
    await client.query('checkpoint');
    await cp(join(config.dataDir, 'database'), join(`${folder}.part`, 'database'), {
      recursive: true,
      mode: constants.COPYFILE_FICLONE,
    });
  });
  await rename(`${folder}.part`, folder);
}

export async function answerSnapshotRequests(app: App): Promise<void> {
  const names = await readdir(snapshotsFolder(app.config)).catch(() => []);
  for (const name of names.filter((candidate) => candidate.endsWith(WANTED))) {
    const request = join(snapshotsFolder(app.config), name);
    await takeSnapshot(app, request.slice(0, -WANTED.length)).finally(() => rm(request, { force: true }));
  }
}

async function askForSnapshot(folder: string): Promise<void> {
  await writeFile(folder + WANTED, '');
  for (let waited = 0; existsSync(folder + WANTED) && waited < PATIENCE_MS; waited += POLL_MS)
    await setTimeout(POLL_MS);
  if (!existsSync(folder))
    throw new OperatorError(
      'The running server did not hand over a copy of the database; see its log, or stop it and try again.',
    );
}

/** Opens a copy of the embedded database for `work`: made by `app`, or else asked of the server that holds the folder. */
export async function withSnapshot(
  config: Config,
  app: App | undefined,
  work: (engine: Engine) => Promise<void>,
): Promise<void> {
  const folder = join(snapshotsFolder(config), randomUUID());
  await mkdir(snapshotsFolder(config), { recursive: true, mode: 0o700 });
  try {
    await (app ? takeSnapshot(app, folder) : askForSnapshot(folder));
    const engine = await openEmbedded(folder);
    await work(engine).finally(() => engine.close());
  } finally {
    for (const suffix of ['', '.part', WANTED]) await rm(folder + suffix, { recursive: true, force: true });
  }
}
