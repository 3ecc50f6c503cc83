import { createReadStream } from 'node:fs';
import { appendFile, mkdir, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Config } from '../config';
import { OperatorError } from '../errors';
import { uploadsFolder } from '../files/uploads';
import { UPLOAD } from './format';

/** A plain file name, and not an upload that is still arriving. */
const UPLOAD_NAME = /^\w[\w.-]*\.(?!part$)\w+$/;
const PIECE_BYTES = 768 * 1024;

const isMissing = (error: unknown): boolean => (error as NodeJS.ErrnoException).code === 'ENOENT';

export async function* uploadLines(config: Config): AsyncGenerator<string> {
  const names = await readdir(uploadsFolder(config)).catch((error) => (isMissing(error) ? [] : Promise.reject(error)));
  for (const name of names.filter((candidate) => UPLOAD_NAME.test(candidate))) {
    try {
      for await (const piece of createReadStream(join(uploadsFolder(config), name), { highWaterMark: PIECE_BYTES }))
        yield `${UPLOAD}${name}\t${piece.toString('base64')}\n`;
    } catch (error) {
      // Staff may remove a video while the backup runs.
      if (!isMissing(error)) throw error;
    }
  }
}

export async function restorePiece(config: Config, name: string, base64: string, first: boolean): Promise<void> {
  if (!UPLOAD_NAME.test(name)) throw new OperatorError('This backup holds a file that this version does not know.');
  if (first) await mkdir(uploadsFolder(config), { recursive: true, mode: 0o700 });
  await (first ? writeFile : appendFile)(join(uploadsFolder(config), name), Buffer.from(base64, 'base64'), {
    mode: 0o600,
    flush: true,
  });
}
