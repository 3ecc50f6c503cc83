import { clashOf, denyClash, denyInactive } from '@club/domain/bookings/rules';
import type { Player } from '@club/domain/courts/rules';
import { fullName, type Named } from '@club/domain/format/names';
import { describeLevels, suitsLevel } from '@club/domain/open-games/levels';
import type { Call } from '../../core/context';
import { transaction } from '../../core/database/transaction';
import { conflict, refusalOf } from '../../core/errors';
import { bookingNotice } from '../bookings/public';
import { checkChangeable, loadPlayers, lockReservation, playerIdsOf, saveReservation } from '../courts/public';
import { notify } from '../notifications/public';
import { checkNotBegun, loadGame, placesLeft } from './game-store';

/** Joining again gives the same answer. */
export function joinGame(call: Call, id: string): Promise<void> {
  return transaction(call, async (tx) => {
    const memberId = tx.actor.id;
    const reservation = await lockReservation(tx, id, [memberId]);
    const game = await loadGame(tx, id);
    checkChangeable(tx, reservation);
    if (playerIdsOf(reservation).includes(memberId)) return;
    checkNotBegun(tx, reservation);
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
    if (!suitsLevel(game, level))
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
