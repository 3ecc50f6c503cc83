import type { WorkoutInput } from '@club/domain/tracking/schemas';
import { type ReactElement, useState } from 'react';
import { useToday } from '@/core/clock';
import { newId } from '@/core/new-id';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { openExercise } from './exercise-fields';
import { type Session, SessionSheet, useUnfinished } from './session-sheet';

export type WorkoutDraft = Partial<WorkoutInput>;

interface Props {
  workout: WorkoutDraft;
  onClose(): void;
}

function StartOrResume({ workout, unfinished, onClose }: Props & { unfinished: Session | null }): ReactElement {
  const [today, [, keep]] = [useToday(), useUnfinished()];
  const start = (): Session => ({
    date: today,
    title: 'Workout',
    ...workout,
    logId: newId(),
    startedAt: Date.now(),
    exercises: (workout.exercises ?? []).map(openExercise),
  });
  const [session, setSession] = useState(() => {
    if (!unfinished) return start();
    const same = !workout.exercises || (workout.planSessionId && workout.planSessionId === unfinished.planSessionId);
    return same ? unfinished : null;
  });
  if (session) return <SessionSheet initial={session} onClose={onClose} />;
  return (
    <Sheet title="A workout is under way" onClose={onClose}>
      <Text>“{unfinished?.title}” has not been saved.</Text>
      <Button kind="primary" label="Resume it" onPress={() => setSession(unfinished)} />
      <Button
        kind="danger"
        label="Discard it and start this one"
        onPress={() => keep(null).then(() => setSession(start()))}
      />
    </Sheet>
  );
}

/** Starts this workout, or returns to the one that was left unfinished. */
export function WorkoutSheet(props: Props): ReactElement | null {
  const [unfinished] = useUnfinished();
  return unfinished === undefined ? null : <StartOrResume {...props} unfinished={unfinished} />;
}
