import { classChanges, newClass, type SeriesScope } from '@club/domain/classes/schemas';
import { fullName } from '@club/domain/format/names';
import type { ReactElement } from 'react';
import type { z } from 'zod';
import { api, http, type Schemas } from '@/core/api/client';
import { previewThenSave } from '@/features/bookings/public';
import type { Choice } from '@/ui/choices';
import { SelectField } from '@/ui/form/choice-fields';
import { Pair } from '@/ui/form/field';
import { Form } from '@/ui/form/form';
import { NumberField, TextField } from '@/ui/form/text-fields';
import { DateTimeField } from '@/ui/form/time-fields';
import { WeeklyField } from '@/ui/form/weekly-field';
import { Group } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { toast } from '@/ui/overlay-store';
import { goBack } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';
import { KIND_CHOICES } from './class-labels';

const SCOPE_CHOICES: Choice<SeriesScope>[] = [
  { value: 'one', label: 'This class' },
  { value: 'future', label: 'This and later ones' },
  { value: 'all', label: 'All still to come' },
];

function ClassFields(): ReactElement {
  const team = api.useQuery('get', '/api/team').data?.items ?? [];
  return (
    <>
      <TextField name="title" label="Title" />
      <SelectField name="kind" label="Type" choices={KIND_CHOICES} />
      <SelectField
        name="instructorId"
        label="Instructor"
        choices={team.map((person) => ({ value: person.id, label: fullName(person) }))}
      />
      <TextField name="room" label="Room" />
      <DateTimeField name="startsAt" label="Starts" />
      <Pair>
        <NumberField name="durationMin" label="Minutes" />
        <NumberField name="capacity" label="Capacity" />
      </Pair>
      <TextField name="description" label="Description" hint="Optional." multiline />
    </>
  );
}

export function NewClassSheet({ date, onClose }: { date: string; onClose(): void }): ReactElement {
  const initial = {
    title: '',
    kind: 'group',
    room: '',
    startsAt: `${date}T18:00`,
    durationMin: 60,
    capacity: 20,
    repeat: null,
  } as const;
  async function save(body: z.infer<typeof newClass>): Promise<void> {
    if (!(await previewThenSave('Add anyway', (query) => http.POST('/api/classes', { params: { query }, body }))))
      return;
    toast(body.repeat ? 'Series added' : 'Class added');
    onClose();
  }
  return (
    <Sheet title="Add a class" onClose={onClose}>
      <Form schema={newClass} initial={initial} submit="Add class" onSubmit={save}>
        <ClassFields />
        <WeeklyField />
      </Form>
    </Sheet>
  );
}

export function EditClassSheet({ session, onClose }: { session: Schemas['Class']; onClose(): void }): ReactElement {
  async function save(body: z.infer<typeof classChanges>): Promise<void> {
    if (
      await previewThenSave('Save changes', (query) =>
        http.PATCH('/api/classes/{id}', { params: { path: session, query }, body }),
      )
    )
      onClose();
  }
  return (
    <Sheet title={`Edit ${session.title}`} onClose={onClose}>
      <Form schema={classChanges} initial={{ ...session, scope: 'one' }} submit="Save" onSubmit={save}>
        {session.seriesId && (
          <SelectField
            name="scope"
            label="Change"
            hint="For a substitute, change the instructor of this class only."
            choices={SCOPE_CHOICES}
          />
        )}
        <ClassFields />
      </Form>
    </Sheet>
  );
}

export function CancelClassSheet({ session, onClose }: { session: Schemas['Class']; onClose(): void }): ReactElement {
  const cancel = useAction(async (scope: SeriesScope) => {
    if (
      !(await previewThenSave('Cancel and tell members', (query) =>
        http.DELETE('/api/classes/{id}', { params: { path: session, query: { ...query, scope } } }),
      ))
    )
      return;
    onClose();
    goBack('/manage/timetable');
  });
  return (
    <Sheet title={`Cancel ${session.title}`} onClose={onClose}>
      <Text tone="muted">
        Everyone booked or waiting is told, and nobody gets a mark. You see who is affected first.
      </Text>
      <Group>
        {SCOPE_CHOICES.slice(0, session.seriesId ? undefined : 1).map(({ value, label }) => (
          <ListRow key={value} title={label} onPress={() => cancel.run(value)} />
        ))}
      </Group>
    </Sheet>
  );
}
