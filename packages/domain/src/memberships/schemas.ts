import { z } from 'zod';
import { blankable, id, instant, line, plainDate, prose } from '../common/schemas';
import { planInput } from '../dues/schemas';
import { AUDIT_AREAS } from '../reports/schemas';

export const historyEntry = z.object({
  id: z.int(),
  at: instant,
  summary: z.string(),
  reason: z.string().nullable(),
  by: z.string().nullable(),
});

export const auditView = historyEntry
  .extend({ area: z.enum(AUDIT_AREAS), memberId: id.nullable(), member: z.string().nullable() })
  .meta({ id: 'AuditEntry' });

export const requestInput = z
  .object({
    kind: z.enum(['freeze', 'cancel']),
    /** A freeze's first day, or a cancelled membership's last. */
    effectiveOn: plainDate,
    until: blankable(plainDate).default(null),
    reason: line(200).default(''),
  })
  .refine(({ effectiveOn, until }) => !until || until > effectiveOn, {
    path: ['until'],
    error: 'Choose a day after the freeze begins',
  });
export type RequestInput = z.infer<typeof requestInput>;

export const requestView = z
  .object({
    id,
    memberId: id,
    member: z.string(),
    kind: z.enum(['freeze', 'cancel']),
    effectiveOn: z.string(),
    until: z.string().nullable(),
    reason: z.string(),
  })
  .meta({ id: 'MembershipRequest' });
export const decisionInput = z.object({ confirm: z.boolean(), note: line(200).default('') });

export const membershipView = z
  .object({
    plan: planInput.omit({ name: true }).nullable(),
    /** For the payer of a household plan, the first names of the others on it. */
    alsoCovers: z.array(z.string()),
    nextBill: z.object({ on: z.string(), amountCents: z.int(), payerId: id }).nullable(),
    /** What is left of an imported credit, which comes off the next dues. */
    creditCents: z.int(),
    joinedOn: z.string().nullable(),
    frozenFrom: z.string().nullable(),
    frozenUntil: z.string().nullable(),
    endsOn: z.string().nullable(),
    lastVisitAt: instant.nullable(),
    visitsIn30Days: z.int(),
    request: requestView.nullable(),
  })
  .meta({ id: 'Membership' });

export const noteInput = z.object({ body: prose(1000).min(1, 'This is required') });
export const noteView = noteInput.extend({ id, author: z.string(), createdAt: instant });
