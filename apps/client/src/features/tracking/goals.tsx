import { formatNumber } from '@club/domain/format/numbers';
import { formatDate } from '@club/domain/format/time';
import { addDays } from '@club/domain/time/plain-date';
import { GOAL_METRICS, type GoalMetric } from '@club/domain/tracking/kinds';
import { GOAL_TARGETS, goalInput } from '@club/domain/tracking/schemas';
import { formatWeight, type Unit } from '@club/domain/tracking/units';
import TargetIcon from 'lucide-react-native/icons/target';
import { type ReactElement, useState } from 'react';
import { http, type Schemas } from '@/core/api/client';
import { useToday } from '@/core/clock';
import { Button } from '@/ui/button';
import { Chips } from '@/ui/choices';
import { Form } from '@/ui/form/form';
import { NumberField, WHOLE, weightIn } from '@/ui/form/text-fields';
import { DateField } from '@/ui/form/time-fields';
import { Group, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Meter } from '@/ui/progress-bar';
import { Sheet } from '@/ui/sheet';
import { QueryView } from '@/ui/states';
import { useAction } from '@/ui/use-action';
import { useGoals } from './progress-queries';
import { useUnit } from './queries';

type Goal = Schemas['Goal'];

const NAMES: Record<GoalMetric, string> = {
  workouts_per_week: 'Workouts a week',
  calories_per_day: 'Calories a day',
  weight_kg: 'Weight',
  steps_per_day: 'Steps a day',
};

function describeGoal({ metric, current, target, start }: Goal, unit: Unit): string {
  if (metric === 'weight_kg')
    return `${formatWeight(current, unit)}, from ${formatWeight(start, unit)} to ${formatWeight(target, unit)}`;
  const what = {
    workouts_per_week: 'workouts this week',
    calories_per_day: 'kcal today',
    steps_per_day: 'steps today',
  }[metric];
  return `${formatNumber(current)} of ${formatNumber(target)} ${what}`;
}

function describeTerm({ metric, fraction, deadline }: Goal, today: string): string {
  // Passing a day's calories is not something to cheer.
  const reached = fraction >= 1 && metric !== 'calories_per_day';
  return `${NAMES[metric]} · ${reached ? 'reached · ' : ''}${deadline < today ? 'ended' : 'until'} ${formatDate(deadline)}`;
}

function GoalSheet({
  goal,
  choices,
  onClose,
}: {
  goal: Goal | undefined;
  choices: GoalMetric[];
  onClose(): void;
}): ReactElement {
  const [unit, today] = [useUnit(), useToday()];
  const [metric, setMetric] = useState(goal?.metric ?? choices[0] ?? 'weight_kg');
  const params = { path: { metric } };
  const remove = useAction(() => http.DELETE('/api/me/progress/goals/{metric}', { params }).then(onClose));
  const weight = metric === 'weight_kg';
  return (
    <Sheet title={goal ? NAMES[metric] : 'New goal'} onClose={onClose}>
      {!goal && (
        <Chips
          label="Goal"
          choices={choices.map((value) => ({ value, label: NAMES[value] }))}
          value={metric}
          onChange={setMetric}
        />
      )}
      <Form
        key={metric}
        schema={goalInput.extend({ target: GOAL_TARGETS[metric] })}
        initial={goal ?? { deadline: addDays(today, 90) }}
        submit="Save goal"
        onSubmit={(body) => http.PUT('/api/me/progress/goals/{metric}', { params, body }).then(onClose)}
      >
        <NumberField
          name="target"
          label={weight ? `Target (${unit})` : 'Target'}
          as={weight ? weightIn(unit) : WHOLE}
          hint={
            metric === 'steps_per_day' ? 'Steps come from your phone’s health store, once it is linked.' : undefined
          }
        />
        <DateField name="deadline" label="Deadline" />
      </Form>
      {goal && <Button kind="danger" label="Remove goal" busy={remove.busy} onPress={remove.run} />}
    </Sheet>
  );
}

export function Goals(): ReactElement {
  const [unit, today, query] = [useUnit(), useToday(), useGoals()];
  const [editing, setEditing] = useState<{ goal?: Goal }>();
  const unset = GOAL_METRICS.filter((metric) => !query.data?.some((goal) => goal.metric === metric));
  return (
    <Section
      title="Goals"
      action={unset.length > 0 && <Button kind="quiet" label="Add a goal" onPress={() => setEditing({})} />}
    >
      <QueryView query={query}>
        {(items) => (
          <Group>
            {items.length === 0 && (
              <ListRow icon={TargetIcon} title="No goals yet — set one" onPress={() => setEditing({})} />
            )}
            {items.map((goal) => (
              <Meter
                key={goal.metric}
                title={describeGoal(goal, unit)}
                fraction={goal.fraction}
                onPress={() => setEditing({ goal })}
                detail={describeTerm(goal, today)}
              />
            ))}
          </Group>
        )}
      </QueryView>
      {editing && <GoalSheet goal={editing.goal} choices={unset} onClose={() => setEditing(undefined)} />}
    </Section>
  );
}
