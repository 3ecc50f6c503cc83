import { z } from 'zod';
import { instant } from '../common/schemas';
import { clubSettings } from './settings';

export const clubView = z.object({
  name: z.string(),
  timeZone: z.string(),
  now: instant,
  setUp: z.boolean(),
  demo: z.boolean(),
  settings: clubSettings,
});
