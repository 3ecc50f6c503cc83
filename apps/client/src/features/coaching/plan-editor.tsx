import { type TrainingPlan, trainingPlan } from '@club/domain/coaching/schemas';
import { FormikProvider } from 'formik';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { codeOf } from '@/core/api/api-error';
import { dataOf, http } from '@/core/api/client';
import { withId } from '@/core/url-state';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { useSchemaForm } from '@/ui/form/form';
import { TextField } from '@/ui/form/text-fields';
import { Column, Row } from '@/ui/layout';
import { askFirst, toast } from '@/ui/overlay-store';
import { goBack, Screen } from '@/ui/screen';
import { QueryView } from '@/ui/states';
import { Text } from '@/ui/text';
import { type Coaching, useCoaching } from './queries';
import { Templates } from './templates';
import { type Draft, useDraft } from './use-draft';
import { newWeek, WeekFields } from './week-fields';

/** A plan that was saved elsewhere meanwhile is replaced only if the trainer says so. */
async function savePlan(memberId: string, plan: TrainingPlan): Promise<void> {
  const put = (version: number) =>
    http.PUT('/api/coaching/{id}/plan', { ...withId(memberId), body: { ...plan, version } });
  await put(plan.version).catch(async (error) => {
    if (codeOf(error) !== 'stale_plan') throw error;
    const latest = dataOf(await http.GET('/api/coaching/{id}', withId(memberId))).plan;
    const replace = await askFirst({
      title: 'Replace the newer plan?',
      message: `${error.message} They stay on this device if you go back to look at the newer one.`,
      confirm: 'Replace it with mine',
      dismiss: 'Keep editing',
      danger: true,
    });
    if (!replace) throw error;
    await put(latest?.version ?? 0);
  });
}

function PlanForm({
  coaching: { member, plan, unit },
  draft,
}: {
  coaching: Coaching;
  draft: Draft<object>;
}): ReactElement {
  const { found, keep } = draft;
  const [initial] = useState(() => found ?? plan ?? { title: '', version: 0, weeks: [newWeek()] });
  const leftUnsaved = useRef(false);
  function leave(outcome: string): void {
    leftUnsaved.current = false;
    keep(null);
    toast(outcome);
    goBack(`/clients/${member.id}`);
  }
  const { formik, problem } = useSchemaForm({
    schema: trainingPlan,
    initial,
    onSubmit: (body) => savePlan(member.id, body).then(() => leave('Plan saved')),
  });
  const unsaved = formik.dirty || Boolean(found);
  useEffect(() => {
    leftUnsaved.current = unsaved;
    keep(unsaved ? formik.values : null);
  }, [unsaved, formik.values, keep]);
  useEffect(
    () => () => {
      if (leftUnsaved.current) toast('The plan is not saved yet. Your changes are kept on this device.');
    },
    [],
  );
  async function discard(): Promise<void> {
    if (await askFirst({ title: 'Discard your changes?', confirm: 'Discard', dismiss: 'Keep editing', danger: true }))
      leave('Changes discarded');
  }
  return (
    <FormikProvider value={formik}>
      <ScrollView keyboardShouldPersistTaps="handled" style={{ marginHorizontal: -4 }}>
        <Column gap={12} style={{ paddingHorizontal: 4, paddingBottom: 24 }}>
          <Row style={{ alignItems: 'flex-end' }}>
            <TextField name="title" label="Title" placeholder="Spring strength" onSubmitEditing={undefined} />
            <Templates />
          </Row>
          <WeekFields unit={unit} />
        </Column>
      </ScrollView>
      {problem && <Banner tone="danger" text={problem} />}
      <Row style={{ paddingBottom: 8 }}>
        <Text kind="caption" tone="warning" style={{ flex: 1 }}>
          {unsaved ? 'Not saved yet' : ''}
        </Text>
        {unsaved && <Button kind="quiet" label="Discard" onPress={discard} />}
        <Button kind="primary" label="Save plan" busy={formik.isSubmitting} onPress={formik.submitForm} />
      </Row>
    </FormikProvider>
  );
}

export function PlanEditor({ memberId }: { memberId: string }): ReactElement {
  const query = useCoaching(memberId);
  const draft = useDraft<object>(`plan ${memberId}`);
  return (
    <Screen
      title={query.data ? `${query.data.member.firstName}’s plan` : 'Plan'}
      back={`/clients/${memberId}`}
      fill
      wide
    >
      <QueryView query={query}>
        {(coaching) => draft.found !== undefined && <PlanForm coaching={coaching} draft={draft} />}
      </QueryView>
    </Screen>
  );
}
