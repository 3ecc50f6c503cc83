import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

const project = (name, include, database, more = {}) => ({
  test: {
    name,
    include,
    exclude: ['**/node_modules/**', ...(name === 'races' ? [] : ['**/*.race.test.ts'])],
    provide: { database },
    globalSetup: database ? 'apps/server/test/global-setup.ts' : [],
    // Each worker keeps one database and one browser for all its files.
    isolate: false,
    testTimeout: 120_000,
    hookTimeout: 120_000,
    ...more,
  },
});

export default defineConfig({
  test: {
    maxWorkers: Math.min(4, availableParallelism()),
    projects: [
      project('rules', ['{packages,scripts}/**/*.test.ts']),
      project('embedded', ['apps/server/**/*.test.ts'], 'embedded'),
      project('postgres', ['apps/server/**/*.test.ts'], 'postgres'),
      project('races', ['apps/server/**/*.race.test.ts'], 'postgres'),
      project('browser', ['e2e/{acceptance,journeys}/*.test.ts'], 'embedded', {
        testTimeout: 240_000,
        expect: { poll: { timeout: 20_000 } },
      }),
      project('fixtures', ['e2e/store-fixtures.ts'], undefined, { expect: { poll: { timeout: 20_000 } } }),
      project('commands', ['e2e/commands/*.test.ts'], undefined, { testTimeout: 300_000 }),
    ],
  },
});
