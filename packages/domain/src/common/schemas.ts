import { z } from 'zod';

export const id = z.uuid('Choose one from the list').toLowerCase();
export const idParams = z.object({ id });

/** Several lines of users' text. PostgreSQL stores neither NUL nor half of a surrogate pair. */
export function prose(max: number): z.ZodString {
  return z
    .string('Enter some text')
    .trim()
    .max(max, `Use at most ${max} characters`)
    .refine((value) => !/[\0\p{Surrogate}]/u.test(value), 'Remove the unreadable characters');
}

/** One line of users' text, which may be empty. */
export function line(max: number): z.ZodString {
  return prose(max).refine((value) => !/[\r\n]/.test(value), 'Keep this to one line');
}

export function requiredLine(max: number): z.ZodString {
  return line(max).min(1, 'This is required');
}

export function wholeNumber(min: number, max: number): z.ZodInt {
  return z.int('Enter a whole number').min(min, `Use ${min} or more`).max(max, `Use ${max} or less`);
}

export const email = z
  .string('Enter an e-mail address')
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email('Enter a valid e-mail address'));

const inLivingMemory = (value: string): boolean => value >= '1900' && value < '2200';

export const plainDate = z.iso.date('Enter a date').refine(inLivingMemory, 'Check the year');

/** "06:30". A day may end at "24:00". */
export const clockTime = z.string('Enter a time').regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'Enter a time');

/** An instant in a request. Without an offset it is the club's wall time; `toInstant` reads both. */
export const instantInput = z.iso
  .datetime({ offset: true, local: true, error: 'Enter a date and time' })
  .refine(inLivingMemory, 'Check the year');

/** An instant in a reply: a Date in the server, sent as ISO 8601 with the club's offset. */
export const instant = z.date();

/** The reply of a route whose handler returns nothing. */
export const ok = z.object({ ok: z.literal(true) }).default({ ok: true });

export const errorReply = z
  .object({ error: z.string(), message: z.string(), fields: z.record(z.string(), z.string()).optional() })
  .meta({ id: 'Error' });

export const pageQuery = z.object({ cursor: z.string().max(1000).optional() });

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), next: z.string().nullable() });
}

/** For whom staff act. Left out, the caller acts for themselves. */
export const forMember = z.object({ memberId: id.optional() });

export const previewQuery = z.object({ preview: z.stringbool().optional() });

/** A field that a form may leave blank. Blank clears it. */
export function blankable<Schema extends z.ZodType<string, string>>(
  schema: Schema,
): z.ZodType<string | null, string | null> {
  return z
    .string()
    .trim()
    .nullable()
    .transform((value) => value || null)
    .pipe(schema.nullable());
}

/** Card processors refuse anything less. */
export const SMALLEST_CHARGE_CENTS = 50;

/** Nothing, or an amount that a card can be charged. */
export const price = z
  .int('Enter an amount')
  .min(0, 'Enter an amount')
  .max(99_999_999, 'This amount is too large')
  .refine((cents) => cents === 0 || cents >= SMALLEST_CHARGE_CENTS, 'Use $0, or at least $0.50');
