import { plainDate } from '@club/domain/common/schemas';
import { dateOf, formatMonthDay, WEEKDAYS } from '@club/domain/format/time';
import { addDays, weekdayOf } from '@club/domain/time/plain-date';
import { type ReactElement, useState } from 'react';
import { useToday } from '@/core/clock';
import { Button } from '@/ui/button';
import type { Choice } from '@/ui/choices';
import { MultiSelectField, OptionalPart } from './choice-fields';
import { Field } from './field';
import { useFormValue } from './form';
import { MonthPicker } from './month-picker';
import { DateField } from './time-fields';

export const WEEKDAY_CHOICES: Choice<number>[] = WEEKDAYS.map((name, index) => ({
  value: index + 1,
  label: name.slice(0, 3),
}));

const SEASON_DAYS = 12 * 7;

export function SkipDates({ name, from }: { name: string; from: string }): ReactElement {
  const [skipped, setSkipped] = useFormValue<string[]>(name);
  const [picking, setPicking] = useState(false);
  const toggle = (date: string): void =>
    setSkipped(skipped.includes(date) ? skipped.filter((other) => other !== date) : [...skipped, date].sort());
  return (
    <Field name={name} label="Skip dates" hint={skipped.map(formatMonthDay).join(', ') || 'Holidays, for example.'}>
      {picking ? (
        <MonthPicker around={from} selected={skipped} onPick={toggle} />
      ) : (
        <Button label="Choose dates to skip" onPress={() => setPicking(true)} />
      )}
    </Field>
  );
}

/** The `repeat` of a form that also has `startsAt`. */
export function WeeklyField(): ReactElement {
  const today = useToday();
  const [startsAt] = useFormValue<string>('startsAt');
  const from = plainDate.safeParse(dateOf(startsAt)).data ?? today;
  return (
    <OptionalPart
      name="repeat"
      label="Repeat weekly"
      whenOn={{ weekdays: [weekdayOf(from)], until: addDays(from, SEASON_DAYS), skipDates: [] }}
    >
      <MultiSelectField name="repeat.weekdays" label="On" choices={WEEKDAY_CHOICES} />
      <DateField name="repeat.until" label="Last day" />
      <SkipDates name="repeat.skipDates" from={from} />
    </OptionalPart>
  );
}
