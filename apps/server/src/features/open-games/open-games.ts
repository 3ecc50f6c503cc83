import { clashOf, denyClash, denyInactive } from '@club/domain/bookings/rules';
import { byId } from '@club/domain/common/collections';
import type { Player } from '@club/domain/courts/rules';
import { fullName, type Named, shortName } from '@club/domain/format/names';
import { describeLevels } from '@club/domain/open-games/levels';
import type { OpenGameInput, openGameView } from '@club/domain/open-games/schemas';
import type { z } from 'zod';
import { whenText } from '../../core/club/current-club';
import type { Call, Ctx, Tx } from '../../core/context';
import { anyOf } from '../../core/database/rows';
import { transaction } from '../../core/database/transaction';
import { conflict, forbidden, invalid, notFound, refusalOf } from '../../core/errors';
import { publish } from '../../core/live/publish';
import { bookingNotice } from '../bookings/public';
import {
  checkChangeable,
  loadPlayers,
  lockReservation,
  playerIdsOf,
  type ReservationRow,
  saveReservation,
} from '../courts/public';
import { loadMember } from '../members/public';
import { notify } from '../notifications/public';

const MOST_INVITATIONS = 12;

function placesLeft(
  { club }: Ctx,
  { format }: Pick<OpenGameInput, 'format'>,
  { guestIds }: { guestIds: string[] },
): number {
  return Math.max(0, Math.min(format === 'singles' ? 1 : 3, club.settings.courtGuestLimit) - guestIds.length);
}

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

async function lockAsHost(tx: Tx<Call>, reservationId: string): Promise<ReservationRow> {
  const reservation = await lockReservation(tx, reservationId);
  if (reservation.memberId !== tx.actor.id) throw forbidden('Only the host can do this.');
  checkChangeable(tx, reservation);
  await publish(tx, ['/api/open-games']);
  return reservation;
}

/** Null closes the game to newcomers. Those who joined stay. */
export function setOpenGame(call: Call, id: string, game: OpenGameInput | null): Promise<void> {
  return transaction(call, async (tx) => {
    const reservation = await lockAsHost(tx, id);
    if (game && placesLeft(tx, game, reservation) === 0)
      throw invalid('format', 'With your guests, this game has no place left.');
    await (game
      ? tx.db
          .insertInto('openGames')
          .values({ ...game, id })
          .onConflict((existing) => existing.column('id').doUpdateSet(game))
      : tx.db.deleteFrom('openGames').where('id', '=', id)
    ).execute();
  });
}

const loadGame = ({ db }: Ctx, id: string) =>
  db
    .selectFrom('openGames')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('open game'));

/** Joining again gives the same answer. */
export function joinGame(call: Call, id: string): Promise<void> {
  return transaction(call, async (tx) => {
    const memberId = tx.actor.id;
    const reservation = await lockReservation(tx, id, [memberId]);
    const game = await loadGame(tx, id);
    checkChangeable(tx, reservation);
    if (playerIdsOf(reservation).includes(memberId)) return;
    if (reservation.startsAt <= tx.now) throw conflict('game_started', 'This game has begun.');
    if (placesLeft(tx, game, reservation) === 0) throw conflict('game_full', 'The last place was just taken.');
    const player = (await loadPlayers(tx, [memberId])).get(memberId) as Player & Named;
    const denial = denyInactive(player.status) ?? denyClash(clashOf(player.commitments, reservation));
    if (denial) throw refusalOf(denial);
    const { level } = await tx.db
      .selectFrom('playerLevels')
      .select('level')
      .where('memberId', '=', memberId)
      .where('sport', '=', reservation.sport)
      .executeTakeFirstOrThrow(() => conflict('no_level', `Set your ${reservation.sport} level first.`));
    if (level < game.minLevel || level > game.maxLevel)
      throw conflict('wrong_level', `This game is for: ${describeLevels(game).toLowerCase()}.`);
    const entries = await saveReservation(tx, reservation, { guestIds: [...reservation.guestIds, memberId] });
    await notify(
      tx,
      entries.map((entry) =>
        bookingNotice(
          tx,
          entry,
          'player_joined',
          entry.memberId === memberId ? 'You joined a game' : `${fullName(player)} joined your game`,
        ),
      ),
    );
  });
}

/** How a host reaches someone in the directory, without either seeing the other's contact details. */
export function invitePlayer(call: Call, id: string, memberId: string): Promise<void> {
  return transaction(call, async (tx) => {
    const { sport, startsAt } = await lockAsHost(tx, id);
    const { invitedIds } = await loadGame(tx, id);
    await tx.db
      .selectFrom('playerLevels')
      .select('level')
      .where((eb) => eb.and({ memberId, sport, listed: true }))
      .executeTakeFirstOrThrow(() => notFound('player'));
    if (invitedIds.includes(memberId)) return;
    if (invitedIds.length >= MOST_INVITATIONS)
      throw conflict('too_many_invitations', `Invite at most ${MOST_INVITATIONS} players to one game.`);
    await tx.db
      .updateTable('openGames')
      .set({ invitedIds: [...invitedIds, memberId] })
      .where('id', '=', id)
      .execute();
    const host = shortName(await loadMember(tx, tx.actor.id));
    await notify(tx, [
      {
        memberId,
        id,
        topic: 'bookings',
        type: 'game_invitation',
        title: `${host} invites you to play ${sport}`,
        body: `${whenText(tx, startsAt)}. Join it under Open games.`,
        link: '/book?what=play',
      },
    ]);
  });
}
