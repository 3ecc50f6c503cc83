import { copyWeek, sessionsOf } from '@club/domain/coaching/rules';
import { type PlanContent, planContent, type TrainingPlan } from '@club/domain/coaching/schemas';
import { countOf } from '@club/domain/format/names';
import { useFormikContext } from 'formik';
import TrashIcon from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { api, http } from '@/core/api/client';
import { newId } from '@/core/new-id';
import { withId } from '@/core/url-state';
import { Button, IconButton } from '@/ui/button';
import { ListRow } from '@/ui/list-row';
import { askFirst, toast } from '@/ui/overlay-store';
import { PagedGroup } from '@/ui/paged-group';
import { onePage } from '@/ui/paged-list';
import { Sheet } from '@/ui/sheet';
import { useAction } from '@/ui/use-action';

type Template = PlanContent & { id: string };

function TemplateSheet({ onClose }: { onClose(): void }): ReactElement {
  const { values, setValues } = useFormikContext<TrainingPlan>();
  const query = api.useQuery('get', '/api/plan-templates');
  const save = useAction(async () => {
    const body = planContent.safeParse(values).data;
    if (!body) throw new Error('Give the plan a title, and check its numbers, first.');
    const taken = query.data?.items.some(({ title }) => title === body.title);
    if (taken && !(await askFirst({ title: `Replace the template ${body.title}?`, confirm: 'Replace' }))) return;
    await http.POST('/api/plan-templates', { body });
    toast('Template saved');
  });
  const remove = useAction(async ({ id, title }: Template) => {
    if (await askFirst({ title: `Delete the template ${title}?`, confirm: 'Delete', danger: true }))
      await http.DELETE('/api/plan-templates/{id}', withId(id));
  });
  async function apply({ title, weeks }: Template): Promise<void> {
    const written = sessionsOf(values).some(({ exercises }) => exercises.length > 0);
    const message = 'It replaces what is in the editor.';
    if (written && !(await askFirst({ title: `Start from ${title}?`, message, confirm: 'Use template' }))) return;
    await setValues({ ...values, title, weeks: weeks.map((week) => copyWeek(week, newId)) });
    onClose();
  }
  return (
    <Sheet title="Templates" onClose={onClose}>
      <PagedGroup
        query={onePage<Template>(query, query.data?.items)}
        empty="No templates yet. Save this plan as one, to start other clients from it."
        row={(template) => (
          <ListRow
            key={template.id}
            title={template.title}
            detail={`${countOf(template.weeks.length, 'week')} · ${countOf(sessionsOf(template).length, 'session')}`}
            onPress={() => apply(template)}
            action={
              <IconButton label={`Delete ${template.title}`} icon={TrashIcon} onPress={() => remove.run(template)} />
            }
          />
        )}
      />
      <Button label="Save this plan as a template" busy={save.busy} onPress={save.run} />
    </Sheet>
  );
}

export function Templates(): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button label="Templates" onPress={() => setOpen(true)} />
      {open && <TemplateSheet onClose={() => setOpen(false)} />}
    </>
  );
}
