import { fullName } from '@club/domain/format/names';
import { PROGRAM_KINDS, type ProgramInput, programInput } from '@club/domain/programs/schemas';
import { addDays } from '@club/domain/time/plain-date';
import type { ReactElement } from 'react';
import { api, http, type Schemas } from '@/core/api/client';
import { useToday } from '@/core/clock';
import { withId } from '@/core/url-state';
import { choicesOf } from '@/ui/choices';
import { OptionalPart, SelectField } from '@/ui/form/choice-fields';
import { Pair } from '@/ui/form/field';
import { Form } from '@/ui/form/form';
import { MoneyField, NumberField, TextField } from '@/ui/form/text-fields';
import { DateTimeField } from '@/ui/form/time-fields';
import { Sheet } from '@/ui/sheet';

export function ProgramSheet({ program, onClose }: { program?: Schemas['Program']; onClose(): void }): ReactElement {
  const first = addDays(useToday(), 7);
  const trainers = (api.useQuery('get', '/api/team').data?.items ?? []).filter(({ role }) => role === 'trainer');
  const initial = program
    ? { ...program, refundUntil: program.refundUntil === program.startsAt ? null : program.refundUntil }
    : { title: '', startsAt: `${first}T18:00`, endsAt: `${first}T20:00`, capacity: 16 };
  const save = (body: ProgramInput) =>
    (program
      ? http.PUT('/api/programs/{id}', { ...withId(program.id), body })
      : http.POST('/api/programs', { body })
    ).then(onClose);
  return (
    <Sheet title={program ? `Edit ${program.title}` : 'Add a program'} onClose={onClose}>
      <Form schema={programInput} initial={initial} submit="Save program" onSubmit={save}>
        <TextField name="title" label="Title" />
        <SelectField name="kind" label="Kind" choices={choicesOf(PROGRAM_KINDS)} />
        <DateTimeField name="startsAt" label="Starts" />
        <DateTimeField name="endsAt" label="Ends" />
        <Pair>
          <MoneyField name="priceCents" label="Price" />
          <NumberField name="capacity" label="Capacity" />
        </Pair>
        <OptionalPart
          name="refundUntil"
          label="Another refund deadline"
          hint="Otherwise it is the start."
          whenOn={`${first}T00:00`}
        >
          <DateTimeField name="refundUntil" label="Refunds until" />
        </OptionalPart>
        <OptionalPart
          name="pack"
          label="A pack of sessions"
          hint="Lessons or training, scheduled one at a time."
          whenOn={{ sessions: 10 }}
        >
          <NumberField name="pack.sessions" label="Sessions" />
          <SelectField
            name="pack.trainerId"
            label="Trainer"
            choices={trainers.map((trainer) => ({ value: trainer.id, label: fullName(trainer) }))}
          />
        </OptionalPart>
        <TextField name="description" label="Description" multiline />
      </Form>
    </Sheet>
  );
}
