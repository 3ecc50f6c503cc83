import { formatDay, formatDuration } from '@club/domain/format/time';
import { sumOf } from '@club/domain/tracking/progress';
import { workoutInput } from '@club/domain/tracking/schemas';
import { afresh, finishWorkout } from '@club/domain/tracking/session';
import { formatDistance, type Unit } from '@club/domain/tracking/units';
import { router } from 'expo-router';
import DumbbellIcon from 'lucide-react-native/icons/dumbbell';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import { type ReactElement, useState } from 'react';
import { useToday } from '@/core/clock';
import { Button, IconButton } from '@/ui/button';
import { Pair } from '@/ui/form/field';
import { PagedList } from '@/ui/paged-list';
import { EmptyState } from '@/ui/states';
import { ExerciseFields, openExercise } from './exercise-fields';
import { LogRow, LogSheet } from './log-list';
import { type Log, useLogs, useUnit } from './queries';
import { QuickSheet } from './quick-sheet';
import { useUnfinished } from './session-sheet';
import { WorkoutDetails } from './workout-details';
import { type WorkoutDraft, WorkoutSheet } from './workout-sheet';

type Workout = Log<'workout'>;

const SOURCES: Record<string, string> = { device: 'From your tracker', file: 'Imported' };
const editedWorkout = workoutInput.transform((workout) => finishWorkout(workout, 0));

function describeWorkout({ title, date, durationMin, exercises, source }: Workout, today: string, unit: Unit): string {
  const distance = sumOf(exercises.flatMap(({ sets }) => sets.map(({ distanceKm }) => distanceKm)));
  const facts = [
    formatDay(date, today),
    durationMin && formatDuration(durationMin),
    distance && formatDistance(distance, unit),
    SOURCES[source ?? ''],
  ];
  const names = exercises.map(({ name }) => name).filter((name) => name !== title);
  return [facts.filter(Boolean).join(' · '), names.join(', ')].filter(Boolean).join('\n');
}

function again({ title, exercises }: Workout): WorkoutDraft {
  return { title, exercises: exercises.map((exercise) => ({ ...exercise, sets: exercise.sets.map(afresh) })) };
}

export function WorkoutList(): ReactElement {
  const [today, unit, logs, [unfinished]] = [useToday(), useUnit(), useLogs('workout'), useUnfinished()];
  const [open, setOpen] = useState<{ start?: WorkoutDraft; edit?: Workout; quick?: true }>({});
  const close = (): void => setOpen({});
  const row = (log: Workout): ReactElement => (
    <LogRow
      log={log}
      title={log.title}
      detail={describeWorkout(log, today, unit)}
      onEdit={() => setOpen({ edit: { ...log, exercises: log.exercises.map(openExercise) } })}
      action={
        log.exercises.some(({ name }) => name !== log.title) && (
          <IconButton
            label={`Repeat ${log.title} today`}
            icon={RepeatIcon}
            onPress={() => setOpen({ start: again(log) })}
          />
        )
      }
    />
  );
  return (
    <>
      <Pair>
        <Button
          kind="primary"
          label={unfinished ? 'Resume workout' : 'Start a workout'}
          onPress={() => setOpen({ start: {} })}
        />
        <Button label="Match or run" onPress={() => setOpen({ quick: true })} />
      </Pair>
      <PagedList
        query={logs}
        keyOf={({ id }) => id}
        row={row}
        empty={
          <EmptyState icon={DumbbellIcon} title="No workouts yet" detail="Log one here, even with no signal.">
            <Button
              kind="quiet"
              label="Link a tracker, or import your history"
              onPress={() => router.push('/progress/sources')}
            />
          </EmptyState>
        }
      />
      {open.start && <WorkoutSheet workout={open.start} onClose={close} />}
      {open.quick && <QuickSheet logs={logs.items} onClose={close} />}
      {open.edit && (
        <LogSheet kind="workout" noun="workout" schema={editedWorkout} log={open.edit} onClose={close}>
          <ExerciseFields />
          <WorkoutDetails />
        </LogSheet>
      )}
    </>
  );
}
