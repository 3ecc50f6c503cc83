import { z } from 'zod';
import { linkToken, newPassword } from '../accounts/schemas';
import { email, instant, requiredLine } from '../common/schemas';
import { clubSettings } from './settings';

export const clubView = z
  .object({
    name: z.string(),
    timeZone: z.string(),
    now: instant,
    setUp: z.boolean(),
    demo: z.boolean(),
    oldestApp: z.int(),
    settings: clubSettings,
  })
  .meta({ id: 'Club' });

const identity = z.object({ name: requiredLine(80), timeZone: requiredLine(64) });

export const clubChanges = identity.extend({ settings: clubSettings.partial() }).partial();

export const setUpInput = identity.extend({
  ...linkToken.shape,
  firstName: requiredLine(100),
  lastName: requiredLine(100),
  email,
  password: newPassword,
});

export const checklistView = z.object({ hasCourt: z.boolean(), hasClass: z.boolean(), hasMembers: z.boolean() });
