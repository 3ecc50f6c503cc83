import { mkdir, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Config } from '../config';

// A file, not a row: the command can note it while the server holds the embedded database.
const markIn = ({ dataDir }: Config): string => join(dataDir, 'last-backup');

export async function noteBackup(config: Config): Promise<void> {
  await mkdir(config.dataDir, { recursive: true, mode: 0o700 });
  await writeFile(markIn(config), 'This file was last changed when the last backup finished.\n');
}

export function lastBackupAt(config: Config): Promise<Date | null> {
  return stat(markIn(config)).then(
    ({ mtime }) => mtime,
    () => null,
  );
}
