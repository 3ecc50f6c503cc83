import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

function findRoot(directory: string): string {
  if (existsSync(join(directory, 'apps/server/migrations'))) return directory;
  if (dirname(directory) === directory) throw new Error('The package’s own files are missing.');
  return findRoot(dirname(directory));
}

const root = findRoot(dirname(fileURLToPath(import.meta.url)));

/** A file that ships with the package, from the source tree or from the bundle. */
export function packagePath(relative: string): string {
  return join(root, relative);
}
