import { CHALLENGE_METRICS, type ChallengeMetric } from '@club/domain/challenges/kinds';
import { type ChallengeInput, challengeInput } from '@club/domain/challenges/schemas';
import { formatMonth } from '@club/domain/format/time';
import { addMonths } from '@club/domain/time/plain-date';
import type { ReactElement } from 'react';
import { http } from '@/core/api/client';
import { useToday } from '@/core/clock';
import { withId } from '@/core/url-state';
import { Button } from '@/ui/button';
import { SelectField } from '@/ui/form/choice-fields';
import { Form } from '@/ui/form/form';
import { NumberField, TextField } from '@/ui/form/text-fields';
import { askFirst } from '@/ui/overlay-store';
import { goBack } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { useAction } from '@/ui/use-action';

const METRICS: Record<ChallengeMetric, string> = {
  checkins: 'Check-ins',
  workouts: 'Workouts',
  steps: 'Steps',
  minutes: 'Active minutes',
};

export function ChallengeSheet({
  challenge,
  onClose,
}: {
  challenge?: ChallengeInput & { id: string };
  onClose(): void;
}): ReactElement {
  const thisMonth = useToday().slice(0, 7);
  const months = new Set([
    challenge?.month ?? thisMonth,
    ...[0, 1, 2, 3].map((ahead) => addMonths(`${thisMonth}-01`, ahead).slice(0, 7)),
  ]);
  const save = (body: ChallengeInput) =>
    (challenge
      ? http.PUT('/api/challenges/{id}', { ...withId(challenge.id), body })
      : http.POST('/api/challenges', { body })
    ).then(onClose);
  const remove = useAction(async (challengeId: string) => {
    if (
      !(await askFirst({
        title: 'Remove this challenge?',
        message: 'Everyone who joined is told.',
        confirm: 'Remove',
        danger: true,
      }))
    )
      return;
    await http.DELETE('/api/challenges/{id}', withId(challengeId));
    onClose();
    goBack('/challenges');
  });
  return (
    <Sheet title={challenge ? 'Edit challenge' : 'New challenge'} onClose={onClose}>
      <Form
        schema={challengeInput}
        initial={challenge ?? { title: '', month: thisMonth, metric: 'checkins', prize: '', terms: '' }}
        submit="Save challenge"
        onSubmit={save}
      >
        <TextField name="title" label="Title" />
        <SelectField
          name="month"
          label="Month"
          choices={[...months].map((value) => ({ value, label: formatMonth(value) }))}
        />
        <SelectField
          name="metric"
          label="What counts"
          choices={CHALLENGE_METRICS.map((value) => ({ value, label: METRICS[value] }))}
        />
        <NumberField name="target" label="Target" />
        <TextField name="prize" label="Prize" />
        <NumberField
          name="prizeCount"
          label="Number of prizes"
          hint="Left empty, everyone who reaches the target wins."
        />
        <TextField name="terms" label="Further rules" multiline />
      </Form>
      {challenge && <Button kind="danger" label="Remove this challenge" onPress={() => remove.run(challenge.id)} />}
    </Sheet>
  );
}
