import { z } from 'zod';
import { id, instant, line, pageQuery, wholeNumber } from '../common/schemas';
import { SPORTS } from '../courts/sports';
import { LEVEL_NAMES } from './levels';

const level = wholeNumber(1, LEVEL_NAMES.length);
export const GAME_FORMATS = ['singles', 'doubles'] as const;
export const PLAYERS_IN = { singles: 2, doubles: 4 };

const details = z.object({
  format: z.enum(GAME_FORMATS),
  minLevel: level,
  maxLevel: level,
  note: line(140).default(''),
});
export const openGameInput = details.refine(({ minLevel, maxLevel }) => minLevel <= maxLevel, {
  path: ['maxLevel'],
  error: 'Choose this level or a higher one',
});
export type OpenGameInput = z.infer<typeof openGameInput>;

export const openGameView = details
  .extend({
    id,
    sport: z.enum(SPORTS),
    courtName: z.string(),
    startsAt: instant,
    endsAt: instant,
    players: z.array(z.string()),
    placesLeft: z.int(),
    /** Only the host is told. */
    invitedIds: z.array(id),
    me: z.enum(['host', 'guest']).nullable(),
  })
  .meta({ id: 'OpenGame' });

export const sportParams = z.object({ sport: z.enum(SPORTS) });
/** No level takes the member out of this sport's directory. */
export const levelInput = z.object({ level: level.nullable(), listed: z.boolean() });
export const levelView = sportParams.extend({ level, listed: z.boolean() });

export const playersQuery = pageQuery.extend({
  ...sportParams.shape,
  level: z.coerce.number<number | string>().pipe(level).optional(),
});
export const listedPlayer = z.object({ id, name: z.string(), level });
export const invitationInput = z.object({ memberId: id });
