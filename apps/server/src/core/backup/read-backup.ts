import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { OperatorError } from '../errors';
import { backupHeader, END } from './format';

/** A file that has been read to its end and found whole. */
export interface CheckedBackup {
  file: string;
  /** The last migration of the database that it was made from. */
  migration: string;
  lineCount: number;
}

export function linesIn(file: string): AsyncIterable<string> {
  // pipeline hands a failure of the file on to the last stream, where the reader sees it.
  return createInterface({ input: pipeline(createReadStream(file), createGunzip(), () => undefined) });
}

export async function checkBackup(file: string): Promise<CheckedBackup> {
  let [first, last, lineCount] = ['', '', 0];
  try {
    for await (last of linesIn(file)) {
      first ||= last;
      lineCount++;
    }
    if (last === END) return { file, lineCount, migration: backupHeader.parse(JSON.parse(first)).migration };
  } catch (error) {
    if ((error as NodeJS.ErrnoException).syscall) throw error;
  }
  throw new OperatorError(`${file} is not a whole club-portal backup, so nothing was changed.`);
}
