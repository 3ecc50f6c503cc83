import { type ClosureInput, closureInput } from '@club/domain/closures/schemas';
import { fullName, type Named } from '@club/domain/format/names';
import { dateOf, timeOf } from '@club/domain/format/time';
import { PROGRAM_KINDS, type ProgramInput, programInput } from '@club/domain/programs/schemas';
import { addDays } from '@club/domain/time/plain-date';
import PencilIcon from 'lucide-react-native/icons/pencil';
import PlusIcon from 'lucide-react-native/icons/plus';
import XIcon from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { api, http, type Schemas } from '@/core/api/client';
import { useNow, useToday } from '@/core/clock';
import { useMay } from '@/core/signed-in';
import { withId } from '@/core/url-state';
import { BOOKING_BADGES, previewThenSave } from '@/features/bookings/public';
import { MemberPicker } from '@/features/members/public';
import { Banner } from '@/ui/banner';
import { Button, IconButton } from '@/ui/button';
import { choicesOf } from '@/ui/choices';
import { MultiSelectField, OptionalPart, SelectField } from '@/ui/form/choice-fields';
import { Pair } from '@/ui/form/field';
import { Form } from '@/ui/form/form';
import { MoneyField, NumberField, TextField } from '@/ui/form/text-fields';
import { DateTimeField } from '@/ui/form/time-fields';
import { WeeklyField } from '@/ui/form/weekly-field';
import { Group, Row, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { askFirst } from '@/ui/overlay-store';
import { goBack, Screen } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { Toggle } from '@/ui/toggle';
import { useAction } from '@/ui/use-action';
import { ProgramList } from './program-list';

type Program = Schemas['Program'];

function ProgramSheet({ program, onClose }: { program?: Program; onClose(): void }): ReactElement {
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

function HoldSheet({ program, onClose }: { program: Program; onClose(): void }): ReactElement {
  const courts = api.useQuery('get', '/api/courts').data?.items ?? [];
  const initial = {
    courtIds: [],
    reason: program.title,
    startsAt: program.startsAt,
    endsAt: `${dateOf(program.startsAt)}T${timeOf(program.endsAt)}`,
    repeat: null,
  };
  async function save(body: ClosureInput): Promise<void> {
    if (
      await previewThenSave('Hold courts', (query) =>
        http.PUT('/api/programs/{id}/courts', { params: { path: program, query }, body }),
      )
    )
      onClose();
  }
  return (
    <Sheet title="Hold courts" onClose={onClose}>
      {program.hold && <Banner text="This replaces the program’s current hold." />}
      <Form schema={closureInput} initial={initial} submit="Hold these courts" onSubmit={save}>
        <MultiSelectField
          name="courtIds"
          label="Courts"
          choices={courts.map(({ id, name }) => ({ value: id, label: name }))}
        />
        <DateTimeField name="startsAt" label="From" />
        <DateTimeField name="endsAt" label="Until" />
        <WeeklyField />
      </Form>
    </Sheet>
  );
}

/** What staff see below a program. */
export function ProgramAdmin({
  program,
  onRegister,
}: {
  program: Program;
  onRegister(memberId: string): void;
}): ReactElement {
  const [sheet, setSheet] = useState<'edit' | 'hold'>();
  const close = (): void => setSheet(undefined);
  const roster = api.useQuery('get', '/api/programs/{id}/roster', withId(program.id)).data?.items ?? [];
  const cancel = useAction(async () => {
    if (
      await previewThenSave(
        'Cancel the program',
        (query) => http.DELETE('/api/programs/{id}', { params: { path: program, query } }),
        true,
      )
    )
      goBack('/manage/programs');
  });
  const started = useNow() >= Date.parse(program.startsAt) && !program.pack;
  const mark = useAction(({ id, came }: { id: string; came: boolean }) =>
    http.PUT('/api/registrations/{id}/attendance', {
      ...withId(id),
      body: { attendance: came ? 'attended' : 'no_show' },
    }),
  );
  const remove = useAction(async (person: Named & { registrationId: string }) => {
    const question = {
      title: `Cancel for ${fullName(person)}?`,
      message: 'They are refunded if the deadline has not passed.',
      confirm: 'Cancel registration',
      danger: true,
    };
    if (await askFirst(question)) await http.DELETE('/api/registrations/{id}', withId(person.registrationId));
  });
  return (
    <Section title="For staff">
      {useMay('manager') && (
        <Row wrap>
          <Button label="Edit" icon={PencilIcon} onPress={() => setSheet('edit')} />
          <Button label="Hold courts" onPress={() => setSheet('hold')} />
          <Button kind="danger" label="Cancel program" busy={cancel.busy} onPress={cancel.run} />
        </Row>
      )}
      <MemberPicker label="Register a member by name or number" onPick={({ id }) => onRegister(id)} />
      {roster.length > 0 && (
        <Group>
          {roster.map((person) => (
            <ListRow
              key={person.registrationId}
              title={fullName(person)}
              href={`/manage/members/${person.id}`}
              detail={person.attendance ? BOOKING_BADGES[person.attendance].label : undefined}
              action={
                <Row>
                  {started && (
                    <Toggle
                      bare
                      label={`${fullName(person)} came`}
                      value={person.attendance === 'attended'}
                      onChange={(came) => mark.run({ id: person.registrationId, came })}
                    />
                  )}
                  <IconButton
                    label={`Cancel for ${fullName(person)}`}
                    icon={XIcon}
                    onPress={() => remove.run(person)}
                  />
                </Row>
              }
            />
          ))}
        </Group>
      )}
      {sheet === 'edit' && <ProgramSheet program={program} onClose={close} />}
      {sheet === 'hold' && <HoldSheet program={program} onClose={close} />}
    </Section>
  );
}

export function ManageProgramsScreen(): ReactElement {
  const [adding, setAdding] = useState(false);
  return (
    <Screen
      title="Programs"
      back="/manage"
      inSidebar
      fill
      actions={
        useMay('manager') && (
          <Button kind="primary" label="Add program" icon={PlusIcon} onPress={() => setAdding(true)} />
        )
      }
    >
      <ProgramList />
      {adding && <ProgramSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}
