import { z } from 'zod';
import { id, instant, instantInput, plainDate, wholeNumber } from '../common/schemas';
import { SPORTS } from '../courts/sports';

export const SIDES = ['home', 'away'] as const;
export type Side = (typeof SIDES)[number];

/** Each set or game, as the home side's points and the away side's. */
export const score = z.array(z.object({ home: wholeNumber(0, 99), away: wholeNumber(0, 99) })).max(5);
export type Score = z.infer<typeof score>;
export const scoreInput = z.object({ score });

export const leagueInput = z.object({
  sport: z.enum(SPORTS, 'Choose a sport'),
  bestOf: z.literal([1, 3, 5]).default(3),
  courtIds: z.array(id).min(1, 'Choose a court').max(50),
  /** The first night. Later rounds are weekly, on the same weekday. */
  startsAt: instantInput,
  matchMinutes: wholeNumber(30, 240).multipleOf(30, 'Use whole half hours'),
  skipDates: z.array(plainDate).max(52).default([]),
  /** Left out, singles. */
  pairs: z.array(z.array(id).length(2, 'A pair is two players')).max(50).nullish(),
});
export type LeagueInput = z.infer<typeof leagueInput>;

export const leagueView = z.object({
  id,
  title: z.string(),
  sport: z.enum(SPORTS),
  playing: z.boolean(),
  finished: z.boolean(),
  /** Matches that are disputed or postponed. */
  forStaff: z.int(),
});

export const MATCH_STATES = ['scheduled', 'postponed', 'reported', 'disputed', 'confirmed', 'walkover', 'bye'] as const;
export type MatchState = (typeof MATCH_STATES)[number];

export const matchView = z
  .object({
    id,
    leagueId: id,
    round: z.int(),
    home: z.string(),
    away: z.string().nullable(),
    /** Null when it has no court and time: `place` and the times are then those it had. */
    courtId: id.nullable(),
    place: z.string(),
    startsAt: instant,
    endsAt: instant,
    state: z.enum(MATCH_STATES),
    score,
    reporter: z.enum(SIDES).nullable(),
    winner: z.enum(SIDES).nullable(),
    mySide: z.enum(SIDES).nullable(),
  })
  .meta({ id: 'Match' });
export const matchDetail = matchView.extend({
  title: z.string(),
  sport: z.enum(SPORTS),
  bestOf: z.int(),
  cancelled: z.boolean(),
});
export const leagueDetail = leagueView.extend({ bestOf: z.int(), cancelled: z.boolean(), matches: z.array(matchView) });

export const standingView = z.object({
  id,
  name: z.string(),
  played: z.int(),
  won: z.int(),
  lost: z.int(),
  setDifference: z.int(),
  pointDifference: z.int(),
  withdrawn: z.boolean(),
  mine: z.boolean(),
});
export type LeagueRow = z.infer<typeof standingView>;

/** `score` is the one that the opponent was shown, so that they never confirm another. */
export const answerInput = z.object({ agree: z.boolean(), score });
export const matchTimeInput = z.object({ courtId: id, startsAt: instantInput });
/** A score, or a walkover to one side or to neither. */
export const rulingInput = z.object({ score: score.default([]), walkover: z.enum([...SIDES, 'neither']).optional() });
