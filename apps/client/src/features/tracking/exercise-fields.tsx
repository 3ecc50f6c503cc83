import { MOST_EXERCISES } from '@club/domain/tracking/kinds';
import { exerciseKey } from '@club/domain/tracking/rules';
import type { LoggedExercise } from '@club/domain/tracking/schemas';
import { afresh, type OpenExercise, partsOf } from '@club/domain/tracking/session';
import { useFormikContext } from 'formik';
import ArrowDownIcon from 'lucide-react-native/icons/arrow-down';
import ArrowUpIcon from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { newId } from '@/core/new-id';
import { Button, IconButton } from '@/ui/button';
import { Row } from '@/ui/layout';
import { toast } from '@/ui/overlay-store';
import { ExerciseCard } from './exercise-card';
import { ExercisePicker } from './exercise-picker';
import { useRecords } from './progress-queries';
import { useUnit } from './queries';

export function openExercise(exercise: LoggedExercise): OpenExercise {
  return { ...exercise, key: newId(), parts: partsOf(exercise) };
}

/** A workout form's exercises. A new one starts with last time's sets. */
export function ExerciseFields({ onTick }: { onTick?: () => void }): ReactElement {
  const [unit, records] = [useUnit(), useRecords().data];
  const { values, setValues } = useFormikContext<{ exercises: OpenExercise[] }>();
  const { exercises } = values;
  /** Puts an exercise at a place, or with none takes it out. */
  function place(exercise: OpenExercise, at?: number): void {
    void setValues((latest) => {
      const others = latest.exercises.filter(({ key }) => key !== exercise.key);
      if (at !== undefined) others.splice(at, 0, exercise);
      return { ...latest, exercises: others };
    });
  }
  function remove(exercise: OpenExercise, at: number): void {
    place(exercise);
    toast({ text: `Removed ${exercise.name}`, action: { label: 'Undo', onPress: () => place(exercise, at) } });
  }
  function add(name: string): void {
    const last = records?.get(exerciseKey(name))?.lastSets ?? [];
    place(openExercise({ name, sets: last.length > 0 ? last.map(afresh) : [{}] }), exercises.length);
  }
  const added = exercises.map(({ name }) => exerciseKey(name));
  return (
    <>
      {exercises.map((exercise, at) => (
        <ExerciseCard
          key={exercise.key}
          path={`exercises.${at}`}
          unit={unit}
          record={records?.get(exerciseKey(exercise.name))}
          onTick={onTick}
        >
          <Row wrap>
            <Button kind="danger" label="Remove exercise" onPress={() => remove(exercise, at)} />
            {at > 0 && <IconButton label="Move up" icon={ArrowUpIcon} onPress={() => place(exercise, at - 1)} />}
            {at < exercises.length - 1 && (
              <IconButton label="Move down" icon={ArrowDownIcon} onPress={() => place(exercise, at + 1)} />
            )}
          </Row>
        </ExerciseCard>
      ))}
      {exercises.length < MOST_EXERCISES && (
        <ExercisePicker
          own={[...(records ?? [])].flatMap(([key, { name }]) => (added.includes(key) ? [] : name))}
          onPick={add}
        />
      )}
    </>
  );
}
