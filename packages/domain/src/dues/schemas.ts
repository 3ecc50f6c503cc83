import { z } from 'zod';
import { id, price, requiredLine } from '../common/schemas';

export const planInput = z.object({
  name: requiredLine(100),
  priceCents: price,
  periodMonths: z.literal([1, 3, 6, 12], 'Choose a period'),
  perHousehold: z.boolean(),
});
export const planView = planInput.extend({ id }).meta({ id: 'Plan' });
export type Plan = z.infer<typeof planView>;

const charges = z.object({ count: z.int(), totalCents: z.int() });
export const duesView = z.object({
  on: z.boolean(),
  /** `undated` members have no start date, and so no billing day. */
  plans: z.array(planView.extend({ members: z.int(), undated: z.int() })),
  /** Memberships of active members that no plan is named after, and that are therefore not billed. */
  unpriced: z.array(z.object({ name: z.string(), members: z.int() })),
  firstRun: charges,
  nextMonth: charges,
});

/** Turning dues on repeats the previewed total, so that nothing is charged that a manager has not seen. */
export const duesSwitch = z.object({ on: z.boolean(), firstRunCents: z.int().optional() });
