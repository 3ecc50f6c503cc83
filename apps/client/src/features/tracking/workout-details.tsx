import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Pair } from '@/ui/form/field';
import { NumberField, TextField } from '@/ui/form/text-fields';
import { DateField } from '@/ui/form/time-fields';

// Return only closes the keyboard here: naming a workout halfway through must not end it.
export function WorkoutDetails({ timed = false }: { timed?: boolean }): ReactElement {
  return (
    <>
      <Pair>
        <TextField name="title" label="Name" selectTextOnFocus onSubmitEditing={Keyboard.dismiss} />
        <NumberField name="durationMin" label="Minutes" placeholder={timed ? 'From the clock' : undefined} />
      </Pair>
      <DateField name="date" label="Day" />
      <TextField name="notes" label="Notes" onSubmitEditing={Keyboard.dismiss} />
    </>
  );
}
