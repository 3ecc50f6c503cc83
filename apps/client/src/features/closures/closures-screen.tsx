import { type ClosureInput, closureInput } from '@club/domain/closures/schemas';
import CalendarOffIcon from 'lucide-react-native/icons/calendar-off';
import PlusIcon from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { api, http, type Schemas } from '@/core/api/client';
import { useToday } from '@/core/clock';
import { withId } from '@/core/url-state';
import { previewThenSave } from '@/features/bookings/public';
import { describeBlock, useCourtChoices } from '@/features/courts/public';
import { Button } from '@/ui/button';
import type { Choice } from '@/ui/choices';
import { MultiSelectField } from '@/ui/form/choice-fields';
import { Form, useFormValue } from '@/ui/form/form';
import { TextField } from '@/ui/form/text-fields';
import { DateTimeField } from '@/ui/form/time-fields';
import { WeeklyField } from '@/ui/form/weekly-field';
import { Group } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { askFirst } from '@/ui/overlay-store';
import { Screen } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { EmptyState, QueryView } from '@/ui/states';
import { Toggle } from '@/ui/toggle';
import { useAction } from '@/ui/use-action';

type Closure = Schemas['Closure'];

function Extent({ courts }: { courts: Choice<string>[] }): ReactElement {
  const [courtIds, setCourtIds] = useFormValue<string[] | null>('courtIds');
  return (
    <>
      <Toggle
        label="Close the whole club"
        detail="Classes in that time are cancelled too."
        value={courtIds === null}
        onChange={(whole) => setCourtIds(whole ? null : [])}
      />
      {courtIds && <MultiSelectField name="courtIds" label="Courts" choices={courts} />}
    </>
  );
}

function ClosureSheet({
  closure,
  courts,
  onClose,
}: {
  closure: Closure | undefined;
  courts: Choice<string>[];
  onClose(): void;
}): ReactElement {
  const today = useToday();
  const standing = (courtId: string): boolean => courts.some(({ value }) => value === courtId);
  const initial = closure
    ? { ...closure, courtIds: closure.courtIds?.filter(standing) ?? null }
    : { courtIds: [], startsAt: `${today}T17:00`, endsAt: `${today}T22:00`, repeat: null, reason: '' };
  async function save(body: ClosureInput): Promise<void> {
    const send = (query: { preview?: string }) =>
      closure
        ? http.PUT('/api/closures/{id}', { params: { path: closure, query }, body })
        : http.POST('/api/closures', { params: { query }, body });
    if (await previewThenSave('Confirm closure', send, true)) onClose();
  }
  const reopen = useAction(async ({ id }: Closure) => {
    if (
      !(await askFirst({
        title: 'Remove this closure?',
        message: 'The time can be booked again. Bookings that it cancelled stay cancelled.',
        confirm: 'Remove closure',
      }))
    )
      return;
    await http.DELETE('/api/closures/{id}', withId(id));
    onClose();
  });
  return (
    <Sheet title={closure ? 'Edit closure' : 'Add a closure'} onClose={onClose}>
      <Form schema={closureInput} initial={initial} submit="See what it cancels" onSubmit={save}>
        <TextField name="reason" label="Reason" hint="Members see this." />
        <Extent courts={courts} />
        <DateTimeField name="startsAt" label="From" />
        <DateTimeField name="endsAt" label="Until" />
        <WeeklyField />
      </Form>
      {closure && <Button kind="danger" label="Remove this closure" onPress={() => reopen.run(closure)} />}
    </Sheet>
  );
}

export function ClosuresScreen(): ReactElement {
  const today = useToday();
  const query = api.useQuery('get', '/api/closures');
  const courts = useCourtChoices();
  const [editing, setEditing] = useState<{ closure?: Closure }>();
  return (
    <Screen
      title="Closures"
      back="/manage"
      inSidebar
      actions={<Button kind="primary" label="Add closure" icon={PlusIcon} onPress={() => setEditing({})} />}
    >
      <QueryView query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={CalendarOffIcon}
              title="Nothing is closed"
              detail="Close courts for rain or coaching, or the whole club for a holiday."
            />
          ) : (
            <Group>
              {items.map((closure) => (
                <ListRow
                  key={closure.id}
                  title={closure.reason}
                  detail={describeBlock(closure, courts, today)}
                  onPress={() => setEditing({ closure })}
                />
              ))}
            </Group>
          )
        }
      </QueryView>
      {editing && <ClosureSheet closure={editing.closure} courts={courts} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
