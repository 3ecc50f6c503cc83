import { createHash } from 'node:crypto';
import { cpSync, existsSync, mkdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { filesUnder, fromRoot, run, runExpo } from './shell';

const SHARED_INPUTS = ['package-lock.json', 'scripts/build.ts', 'packages/domain/src'];
const SERVER_INPUTS = [...SHARED_INPUTS, 'apps/server/src'];
const API_TYPES = 'apps/client/src/core/api/schema.generated.ts';
const WEB_INPUTS = [
  ...SHARED_INPUTS,
  ...['src', 'public', 'assets', 'app.config.ts', 'metro.config.js'].map((path) => `apps/client/${path}`),
];

function fingerprint(inputs: string[]): string {
  const hash = createHash('sha256');
  const files = inputs.flatMap((input) =>
    statSync(fromRoot(input)).isDirectory() ? filesUnder(input) : fromRoot(input),
  );
  for (const file of files.filter((name) => !/\.(test|generated)\./.test(name)))
    hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

/** Makes `output` unless it was last made from these same inputs. Progress goes to standard error. */
async function step(label: string, inputs: string[], output: string, make: () => Promise<void>): Promise<void> {
  const stamp = fromRoot('dist/stamps', output.replaceAll('/', '-'));
  const wanted = fingerprint(inputs);
  if (existsSync(fromRoot(output)) && existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted) return;
  process.stderr.write(`${label}…`);
  const ticker = setInterval(() => process.stderr.write('.'), 2000);
  for (const stale of [stamp, fromRoot(output)]) rmSync(stale, { recursive: true, force: true });
  await make().finally(() => clearInterval(ticker));
  mkdirSync(fromRoot('dist/stamps'), { recursive: true });
  writeFileSync(stamp, wanted);
  process.stderr.write(' done\n');
}

export function buildServer(): Promise<void> {
  return step('Building the server', SERVER_INPUTS, 'dist/server', async () => {
    const { build } = await import('esbuild');
    await build({
      absWorkingDir: fromRoot(),
      entryPoints: {
        main: 'apps/server/src/cli/main.ts',
        'embedded-worker': 'apps/server/src/core/database/embedded-worker.ts',
        'file-worker': 'apps/server/src/file-worker.ts',
      },
      outdir: 'dist/server',
      bundle: true,
      splitting: true,
      format: 'esm',
      platform: 'node',
      target: 'node20',
      logLevel: 'error',
      // These read files of their own at run time, so they are the package's dependencies.
      external: ['@electric-sql/pglite', '@node-rs/argon2', 'expo-server-sdk', 'piscina', 'pg-native'],
      // The CommonJS libraries in the bundle still call require for Node's own modules.
      banner: {
        js: "#!/usr/bin/env node\nimport { createRequire as makeRequire } from 'node:module';\nconst require = makeRequire(import.meta.url);",
      },
    });
    cpSync(fromRoot('node_modules/@fastify/swagger-ui/static'), fromRoot('dist/server/api-reference'), {
      recursive: true,
    });
  });
}

export async function buildApiTypes(): Promise<void> {
  await buildServer();
  await step('Writing the API’s types', SERVER_INPUTS, API_TYPES, async () => {
    const { default: toTypes, astToString } = await import('openapi-typescript');
    const document = JSON.parse(await run(process.execPath, ['dist/server/main.js', 'openapi']));
    writeFileSync(fromRoot(API_TYPES), astToString(await toTypes(document, { defaultNonNullable: false })));
  });
}

async function precompress(file: string): Promise<void> {
  const content = readFileSync(file);
  writeFileSync(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
  writeFileSync(
    `${file}.br`,
    await promisify(brotliCompress)(content, { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } }),
  );
}

export async function buildWeb(): Promise<void> {
  await buildServer();
  await step('Building the web app (about a minute the first time)', WEB_INPUTS, 'dist/web', async () => {
    const site = fromRoot('dist/web');
    await runExpo(['export', '--platform', 'web', '--output-dir', site]);
    const { generateSW } = await import('workbox-build');
    await generateSW({
      globDirectory: site,
      globPatterns: ['**/*.{html,js,css,ttf,png,ico,wasm,webmanifest}'],
      swDest: `${site}/service-worker.js`,
      importScripts: ['push-worker.js'],
      navigateFallback: '/index.html',
      navigateFallbackDenylist: [/^\/api\//],
      globIgnores: [],
      maximumFileSizeToCacheInBytes: 8_000_000,
      clientsClaim: true,
      inlineWorkboxRuntime: true,
      sourcemap: false,
    });
    await Promise.all(
      filesUnder('dist/web')
        .filter((file) => /\.(js|css|html|ttf|wasm)$/.test(file))
        .map(precompress),
    );
  });
}
