import { z } from 'zod';
import { clockTime, forMember, id, instant, plainDate, wholeNumber } from '../common/schemas';
import { SPORTS } from '../courts/sports';

export const MOST_WISHES = 3;

const wish = z.object({ sport: z.enum(SPORTS, 'Choose a sport'), time: clockTime, durationMin: wholeNumber(30, 240) });
export type Wish = z.infer<typeof wish>;

export const dayParams = z.object({ date: plainDate });
/** The best first. None withdraws from the draw. */
const wishes = z.array(wish).max(MOST_WISHES);
export const wishesInput = forMember.extend({ wishes });

export const DRAW_OUTCOMES = ['won', 'lost', 'ineligible'] as const;
export type DrawOutcome = (typeof DRAW_OUTCOMES)[number];

export const drawDay = z
  .object({
    wishes,
    date: z.string(),
    drawsAt: instant,
    result: z
      .object({
        outcome: z.enum(DRAW_OUTCOMES),
        position: z.int(),
        entrants: z.int(),
        seed: z.string(),
        reservationId: id.nullable(),
      })
      .nullable(),
  })
  .meta({ id: 'DrawDay' });

export const drawSummary = z.object({ date: z.string(), entrants: z.int(), winners: z.int() });

/** All that is needed to work out a draw's order again. */
export const drawRecord = z.object({
  seed: z.string(),
  drawnAt: instant,
  entries: z.array(
    z.object({ memberId: id, name: z.string(), losses: z.int(), wishes, outcome: z.enum(DRAW_OUTCOMES) }),
  ),
});
