import { type SpawnOptions, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

const root = join(dirname(fileURLToPath(import.meta.url)), '..');

export function fromRoot(...parts: string[]): string {
  return join(root, ...parts);
}

export interface RunOptions extends SpawnOptions {
  /** Pass the output on as it comes. Otherwise it is shown only if the command fails. */
  show?: boolean;
}

/** Resolves to what the command printed on standard output. */
export async function run(
  command: string,
  args: string[],
  { show, env, ...options }: RunOptions = {},
): Promise<string> {
  const child = spawn(command, args, {
    cwd: root,
    env: { ...process.env, ...env },
    stdio: show ? 'inherit' : ['ignore', 'pipe', 'pipe'],
    ...options,
  });
  const output = { stdout: '', stderr: '' };
  for (const name of ['stdout', 'stderr'] as const) {
    child[name]?.setEncoding('utf8').on('data', (text) => {
      output[name] += text;
    });
  }
  const [code] = await once(child, 'close');
  if (code !== 0) throw new Error(`${output.stdout}${output.stderr}\n${[command, ...args].join(' ')} failed.`.trim());
  return output.stdout;
}

/** Runs a script from node_modules, named by its path there. */
export function runTool(script: string, args: string[], options?: RunOptions): Promise<string> {
  return run(process.execPath, [fromRoot('node_modules', script), ...args], options);
}

export function runExpo(args: string[], env?: NodeJS.ProcessEnv): Promise<string> {
  const cli = createRequire(fromRoot('apps/client/package.json')).resolve('expo/bin/cli');
  return run(process.execPath, [cli, ...args], {
    cwd: fromRoot('apps/client'),
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', ...env },
  });
}

export function filesUnder(directory: string): string[] {
  return readdirSync(fromRoot(directory), { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))
    .sort();
}
