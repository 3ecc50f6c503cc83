import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { Config } from '../config';

export const uploadsFolder = ({ dataDir }: Pick<Config, 'dataDir'>): string => join(dataDir, 'uploads');

/** The file gets its name only when it is whole and `check`, which may refuse it, has read it. */
export async function keepUpload<Facts>(
  config: Config,
  name: string,
  content: AsyncIterable<Buffer> | Buffer[],
  check?: (path: string) => Promise<Facts>,
): Promise<Facts> {
  const draft = join(uploadsFolder(config), `${randomUUID()}.part`);
  await mkdir(uploadsFolder(config), { recursive: true, mode: 0o700 });
  try {
    await pipeline(content, createWriteStream(draft, { mode: 0o600, flush: true }));
    const facts = await check?.(draft);
    await rename(draft, join(uploadsFolder(config), name));
    return facts as Facts;
  } finally {
    await rm(draft, { force: true });
  }
}

export function removeUpload(config: Config, name: string): Promise<void> {
  return rm(join(uploadsFolder(config), name), { force: true });
}
