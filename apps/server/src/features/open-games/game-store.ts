import { byId } from '@club/domain/common/collections';
import { type Named, shortName } from '@club/domain/format/names';
import type { OpenGameInput, openGameView } from '@club/domain/open-games/schemas';
import { PLAYERS_IN } from '@club/domain/open-games/schemas';
import type { z } from 'zod';
import type { Call, Ctx } from '../../core/context';
import { anyOf } from '../../core/database/rows';
import { conflict, notFound } from '../../core/errors';
import { playerIdsOf, type ReservationRow } from '../courts/public';

export function placesLeft(
  { club }: Ctx,
  { format }: Pick<OpenGameInput, 'format'>,
  { guestIds }: { guestIds: string[] },
): number {
  return Math.max(0, Math.min(PLAYERS_IN[format] - 1, club.settings.courtGuestLimit) - guestIds.length);
}

export function checkNotBegun({ now }: Ctx, { startsAt }: ReservationRow): void {
  if (startsAt <= now) throw conflict('game_started', 'This game has begun.');
}

export const loadGame = ({ db }: Ctx, id: string) =>
  db
    .selectFrom('openGames')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('open game'));

/** Games that have not begun: those with a place left, and the caller's own. */
export async function listOpenGames(call: Call): Promise<z.infer<typeof openGameView>[]> {
  const games = await call.db
    .selectFrom('courtReservations as booked')
    .innerJoin('openGames', 'openGames.id', 'booked.id')
    .innerJoin('courts', 'courts.id', 'courtId')
    .selectAll(['booked', 'openGames'])
    .select('name as courtName')
    .where('status', '=', 'confirmed')
    .where('startsAt', '>', call.now)
    .orderBy('startsAt')
    .execute();
  const people = byId(
    await call.db
      .selectFrom('members')
      .select(['id', 'firstName', 'lastName'])
      .where('id', '=', anyOf(games.flatMap(playerIdsOf)))
      .execute(),
  );
  return games
    .map((game) => ({
      ...game,
      players: playerIdsOf(game).map((playerId) => shortName(people.get(playerId) as Named)),
      invitedIds: game.memberId === call.actor.id ? game.invitedIds : [],
      placesLeft: placesLeft(call, game, game),
      me:
        game.memberId === call.actor.id
          ? ('host' as const)
          : game.guestIds.includes(call.actor.id)
            ? ('guest' as const)
            : null,
    }))
    .filter((game) => game.placesLeft > 0 || game.me);
}
