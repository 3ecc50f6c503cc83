import { formatMoney } from '@club/domain/format/money';
import { formatWhen } from '@club/domain/format/time';
import { dataOf, http } from '@/core/api/client';
import { useSignedIn } from '@/core/signed-in';
import { useSubject, withIdFor } from '@/core/subject';
import { withId } from '@/core/url-state';
import { askFirst, toast } from '@/ui/overlay-store';
import { useAction } from '@/ui/use-action';

/** The host, or staff, cancels; a guest drops out. Either is asked first, with the real deadline. */
export function useLeaveReservation(onDroppedOut?: () => void): { run(reservationId: string): void; busy: boolean } {
  const { me, clockSkewMs } = useSignedIn();
  const { subject, memberId } = useSubject();
  return useAction(async (reservationId: string) => {
    const { guests, host, freeCancelUntil, lateFeeCents } = dataOf(
      await http.GET('/api/court-reservations/{id}', withId(reservationId)),
    );
    if (guests.some(({ id }) => id === subject.id)) {
      if (
        !(await askFirst({
          title: 'Drop out of this game?',
          message: `${host.firstName} will be told.`,
          confirm: 'Drop out',
          dismiss: 'Stay in',
          danger: true,
        }))
      )
        return;
      await http.DELETE('/api/court-reservations/{id}/guests/me', withIdFor(reservationId, memberId));
      toast('You dropped out');
      return onDroppedOut?.();
    }
    const late = Date.now() + clockSkewMs > Date.parse(freeCancelUntil);
    const deadline = late
      ? `Free cancellation ended ${formatWhen(freeCancelUntil)}, so this will be marked as a late cancellation${lateFeeCents > 0 ? ` and costs ${formatMoney(lateFeeCents)}` : ''}.`
      : `Cancelling is free until ${formatWhen(freeCancelUntil)}.`;
    const message = guests.length > 0 ? `${deadline} The guests will be told.` : deadline;
    if (
      !(await askFirst({
        title: 'Cancel this court?',
        message,
        confirm: 'Cancel reservation',
        dismiss: 'Keep it',
        danger: true,
      }))
    )
      return;
    const waive =
      me.role === 'staff' &&
      lateFeeCents > 0 &&
      (await askFirst({ title: 'Waive the late fee?', confirm: 'Waive it', dismiss: 'Charge it' }));
    await http.DELETE('/api/court-reservations/{id}', {
      params: { path: { id: reservationId }, query: { waiveFee: String(waive) } },
    });
    toast('Reservation cancelled');
  });
}
