import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildApiTypes, buildWeb } from '../build';
import { type Cluster, findChromium, startCluster } from '../machine';
import { fromRoot, runExpo, runTool } from '../shell';
import { checkPermissions } from './permissions';
import { checkPortability } from './portability';

const QUICK = ['lint', 'types', 'imports', 'portability', 'rules', 'embedded'];
const TYPED_PROJECTS = ['packages/domain', 'apps/server', 'apps/client', 'scripts'];

class NotRun extends Error {}

let cluster: Promise<Cluster | undefined> | undefined;

async function postgres(): Promise<NodeJS.ProcessEnv> {
  if (process.env.TEST_DATABASE_URL) return {};
  cluster ??= startCluster({ fsync: false });
  const started = await cluster;
  if (!started) throw new NotRun('PostgreSQL was not found; install it, or set POSTGRES_BIN or TEST_DATABASE_URL');
  return { TEST_DATABASE_URL: started.url };
}

async function chromium(): Promise<NodeJS.ProcessEnv> {
  const CHROMIUM_PATH = await findChromium();
  if (!CHROMIUM_PATH) throw new NotRun('Chromium was not found; install it, or set CHROMIUM_PATH');
  await buildWeb();
  return { CHROMIUM_PATH };
}

async function exportPhoneBundles(): Promise<void> {
  const directory = mkdtempSync(join(tmpdir(), 'club-bundles-'));
  // The Hermes compiler that React Native ships for Linux runs on x86 only.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  await runExpo([
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--output-dir',
    directory,
    ...bytecode,
  ]).finally(() => rmSync(directory, { recursive: true, force: true }));
}

function stagesFor(filters: string[]): Record<string, () => Promise<unknown>> {
  const vitest = (project: string, env?: NodeJS.ProcessEnv) =>
    runTool('vitest/vitest.mjs', ['run', '--project', project, ...filters], { show: true, env });
  return {
    lint: () => runTool('@biomejs/biome/bin/biome', ['check', '--error-on-warnings', '.']),
    types: async () => {
      for (const project of TYPED_PROJECTS) await runTool('typescript-native/bin/tsc', ['-p', project]);
    },
    imports: () =>
      runTool('dependency-cruiser/bin/dependency-cruise.mjs', [
        'apps/server/src',
        'apps/client/src',
        'packages/domain/src',
      ]),
    portability: async () => checkPortability(),
    rules: () => vitest('rules'),
    embedded: () => vitest('embedded'),
    postgres: async () => vitest('postgres', await postgres()),
    races: async () => vitest('races', await postgres()),
    phone: () => runTool('jest/bin/jest.js', filters, { show: true, cwd: fromRoot('apps/client') }),
    bundles: exportPhoneBundles,
    permissions: checkPermissions,
    browser: async () => vitest('browser', await chromium()),
    commands: async () => buildWeb().then(() => vitest('commands')),
  };
}

/** Saves a small club in today's formats, for every later version's tests to open. */
export async function storeFixtures(): Promise<void> {
  await runTool('vitest/vitest.mjs', ['run', '--project', 'fixtures'], { show: true, env: await chromium() });
}

/** Runs the named stages, or all. Any other argument picks test files by name. */
export async function runTests(args: string[]): Promise<void> {
  const words = args.flatMap((word) => (word === 'quick' ? QUICK : word));
  const known = Object.keys(stagesFor([]));
  const stages = Object.entries(stagesFor(words.filter((word) => !known.includes(word))));
  const chosen = stages.filter(([name]) => words.includes(name));
  await buildApiTypes();

  const summary: string[] = [];
  let failed = false;
  for (const [name, stage] of chosen.length > 0 ? chosen : stages) {
    console.log(`\n== ${name}`);
    const started = Date.now();
    const outcome = await stage().then(
      () => 'passed',
      (error: Error) => {
        console.log(error.message);
        if (!(error instanceof NotRun) || process.env.CI) failed = true;
        return error instanceof NotRun ? `DID NOT RUN: ${error.message}` : 'FAILED';
      },
    );
    summary.push(`${name.padEnd(12)} ${String(Math.round((Date.now() - started) / 1000)).padStart(4)} s  ${outcome}`);
  }
  await (await cluster?.catch(() => undefined))?.remove();
  console.log(`\n${summary.join('\n')}`);
  if (failed) throw new Error('Some checks failed.');
}
