import { QUICK_ACTIVITIES } from '@club/domain/tracking/kinds';
import { quickWorkout } from '@club/domain/tracking/schemas';
import { coversGround } from '@club/domain/tracking/session';
import { DISTANCES } from '@club/domain/tracking/units';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import type { z } from 'zod';
import { useToday } from '@/core/clock';
import { Chips, choicesOf } from '@/ui/choices';
import { Pair } from '@/ui/form/field';
import { NumberField, TextField } from '@/ui/form/text-fields';
import { DateField } from '@/ui/form/time-fields';
import { LogSheet } from './log-list';
import { type Log, useUnit } from './queries';
import { distanceIn } from './set-columns';

const USUAL_MINUTES = 60;
const ACTIVITIES: readonly string[] = QUICK_ACTIVITIES;

function likeLastTime(title: string, logs: Log<'workout'>[]): { title: string; durationMin: number } {
  return { title, durationMin: logs.find((log) => log.title === title)?.durationMin ?? USUAL_MINUTES };
}

function QuickFields({ logs }: { logs: Log<'workout'>[] }): ReactElement {
  const unit = useUnit();
  const { values, setValues } = useFormikContext<z.input<typeof quickWorkout>>();
  return (
    <>
      <Chips
        label="Activity"
        choices={choicesOf(ACTIVITIES)}
        value={values.title}
        onChange={(title) => setValues({ ...values, ...likeLastTime(title, logs), distanceKm: null })}
      />
      <Pair>
        <TextField name="title" label="Name" />
        <NumberField name="durationMin" label="Minutes" />
      </Pair>
      {coversGround(values.title) || values.distanceKm ? (
        <NumberField name="distanceKm" label={`Distance (${DISTANCES[unit].name})`} as={distanceIn(unit)} />
      ) : null}
      <DateField name="date" label="Day" />
      <TextField name="notes" label="Notes" />
    </>
  );
}

/** A match or a run. It opens as the last one, so that the usual game takes two taps. */
export function QuickSheet({ logs, onClose }: { logs: Log<'workout'>[]; onClose(): void }): ReactElement {
  const usual = logs.find(({ title }) => ACTIVITIES.includes(title))?.title ?? QUICK_ACTIVITIES[0];
  return (
    <LogSheet
      kind="workout"
      noun="workout"
      schema={quickWorkout}
      log={{ date: useToday(), ...likeLastTime(usual, logs) }}
      onClose={onClose}
    >
      <QuickFields logs={logs} />
    </LogSheet>
  );
}
