import { z } from 'zod';
import { id, instant, pageQuery, prose, requiredLine, wholeNumber } from '../common/schemas';
import { CHALLENGE_METRICS, CHALLENGE_STATES } from './kinds';

export const challengeInput = z.object({
  month: z.string('Choose a month').regex(/^2[01]\d\d-(0[1-9]|1[0-2])$/, 'Choose a month'),
  title: requiredLine(100),
  metric: z.enum(CHALLENGE_METRICS, 'Choose what counts'),
  target: wholeNumber(1, 10_000_000),
  prize: requiredLine(200),
  prizeCount: wholeNumber(1, 100_000).nullable().default(null),
  terms: prose(2000).default(''),
});
export type ChallengeInput = z.infer<typeof challengeInput>;

const result = z.object({ progress: z.int(), completedAt: instant.nullable(), won: z.boolean() });

export const challengeView = challengeInput
  .extend({
    id,
    entrants: z.int(),
    state: z.enum(CHALLENGE_STATES),
    joinBy: z.string(),
    lastDay: z.string(),
    mine: result.extend({ anonymous: z.boolean(), disqualifiedFor: z.string().nullable() }).nullable(),
  })
  .meta({ id: 'Challenge' });
export type ChallengeView = z.infer<typeof challengeView>;

export const challengesQuery = pageQuery.extend({ when: z.enum(['current', 'past', 'won']).default('current') });
export const challengeDetail = challengeView
  .extend({
    rules: z.array(z.string()),
    myRank: z.int().nullable(),
    /** For managers: how many would win if the results were confirmed now. Null until they can be. */
    winnersToBe: z.int().nullable(),
    /** For managers. */
    disqualified: z.array(z.object({ memberId: id, name: z.string(), reason: z.string() })),
  })
  .meta({ id: 'ChallengeDetail' });

/** Only managers get `memberId`, and full names. */
export const leaderView = result
  .extend({ rank: z.int(), name: z.string(), me: z.boolean(), memberId: id.nullable() })
  .meta({ id: 'Leader' });

export const entryInput = z.object({ anonymous: z.boolean().default(false) });
export const disqualification = z.object({ memberId: id, reason: requiredLine(200) });
export const entrantParams = z.object({ id, memberId: id });
