import { restoreBackup } from '../core/backup/restore-backup';
import { withSnapshot } from '../core/backup/snapshot';
import { writeBackup } from '../core/backup/write-backup';
import { type ConfigOptions, readConfig } from '../core/config';
import type { Engine } from '../core/database/engine';
import { FolderInUse } from '../core/database/folder-lock';
import { withEngine } from './with-app';

const progress =
  (verb: string) =>
  (part: string): void =>
    console.error(`${verb} ${part}…`);

export async function backup(file: string, options: ConfigOptions): Promise<void> {
  const config = readConfig(options, process.env);
  const write = (engine: Engine): Promise<void> => writeBackup(engine, config, file, progress('Saving'));
  await withEngine(config, write).catch((error) =>
    error instanceof FolderInUse ? withSnapshot(config, undefined, write) : Promise.reject(error),
  );
  console.log(`The club is saved in ${file}. Keep it private: it holds members’ details and the club’s secret.`);
}

export async function restore(file: string, options: ConfigOptions): Promise<void> {
  const config = readConfig(options, process.env);
  await withEngine(config, (engine) => restoreBackup(engine, config, file, progress('Restoring')));
  console.log(`The club is restored from ${file}.`);
}
