import { type ClosureInput, closureInput } from '@club/domain/closures/schemas';
import { dateOf, timeOf } from '@club/domain/format/time';
import { weekdayOf } from '@club/domain/time/plain-date';
import type { ReactElement } from 'react';
import { http, type Schemas } from '@/core/api/client';
import { withId } from '@/core/url-state';
import { previewThenSave } from '@/features/bookings/public';
import { useCourtChoices } from '@/features/courts/public';
import { Button } from '@/ui/button';
import { MultiSelectField } from '@/ui/form/choice-fields';
import { Form } from '@/ui/form/form';
import { DateTimeField } from '@/ui/form/time-fields';
import { WeeklyField } from '@/ui/form/weekly-field';
import { askFirst } from '@/ui/overlay-store';
import { Sheet } from '@/ui/sheet';
import { useAction } from '@/ui/use-action';

/** The program's own hours, and once a week if it lasts longer than a day. */
function firstGuess({ startsAt, endsAt }: Schemas['Program']): Omit<ClosureInput, 'reason' | 'courtIds'> {
  const [first, last] = [dateOf(startsAt), dateOf(endsAt)];
  const repeat = first === last ? null : { weekdays: [weekdayOf(first)], until: last, skipDates: [] };
  return { startsAt, endsAt: `${first}T${timeOf(endsAt)}`, repeat };
}

export function HoldSheet({ program, onClose }: { program: Schemas['Program']; onClose(): void }): ReactElement {
  const [{ id, title, hold }, courts] = [program, useCourtChoices()];
  const courtIds = courts.map(({ value }) => value).filter((courtId) => hold?.courtIds?.includes(courtId));
  async function save(body: ClosureInput): Promise<void> {
    const send = (query: { preview?: string }) =>
      http.PUT('/api/programs/{id}/courts', { params: { path: { id }, query }, body });
    if (await previewThenSave('Hold courts', send)) onClose();
  }
  const release = useAction(async () => {
    const message = 'Members can book them again. The program goes ahead.';
    if (await askFirst({ title: 'Release these courts?', message, confirm: 'Release', danger: true }))
      await http.DELETE('/api/programs/{id}/courts', withId(id)).then(onClose);
  });
  return (
    <Sheet title="Hold courts" onClose={onClose}>
      <Form
        schema={closureInput}
        initial={{ ...(hold ?? firstGuess(program)), courtIds, reason: title }}
        submit="Hold these courts"
        onSubmit={save}
      >
        <MultiSelectField name="courtIds" label="Courts" choices={courts} />
        <DateTimeField name="startsAt" label="From" />
        <DateTimeField name="endsAt" label="Until" />
        <WeeklyField />
      </Form>
      {hold && <Button kind="danger" label="Release the courts" busy={release.busy} onPress={release.run} />}
    </Sheet>
  );
}
