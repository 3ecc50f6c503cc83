import { z } from 'zod';
import { instant } from '../common/schemas';

export const historyEntry = z.object({
  id: z.int(),
  at: instant,
  summary: z.string(),
  reason: z.string().nullable(),
  by: z.string().nullable(),
});
