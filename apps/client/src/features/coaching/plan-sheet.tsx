import {
  type PlannedSession,
  type PlannedWeek,
  planContent,
  type TrainingPlan,
  trainingPlan,
} from '@club/domain/coaching/schemas';
import { countOf } from '@club/domain/format/names';
import type { Unit } from '@club/domain/tracking/units';
import { useFormikContext } from 'formik';
import PlusIcon from 'lucide-react-native/icons/plus';
import TrashIcon from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { codeOf } from '@/core/api/api-error';
import { api, dataOf, http } from '@/core/api/client';
import { newId } from '@/core/new-id';
import { withId } from '@/core/url-state';
import { Button, IconButton } from '@/ui/button';
import { Chips } from '@/ui/choices';
import { Field } from '@/ui/form/field';
import { Form, useFormValue } from '@/ui/form/form';
import { TextField } from '@/ui/form/text-fields';
import { Group, Row, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { askFirst, toast } from '@/ui/overlay-store';
import { Sheet } from '@/ui/sheet';
import { useAction } from '@/ui/use-action';
import type { Coaching } from './queries';
import { SessionFields } from './session-fields';

const newSession = (number: number): PlannedSession => ({ id: newId(), name: `Session ${number}`, exercises: [] });

// A copy's sessions have ids of their own, so that doing one does not tick off the other.
const copyOf = <Week extends { sessions: object[] }>(week: Week): Week => ({
  ...week,
  sessions: week.sessions.map((session) => ({ ...session, id: newId() })),
});

function WeekFields({ unit }: { unit: Unit }): ReactElement {
  const { errors, submitCount } = useFormikContext<TrainingPlan>();
  const [weeks, setWeeks] = useFormValue<PlannedWeek[]>('weeks');
  const [chosen, setChosen] = useState(0);
  const shown = Math.min(chosen, weeks.length - 1);
  const week = weeks[shown] ?? { sessions: [] };
  function append(added: PlannedWeek): void {
    setWeeks([...weeks, added]);
    setChosen(weeks.length);
  }
  const labelOf = (index: number): string =>
    `Week ${index + 1}${submitCount > 0 && Array.isArray(errors.weeks) && errors.weeks[index] ? ' (check)' : ''}`;
  return (
    <>
      <Field name="weeks" label="Weeks">
        <Chips
          label="Week"
          scroll
          choices={weeks.map((_, value) => ({ value, label: labelOf(value) }))}
          value={shown}
          onChange={setChosen}
        />
        <Row wrap gap={0}>
          <Button kind="quiet" label="Add week" onPress={() => append({ sessions: [newSession(1)] })} />
          <Button kind="quiet" label="Copy this week" onPress={() => append(copyOf(week))} />
          {weeks.length > 1 && (
            <Button
              kind="quiet"
              label="Remove week"
              onPress={() => setWeeks(weeks.filter((other) => other !== week))}
            />
          )}
        </Row>
      </Field>
      {week.sessions.map(({ id }, index) => (
        <SessionFields key={id} list={`weeks.${shown}.sessions`} index={index} unit={unit} />
      ))}
      <Button
        label="Add session"
        icon={PlusIcon}
        onPress={() =>
          setWeeks(
            weeks.map((other) =>
              other === week ? { sessions: [...week.sessions, newSession(week.sessions.length + 1)] } : other,
            ),
          )
        }
      />
    </>
  );
}

function Templates(): ReactElement {
  const { values, setValues } = useFormikContext<Partial<Coaching['plan']> & object>();
  const templates = api.useQuery('get', '/api/plan-templates').data?.items ?? [];
  const save = useAction(async () => {
    const body = planContent.safeParse(values).data;
    if (!body) throw new Error('Give the plan a title, and fill in its fields, first.');
    await http.POST('/api/plan-templates', { body });
    toast('Template saved');
  });
  const remove = useAction(async ({ id, title }: (typeof templates)[number]) => {
    if (await askFirst({ title: `Delete the template ${title}?`, confirm: 'Delete', danger: true }))
      await http.DELETE('/api/plan-templates/{id}', withId(id));
  });
  async function apply({ title, weeks }: (typeof templates)[number]): Promise<void> {
    if (
      await askFirst({
        title: `Start from ${title}?`,
        message: 'It replaces what is in the editor.',
        confirm: 'Use template',
      })
    )
      await setValues({ ...values, title, weeks: weeks.map(copyOf) });
  }
  return (
    <Section
      title="Templates"
      action={<Button kind="quiet" label="Save as template" busy={save.busy} onPress={save.run} />}
    >
      <Group>
        {templates.map((template) => (
          <ListRow
            key={template.id}
            title={template.title}
            detail={countOf(template.weeks.length, 'week')}
            onPress={() => apply(template)}
            action={
              <IconButton label={`Delete ${template.title}`} icon={TrashIcon} onPress={() => remove.run(template)} />
            }
          />
        ))}
      </Group>
    </Section>
  );
}

export function PlanSheet({
  coaching: { member, plan, unit },
  onClose,
}: {
  coaching: Coaching;
  onClose(): void;
}): ReactElement {
  const [initial] = useState(() => plan ?? { title: '', version: 0, weeks: [{ sessions: [newSession(1)] }] });
  const put = (body: TrainingPlan) => http.PUT('/api/coaching/{id}/plan', { ...withId(member.id), body });
  async function save(body: TrainingPlan): Promise<void> {
    await put(body).catch(async (error) => {
      if (codeOf(error) !== 'stale_plan') throw error;
      const latest = dataOf(await http.GET('/api/coaching/{id}', withId(member.id))).plan;
      if (
        !(await askFirst({
          title: 'Replace the newer plan?',
          message: error.message,
          confirm: 'Replace it with mine',
          dismiss: 'Keep editing',
          danger: true,
        }))
      )
        throw error;
      await put({ ...body, version: latest?.version ?? 0 });
    });
    onClose();
  }
  return (
    <Sheet title={`${member.firstName}’s plan`} onClose={onClose}>
      <Form schema={trainingPlan} initial={initial} submit="Save plan" onSubmit={save}>
        <TextField name="title" label="Title" />
        <WeekFields unit={unit} />
        <Templates />
      </Form>
    </Sheet>
  );
}
