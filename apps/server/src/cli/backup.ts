import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { NO_CLUB, type OnProgress } from '../core/backup/format';
import { checkBackup } from '../core/backup/read-backup';
import { restoreBackup } from '../core/backup/restore-backup';
import { withSnapshot } from '../core/backup/snapshot';
import { writeBackup } from '../core/backup/write-backup';
import { type ConfigOptions, readConfig } from '../core/config';
import type { Engine } from '../core/database/engine';
import { FolderInUse } from '../core/database/folder-lock';
import { OperatorError } from '../core/errors';
import { withEngine } from './with-app';

/** A line for each part, and one more for each tenth of the whole. */
function printProgress(verb: string): OnProgress {
  let printed = '';
  return (part, fraction) => {
    const line = `${verb} ${part}… ${Math.floor(fraction * 10) * 10}%`;
    if (line !== printed) console.error(line);
    printed = line;
  };
}

export async function backup(file: string, options: ConfigOptions): Promise<void> {
  const config = readConfig(options, process.env);
  // Opening a mistyped folder would make an empty database there.
  if (!config.databaseUrl && !existsSync(join(config.dataDir, 'database'))) throw new OperatorError(NO_CLUB);
  const write = (engine: Engine): Promise<void> => writeBackup(engine, config, file, printProgress('Saving'));
  await withEngine(config, write).catch((error) => {
    if (!(error instanceof FolderInUse)) throw error;
    console.error('Asking the running server for a copy of the database…');
    return withSnapshot(config, undefined, write);
  });
  console.log(`The club is saved in ${file}. Keep it private: it holds members’ details and the club’s secret.`);
}

export async function restore(file: string, options: ConfigOptions): Promise<void> {
  const config = readConfig(options, process.env);
  // Opening the embedded database makes it, which a damaged file must not lead to.
  await checkBackup(file);
  await withEngine(config, (engine) => restoreBackup(engine, config, file, printProgress('Restoring')));
  console.log(`The club is restored from ${file}.`);
}
