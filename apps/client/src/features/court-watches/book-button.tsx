import { formatWhen } from '@club/domain/format/time';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { http, type Schemas } from '@/core/api/client';
import { newId } from '@/core/new-id';
import { useSubject } from '@/core/subject';
import { Button } from '@/ui/button';
import { useAction } from '@/ui/use-action';

type Slot = Schemas['FreeSlot'];

export const slotKey = ({ courtId, startsAt, durationMin }: Slot): string => `${courtId} ${startsAt} ${durationMin}`;

/** One tap. Give it its slot's key: the id lasts until that slot is booked, so that a retry is the same request. */
export function BookButton({ slot, onBooked }: { slot: Slot; onBooked?(): Promise<unknown> }): ReactElement {
  const [id, setId] = useState(newId);
  const { memberId } = useSubject();
  const book = useAction(async () => {
    await http.POST('/api/court-reservations', { body: { ...slot, id, memberId } });
    setId(newId());
    router.push(`/reservations/${id}`);
    await onBooked?.();
  });
  return (
    <Button
      kind="quiet"
      label="Book"
      name={`Book ${slot.courtName}, ${formatWhen(slot.startsAt)}`}
      busy={book.busy}
      onPress={book.run}
    />
  );
}
