import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS, HOUR_MS } from '@club/domain/time/plain-date';
import { clubTime } from '@club/domain/time/zone';
import { today } from '../club/current-club';
import type { Ctx } from '../context';
import { snapshotsFolder, withSnapshot } from './snapshot';
import { writeBackup } from './write-backup';

const KEPT = 7;
// After the midnight rush for newly released days.
const NOT_BEFORE = '03:00';
const NIGHTLY = /^club-\d{4}-\d\d-\d\d\.backup$/;

/** A backup that was killed leaves a whole copy of the club behind. Younger ones may belong to one that is running. */
async function removeAbandoned(folder: string, names: string[], now: Date): Promise<void> {
  for (const path of names.map((name) => join(folder, name))) {
    const changedAt = (await stat(path).catch(() => undefined))?.mtimeMs ?? now.getTime();
    if (now.getTime() - changedAt > DAY_MS / 2) await rm(path, { recursive: true, force: true });
  }
}

/** The embedded database's backup for today, if there is none yet. */
export async function backUpNightly(ctx: Ctx): Promise<void> {
  const { app, club, now } = ctx;
  if (
    club.demo ||
    !club.setUpAt ||
    now.getTime() - club.setUpAt.getTime() < HOUR_MS ||
    clubTime(now, club.timeZone) < NOT_BEFORE
  )
    return;
  const [folder, name] = [join(app.config.dataDir, 'backups'), `club-${today(ctx)}.backup`];
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const names = await readdir(folder);
  if (names.includes(name)) return;
  const snapshots = snapshotsFolder(app.config);
  await removeAbandoned(snapshots, await readdir(snapshots).catch(() => []), now);
  await removeAbandoned(
    folder,
    names.filter((other) => other.endsWith('.part')),
    now,
  );
  await withSnapshot(app.config, app, (engine) => writeBackup(engine, app.config, join(folder, name), () => undefined));
  const earlier = names.filter((other) => NIGHTLY.test(other)).sort();
  for (const old of earlier.slice(0, 1 - KEPT)) await rm(join(folder, old), { force: true });
}
