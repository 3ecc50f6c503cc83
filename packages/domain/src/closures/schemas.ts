import { z } from 'zod';
import { id, instant, instantInput, requiredLine } from '../common/schemas';
import { weekly } from '../time/weekly';

export const closureInput = z.object({
  /** Null closes the whole club, classes included. */
  courtIds: z.array(id).min(1, 'Choose a court').max(200).nullable(),
  startsAt: instantInput,
  endsAt: instantInput,
  repeat: weekly.nullish(),
  reason: requiredLine(100),
});
export type ClosureInput = z.infer<typeof closureInput>;

export const closureView = z
  .object({
    id,
    courtIds: z.array(id).nullable(),
    startsAt: instant,
    endsAt: instant,
    repeat: weekly.nullable(),
    reason: z.string(),
  })
  .meta({ id: 'Closure' });
