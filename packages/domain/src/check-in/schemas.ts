import { z } from 'zod';
import { instant, requiredLine } from '../common/schemas';
import { memberSummary } from '../members/schemas';

export const scanInput = z
  .object({ code: z.string().trim().max(8000).optional(), memberNumber: requiredLine(200).optional() })
  .refine(
    ({ code, memberNumber }) => (code === undefined) !== (memberNumber === undefined),
    'Send a code or a member number',
  );
export type ScanInput = z.infer<typeof scanInput>;

const outcome = z.object({ result: z.enum(['allowed', 'denied']), reason: z.string().nullable(), at: instant });
const visitor = memberSummary
  .pick({ id: true, firstName: true, lastName: true, memberNumber: true, membershipType: true, photoUrl: true })
  .nullable();

export const scanView = outcome
  .extend({ alreadyAt: instant.nullable(), paymentOverdue: z.boolean(), waiverMissing: z.boolean(), member: visitor })
  .meta({ id: 'Scan' });
export const checkInView = outcome
  .extend({ id: z.int(), method: z.enum(['qr', 'manual']), counted: z.boolean(), member: visitor })
  .meta({ id: 'CheckIn' });

export const cardView = z.object({ device: z.string(), key: z.string() });
