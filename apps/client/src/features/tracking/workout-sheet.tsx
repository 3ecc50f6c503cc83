import { QUICK_ACTIVITIES } from '@club/domain/tracking/kinds';
import { workoutInput } from '@club/domain/tracking/schemas';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useFormikContext } from 'formik';
import { type ReactElement, useEffect } from 'react';
import { accountKey } from '@/core/account-storage';
import { useToday } from '@/core/clock';
import { useSignedIn } from '@/core/signed-in';
import { Chips, choicesOf } from '@/ui/choices';
import { Pair } from '@/ui/form/field';
import { useFormValue } from '@/ui/form/form';
import { NumberField, TextField } from '@/ui/form/text-fields';
import { DateField } from '@/ui/form/time-fields';
import { ExerciseFields } from './exercise-fields';
import { LogSheet } from './log-list';
import type { Log } from './queries';

export type WorkoutDraft = Partial<Log<'workout'>> & { quick?: boolean };

const draftKey = (accountId: string): string => accountKey(accountId, 'workout-draft');

/** A workout that was open when the app was last closed. */
export async function unfinishedWorkout(accountId: string): Promise<WorkoutDraft | undefined> {
  return JSON.parse((await AsyncStorage.getItem(draftKey(accountId))) ?? 'null') ?? undefined;
}

// A workout stays open for an hour, in which the system may close the app.
function KeepDraft(): null {
  const { me } = useSignedIn();
  const { values, dirty } = useFormikContext();
  useEffect(() => {
    if (dirty) void AsyncStorage.setItem(draftKey(me.id), JSON.stringify(values));
  }, [me.id, values, dirty]);
  return null;
}

function Activities(): ReactElement {
  const [title, setTitle] = useFormValue<string>('title');
  return (
    <Chips label="Activity" scroll choices={choicesOf<string>(QUICK_ACTIVITIES)} value={title} onChange={setTitle} />
  );
}

export function WorkoutSheet({ workout, onClose }: { workout: WorkoutDraft; onClose(): void }): ReactElement {
  const [{ me }, today] = [useSignedIn(), useToday()];
  return (
    <LogSheet
      kind="workout"
      noun="workout"
      schema={workoutInput}
      log={{ date: today, title: 'Workout', notes: '', exercises: [], ...workout }}
      onClose={() => AsyncStorage.removeItem(draftKey(me.id)).then(onClose)}
    >
      <KeepDraft />
      {workout.quick ? <Activities /> : <ExerciseFields />}
      <Pair>
        <TextField name="title" label="Name" />
        <NumberField name="durationMin" label="Minutes" />
      </Pair>
      <DateField name="date" label="Day" />
      <TextField name="notes" label="Notes" />
    </LogSheet>
  );
}
