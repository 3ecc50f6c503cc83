import { restoreBackup } from '../core/backup/restore-backup';
import { writeBackup } from '../core/backup/write-backup';
import { type ConfigOptions, readConfig } from '../core/config';
import { withEngine } from './with-app';

const progress =
  (verb: string) =>
  (table: string): void =>
    console.error(`${verb} ${table}…`);

export function backup(file: string, options: ConfigOptions): Promise<void> {
  return withEngine(readConfig(options, process.env), async (engine) => {
    await writeBackup(engine, file, progress('Saving'));
    console.log(`The club is saved in ${file}. Keep it private: it holds members’ details and the club’s secret.`);
  });
}

export function restore(file: string, options: ConfigOptions): Promise<void> {
  return withEngine(readConfig(options, process.env), async (engine) => {
    await restoreBackup(engine, file, progress('Restoring'));
    console.log(`The club is restored from ${file}.`);
  });
}
