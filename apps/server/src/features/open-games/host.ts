import { capitalise, shortName } from '@club/domain/format/names';
import { describeLevels, suitsLevel } from '@club/domain/open-games/levels';
import type { OpenGameInput } from '@club/domain/open-games/schemas';
import { whenText } from '../../core/club/current-club';
import type { Call, Tx } from '../../core/context';
import { transaction } from '../../core/database/transaction';
import { conflict, forbidden, invalid, notFound } from '../../core/errors';
import { publish } from '../../core/live/publish';
import { checkChangeable, lockReservation, type ReservationRow } from '../courts/public';
import { loadMember } from '../members/public';
import { notify } from '../notifications/public';
import { checkNotBegun, loadGame, placesLeft } from './game-store';

const MOST_INVITATIONS = 12;

const describeGame = (game: OpenGameInput): string =>
  `${capitalise(game.format)}, ${describeLevels(game).toLowerCase()}. ${game.note}`.trim();

async function lockAsHost(tx: Tx<Call>, reservationId: string): Promise<ReservationRow> {
  const reservation = await lockReservation(tx, reservationId);
  if (reservation.memberId !== tx.actor.id) throw forbidden('Only the host can do this.');
  checkChangeable(tx, reservation);
  await publish(tx, ['/api/open-games']);
  return reservation;
}

/** Those who play already are told when it opens, and when its format, levels or note change. */
export function openGame(call: Call, id: string, game: OpenGameInput): Promise<void> {
  return transaction(call, async (tx) => {
    const reservation = await lockAsHost(tx, id);
    checkNotBegun(tx, reservation);
    const before = await tx.db.selectFrom('openGames').selectAll().where('id', '=', id).executeTakeFirst();
    if (before?.format !== game.format && placesLeft(tx, game, reservation) === 0)
      throw invalid('format', 'With your guests, this game has no place left.');
    if (before && describeGame(before) === describeGame(game)) return;
    await tx.db
      .insertInto('openGames')
      .values({ ...game, id })
      .onConflict((existing) => existing.column('id').doUpdateSet(game))
      .execute();
    await notify(
      tx,
      reservation.guestIds.map((memberId) => ({
        memberId,
        id,
        topic: 'bookings',
        type: 'game_changed',
        title: before ? 'Your open game has changed' : 'Your game is open for others to join',
        body: `${whenText(tx, reservation.startsAt)}. ${describeGame(game)}`,
        link: `/reservations/${id}`,
      })),
    );
  });
}

/** Those who joined stay. */
export function closeGame(call: Call, id: string): Promise<void> {
  return transaction(call, async (tx) => {
    await lockAsHost(tx, id);
    await tx.db.deleteFrom('openGames').where('id', '=', id).execute();
  });
}

/** How a host reaches someone in the directory, without either seeing the other's contact details. */
export function invitePlayer(call: Call, id: string, memberId: string): Promise<void> {
  return transaction(call, async (tx) => {
    const [reservation, game] = [await lockAsHost(tx, id), await loadGame(tx, id)];
    const [{ sport, startsAt }, { invitedIds }] = [reservation, game];
    const { level } = await tx.db
      .selectFrom('playerLevels')
      .select('level')
      .where((eb) => eb.and({ memberId, sport, listed: true }))
      .executeTakeFirstOrThrow(() => notFound('player'));
    if (invitedIds.includes(memberId)) return;
    checkNotBegun(tx, reservation);
    if (placesLeft(tx, game, reservation) === 0) throw conflict('game_full', 'This game is full.');
    if (!suitsLevel(game, level)) throw conflict('wrong_level', 'Their level is outside this game’s range.');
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
        body: `${whenText(tx, startsAt)}. ${describeGame(game)}`,
        link: `/book?what=play&game=${id}`,
      },
    ]);
  });
}
