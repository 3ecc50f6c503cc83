// The thread behind `offThread`.
import { Refusal } from './core/errors';
import { planSheet } from './features/member-import/plan-sheet';
import { readSheet } from './features/member-import/read-file';
import { readHistoryFile } from './features/tracking/read-file';

const tasks = {
  readSheetAsJson: async (file: Uint8Array): Promise<string> => JSON.stringify(await readSheet(Buffer.from(file))),
  planSheet,
  readHistoryFile,
};
export type FileTasks = typeof tasks;

/** An error loses its class on the way between threads, so a refusal goes as its parts. */
export type Outcome<Result> = { result: Result } | { refusal: [status: number, code: string, message: string] };

export default async function runTask({
  name,
  args,
}: {
  name: keyof FileTasks;
  args: unknown[];
}): Promise<Outcome<unknown>> {
  try {
    return { result: await Reflect.apply(tasks[name], undefined, args) };
  } catch (error) {
    if (error instanceof Refusal) return { refusal: [error.status, error.code, error.message] };
    throw error;
  }
}
