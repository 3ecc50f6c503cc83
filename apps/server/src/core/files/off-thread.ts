import { Piscina } from 'piscina';
import type { FileTasks, Outcome } from '../../file-worker';
import { Refusal } from '../errors';
import { packagePath } from '../package-path';

const thread = new Piscina({
  filename: packagePath('dist/server/file-worker.js'),
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 60_000,
  execArgv: [],
});

/** Reading a large file takes most of a second, for which bookings must not wait. Arguments and results are copied. */
export async function offThread<Name extends keyof FileTasks>(
  name: Name,
  ...args: Parameters<FileTasks[Name]>
): Promise<Awaited<ReturnType<FileTasks[Name]>>> {
  const outcome: Outcome<Awaited<ReturnType<FileTasks[Name]>>> = await thread.run({ name, args });
  if ('refusal' in outcome) throw new Refusal(...outcome.refusal);
  return outcome.result;
}
