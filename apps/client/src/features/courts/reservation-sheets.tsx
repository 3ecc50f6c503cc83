import { slotInput } from '@club/domain/courts/schemas';
import { fullName } from '@club/domain/format/names';
import { MINUTE_MS } from '@club/domain/time/plain-date';
import { type ReactElement, useState } from 'react';
import type { z } from 'zod';
import { http, type Schemas } from '@/core/api/client';
import { useSignedIn } from '@/core/signed-in';
import { withId } from '@/core/url-state';
import { withOverride } from '@/features/bookings/public';
import { Button } from '@/ui/button';
import { SelectField } from '@/ui/form/choice-fields';
import { Form } from '@/ui/form/form';
import { DateTimeField } from '@/ui/form/time-fields';
import { Sheet } from '@/ui/sheet';
import { useAction } from '@/ui/use-action';
import { lengthChoices, useCourtChoices } from './choices';
import { type Guest, GuestPicker, guestNumbers } from './guest-picker';

interface Props {
  reservation: Schemas['Reservation'];
  onClose(): void;
}

export function GuestsSheet({ reservation, onClose }: Props): ReactElement {
  const [guests, setGuests] = useState<Guest[]>(
    reservation.guests.map((guest) => ({ memberNumber: guest.memberNumber ?? '', name: fullName(guest) })),
  );
  const [draft, setDraft] = useState('');
  const save = useAction(() =>
    http
      .PUT('/api/court-reservations/{id}/guests', {
        ...withId(reservation.id),
        body: { guestMemberNumbers: guestNumbers(guests, draft) },
      })
      .then(onClose),
  );
  return (
    <Sheet title="Change guests" onClose={onClose}>
      <GuestPicker hostId={reservation.host.id} guests={guests} onChange={setGuests} draft={draft} onDraft={setDraft} />
      <Button kind="primary" label="Save guests" busy={save.busy} onPress={save.run} />
    </Sheet>
  );
}

export function MoveSheet({ reservation, onClose }: Props): ReactElement {
  const { courtLengths } = useSignedIn().club.settings;
  const courts = useCourtChoices(reservation.sport);
  const durationMin = (Date.parse(reservation.endsAt) - Date.parse(reservation.startsAt)) / MINUTE_MS;
  async function move(body: z.infer<typeof slotInput>): Promise<void> {
    if (
      await withOverride((overrideReason) =>
        http.PATCH('/api/court-reservations/{id}', { ...withId(reservation.id), body: { ...body, overrideReason } }),
      )
    )
      onClose();
  }
  return (
    <Sheet title="Move this reservation" onClose={onClose}>
      <Form
        schema={slotInput}
        initial={{ ...reservation, durationMin }}
        submit="Move and tell the players"
        onSubmit={move}
      >
        <SelectField name="courtId" label="Court" choices={courts} />
        <DateTimeField name="startsAt" label="Starts" />
        <SelectField name="durationMin" label="Length" choices={lengthChoices(courtLengths)} />
      </Form>
    </Sheet>
  );
}
