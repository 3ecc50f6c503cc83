import { pathToFileURL } from 'node:url';
import { buildApiTypes, buildServer, buildWeb } from './build';
import { runTests, storeFixtures } from './checks/run-tests';
import { fromRoot, run } from './shell';

const [task = '', ...args] = process.argv.slice(2);

/** In this process, so that Ctrl-C and signals reach the server itself. */
async function clubPortal(commandLine: string[]): Promise<void> {
  await (['demo', 'serve'].includes(commandLine[0] ?? '') ? buildWeb() : buildServer());
  process.argv.splice(2, Infinity, ...commandLine);
  await import(pathToFileURL(fromRoot('dist/server/main.js')).href);
}

const tasks: Record<string, () => Promise<unknown>> = {
  demo: () => clubPortal(['demo', ...args]),
  start: () => clubPortal(['serve', ...args]),
  'club-portal': () => {
    // npm runs scripts in the project's root, but a file is named from where the command was typed.
    process.chdir(process.env.INIT_CWD ?? '.');
    return clubPortal(args);
  },
  build: buildWeb,
  'api-types': buildApiTypes,
  // npm also prepares a checkout after a plain install, where nothing needs building yet.
  prepare: async () =>
    ['ci', 'install'].includes(process.env.npm_command ?? '') && !process.env._PACOTE_NO_PREPARE_
      ? undefined
      : buildWeb(),
  test: () => runTests(args),
  'test:faults': () => {
    process.env.FAULTS = 'long';
    return runTests(['postgres', 'races', 'commands', 'faults', 'bad-input']);
  },
  'store-fixtures': storeFixtures,
  bench: async () => {
    await buildWeb();
    await run(process.execPath, ['--import', 'tsx', 'bench/main.ts', ...args], { show: true });
  },
};

await tasks[task]?.().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
