import { formatWhen } from '@club/domain/format/time';
import { dataOf, http } from '@/core/api/client';
import { useSignedIn } from '@/core/signed-in';
import { useSubject, withIdFor } from '@/core/subject';
import { withId } from '@/core/url-state';
import { askFirst, toast } from '@/ui/overlay-store';
import { useAction } from '@/ui/use-action';

/** Asks first, with the real deadline. The class is fetched afresh, because a waitlist place may just have become a booking. */
export function useCancelRegistration(): { run(classId: string): void; busy: boolean } {
  const { clockSkewMs } = useSignedIn();
  const { memberId } = useSubject();
  return useAction(async (classId: string) => {
    const { title, mine, freeCancelUntil } = dataOf(await http.GET('/api/classes/{id}', withIdFor(classId, memberId)));
    if (!mine) return;
    const waiting = mine.status === 'waitlisted';
    const late = Date.now() + clockSkewMs > Date.parse(freeCancelUntil);
    const message = waiting
      ? 'Leaving a waitlist is always free. If you join again, you go to the back.'
      : mine.excused
        ? 'You can cancel this one without a mark.'
        : late
          ? `Free cancellation ended ${formatWhen(freeCancelUntil)}, so this will be marked as a late cancellation.`
          : `Cancelling is free until ${formatWhen(freeCancelUntil)}.`;
    const confirm = waiting ? 'Leave waitlist' : 'Cancel booking';
    if (
      !(await askFirst({
        title: waiting ? 'Leave the waitlist?' : `Cancel ${title}?`,
        message,
        confirm,
        dismiss: 'Keep my place',
        danger: true,
      }))
    )
      return;
    await http.DELETE('/api/registrations/{id}', withId(mine.id));
    toast(waiting ? 'You left the waitlist' : 'Booking cancelled');
  });
}
