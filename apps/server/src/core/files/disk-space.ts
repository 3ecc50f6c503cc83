import { statfs } from 'node:fs/promises';
import { type App, perApp } from '../context';
import { Refusal } from '../errors';

// The embedded database stops dead if it cannot write its log, so writes are refused while it still has room for that.
const RESERVE_BYTES = 64 * 1024 * 1024;

const disk = perApp(() => ({ full: false }));

export const storageFull = (): Refusal =>
  new Refusal(507, 'storage_full', 'The club’s server is out of disk space, so this was not saved.');

export const isDiskFull = (app: App): boolean => disk(app).full;

export async function watchDiskSpace(app: App): Promise<void> {
  const { bavail, bsize } = await statfs(app.config.dataDir);
  const full = bavail * bsize < RESERVE_BYTES;
  if (full && !disk(app).full)
    app.log.error('the data folder’s disk is full, so changes are refused until there is room');
  disk(app).full = full;
}
