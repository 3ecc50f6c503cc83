import { formatDay, formatDuration } from '@club/domain/format/time';
import type { WorkoutInput } from '@club/domain/tracking/schemas';
import { router } from 'expo-router';
import DumbbellIcon from 'lucide-react-native/icons/dumbbell';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import { type ReactElement, useEffect, useState } from 'react';
import { useToday } from '@/core/clock';
import { useSignedIn } from '@/core/signed-in';
import { Button, IconButton } from '@/ui/button';
import { Pair } from '@/ui/form/field';
import { PagedList } from '@/ui/paged-list';
import { EmptyState } from '@/ui/states';
import { LogRow } from './log-list';
import { type Log, useLogs } from './queries';
import { unfinishedWorkout, type WorkoutDraft, WorkoutSheet } from './workout-sheet';

const SOURCES: Record<string, string> = { device: 'From your tracker', file: 'Imported' };

export function describeWorkout({ durationMin, exercises }: Pick<WorkoutInput, 'durationMin' | 'exercises'>): string {
  return [durationMin && formatDuration(durationMin), exercises.map(({ name }) => name).join(', ')]
    .filter(Boolean)
    .join(' · ');
}

export function WorkoutList(): ReactElement {
  const [{ me }, today, logs] = [useSignedIn(), useToday(), useLogs('workout')];
  const [editing, setEditing] = useState<WorkoutDraft>();
  useEffect(() => void unfinishedWorkout(me.id).then((draft) => draft && setEditing(draft)), [me.id]);
  const row = (log: Log<'workout'>): ReactElement => (
    <LogRow
      log={log}
      title={log.title}
      detail={[formatDay(log.date, today), describeWorkout(log), SOURCES[log.source ?? '']].filter(Boolean).join(' · ')}
      onEdit={() => setEditing(log)}
      action={
        log.exercises.length > 0 && (
          <IconButton
            label={`Repeat ${log.title} today`}
            icon={RepeatIcon}
            onPress={() => setEditing({ title: log.title, exercises: log.exercises })}
          />
        )
      }
    />
  );
  return (
    <>
      <Pair>
        <Button kind="primary" label="Start a workout" onPress={() => setEditing({})} />
        <Button label="Match or run" onPress={() => setEditing({ quick: true, title: 'Tennis', durationMin: 60 })} />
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
      {editing && <WorkoutSheet workout={editing} onClose={() => setEditing(undefined)} />}
    </>
  );
}
