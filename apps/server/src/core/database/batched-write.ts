import { batched } from '../batch';
import { contextOf } from '../club/current-club';
import type { Actor, Call, Tx } from '../context';
import type { Refusal } from '../errors';
import { transaction } from './transaction';

/** A rush write: `write` decides a list of requests in one transaction, and each caller is answered after it commits. */
export function batchedWrite<Input, Result>(
  write: (tx: Tx, requests: (Input & { actor: Actor })[]) => Promise<(Result | Refusal)[]>,
  atOnce?: number,
): (call: Call, input: Input) => Promise<Result> {
  const submit = batched<{ call: Call; input: Input }, Result>(async (app, waiting) => {
    const requests = waiting.map(({ call, input }) => ({ ...input, actor: call.actor }));
    const ctx = await contextOf(app, waiting.at(-1)?.call.club.revision);
    return transaction(ctx, (tx) => write(tx, requests));
  }, atOnce);
  return (call, input) => submit(call.app, { call, input });
}
