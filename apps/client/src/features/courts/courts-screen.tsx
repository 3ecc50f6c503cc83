import { type CourtInput, courtInput } from '@club/domain/courts/schemas';
import { SPORTS } from '@club/domain/courts/sports';
import { capitalise } from '@club/domain/format/names';
import { formatTimeRange, WEEKDAYS } from '@club/domain/format/time';
import LayoutGridIcon from 'lucide-react-native/icons/layout-grid';
import PlusIcon from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { api, http, type Schemas } from '@/core/api/client';
import { previewThenSave } from '@/features/bookings/public';
import { Button } from '@/ui/button';
import { Chip, choicesOf } from '@/ui/choices';
import { MultiSelectField, SelectField } from '@/ui/form/choice-fields';
import { Field, Pair } from '@/ui/form/field';
import { Form, useFormValue } from '@/ui/form/form';
import { TextField } from '@/ui/form/text-fields';
import { TimeField } from '@/ui/form/time-fields';
import { WEEKDAY_CHOICES } from '@/ui/form/weekly-field';
import { Group, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { EmptyState, QueryView } from '@/ui/states';
import { useAction } from '@/ui/use-action';

type CourtView = Schemas['Court'];

function WeekdayHours(): ReactElement {
  const [days, setDays] = useFormValue<CourtInput['weekdayHours']>('weekdayHours');
  const [opensAt] = useFormValue<string>('opensAt');
  const [closesAt] = useFormValue<string>('closesAt');
  const differs = (weekday: number): boolean => days.some((day) => day.weekday === weekday);
  const toggle = (weekday: number): void =>
    setDays(
      differs(weekday)
        ? days.filter((day) => day.weekday !== weekday)
        : [...days, { weekday, opensAt, closesAt }].sort((a, b) => a.weekday - b.weekday),
    );
  return (
    <>
      <Field
        name="weekdayHours"
        label="Days with other hours"
        hint="To close for a whole day, give it the same opening and closing time."
      >
        <Row wrap style={{ rowGap: 0 }}>
          {WEEKDAY_CHOICES.map(({ value, label }) => (
            <Chip key={value} label={label} selected={differs(value)} onPress={() => toggle(value)} />
          ))}
        </Row>
      </Field>
      {days.map(({ weekday }, index) => (
        <Pair key={weekday}>
          <TimeField name={`weekdayHours.${index}.opensAt`} label={`${WEEKDAYS[weekday - 1]} opens`} />
          <TimeField name={`weekdayHours.${index}.closesAt`} label={`${WEEKDAYS[weekday - 1]} closes`} closing />
        </Pair>
      ))}
    </>
  );
}

function CourtSheet({
  court,
  courts,
  onClose,
}: {
  court: CourtView | undefined;
  courts: CourtView[];
  onClose(): void;
}): ReactElement {
  const floors = courts.filter(({ id, linedOnId }) => id !== court?.id && !linedOnId);
  // A club's courts mostly keep the same hours, so a new one starts from the last.
  const initial = court ?? {
    opensAt: '06:00',
    closesAt: '22:00',
    weekdayHours: [],
    ...courts.at(-1),
    name: '',
    sports: [],
    linedOnId: null,
  };
  async function save(body: CourtInput): Promise<void> {
    if (
      await (court
        ? previewThenSave('Save changes', (query) =>
            http.PUT('/api/courts/{id}', { params: { path: court, query }, body }),
          )
        : http.POST('/api/courts', { body }))
    )
      onClose();
  }
  const remove = useAction(async (path: CourtView) => {
    if (
      await previewThenSave(
        'Remove court',
        (query) => http.DELETE('/api/courts/{id}', { params: { path, query } }),
        true,
      )
    )
      onClose();
  });
  return (
    <Sheet title={court ? `Edit ${court.name}` : 'Add a court'} onClose={onClose}>
      <Form schema={courtInput} initial={initial} submit={court ? 'Save' : 'Add court'} onSubmit={save}>
        <TextField name="name" label="Name" />
        <MultiSelectField name="sports" label="Sports" choices={choicesOf(SPORTS)} />
        <Pair>
          <TimeField name="opensAt" label="Opens" />
          <TimeField name="closesAt" label="Closes" closing />
        </Pair>
        <WeekdayHours />
        {floors.length > 0 && (
          <SelectField
            name="linedOnId"
            label="Shares a floor with"
            hint="For pickleball lined on a tennis court: booking one blocks the other."
            choices={[
              { value: null, label: 'No other court' },
              ...floors.map(({ id, name }) => ({ value: id, label: name })),
            ]}
          />
        )}
      </Form>
      {court && <Button kind="danger" label="Remove this court" busy={remove.busy} onPress={() => remove.run(court)} />}
    </Sheet>
  );
}

export function CourtsScreen(): ReactElement {
  const query = api.useQuery('get', '/api/courts');
  const courts = query.data?.items ?? [];
  const [editing, setEditing] = useState<{ court?: CourtView }>();
  function describe({ sports, opensAt, closesAt, linedOnId }: CourtView): string {
    const floor = courts.find(({ id }) => id === linedOnId);
    return [capitalise(sports.join(', ')), formatTimeRange(opensAt, closesAt), floor && `on ${floor.name}`]
      .filter(Boolean)
      .join(' · ');
  }
  return (
    <Screen
      title="Courts"
      back="/manage"
      inSidebar
      actions={<Button kind="primary" label="Add court" icon={PlusIcon} onPress={() => setEditing({})} />}
    >
      <QueryView query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={LayoutGridIcon}
              title="No courts yet"
              detail="Add one, and members can book it at once."
            />
          ) : (
            <Group>
              {items.map((court) => (
                <ListRow
                  key={court.id}
                  title={court.name}
                  detail={describe(court)}
                  onPress={() => setEditing({ court })}
                />
              ))}
            </Group>
          )
        }
      </QueryView>
      {editing && <CourtSheet court={editing.court} courts={courts} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
