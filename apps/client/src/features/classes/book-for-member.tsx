import { fullName } from '@club/domain/format/names';
import { type ReactElement, useState } from 'react';
import { dataOf, http, type Schemas } from '@/core/api/client';
import { newId } from '@/core/new-id';
import { withId } from '@/core/url-state';
import { askOverride, withOverride } from '@/features/bookings/public';
import { MemberPicker } from '@/features/members/public';
import { Section } from '@/ui/layout';
import { toast } from '@/ui/overlay-store';
import { Toggle } from '@/ui/toggle';
import { useAction } from '@/ui/use-action';

/** Staff book on a member's behalf. In a full class they choose between the waitlist and a recorded override. */
export function BookForMember({ session }: { session: Schemas['Class'] }): ReactElement {
  const [overbook, setOverbook] = useState(false);
  const full = session.bookedCount >= session.capacity;
  const book = useAction(async (member: Schemas['MemberSummary']) => {
    const id = newId();
    const send = (overrideReason?: string) =>
      http
        .POST('/api/classes/{id}/registrations', {
          ...withId(session.id),
          body: { id, memberId: member.id, overrideReason },
        })
        .then(dataOf);
    const reply = await (full && overbook
      ? askOverride('This class is full.').then((reason) => (reason ? send(reason) : undefined))
      : withOverride(send));
    if (reply) toast(`${fullName(member)} is ${reply.status}`);
  });
  return (
    <Section title="Book a member">
      {full && (
        <Toggle
          label="Seat them although it is full"
          detail="Otherwise they join the waitlist."
          value={overbook}
          onChange={setOverbook}
        />
      )}
      <MemberPicker label="Member’s name or number" onPick={book.run} />
    </Section>
  );
}
