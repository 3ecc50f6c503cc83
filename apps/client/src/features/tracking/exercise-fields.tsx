import { formatDay } from '@club/domain/format/time';
import { beats, describeSet, exerciseKey } from '@club/domain/tracking/rules';
import type { ExerciseRecord, LoggedExercise, WorkoutSet } from '@club/domain/tracking/schemas';
import CheckIcon from 'lucide-react-native/icons/check';
import PlusIcon from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useToday } from '@/core/clock';
import { Button } from '@/ui/button';
import { useFieldError } from '@/ui/form/field';
import { useFormValue } from '@/ui/form/form';
import { NumericInput, WHOLE, weightIn } from '@/ui/form/text-fields';
import { Card, Column, Row } from '@/ui/layout';
import { Press } from '@/ui/press';
import { Text } from '@/ui/text';
import { radius, TOUCH, useColors } from '@/ui/theme';
import { ExercisePicker } from './exercise-picker';
import { useRecords, useUnit } from './queries';
import { RestTimer } from './rest-timer';

function SetRow({
  name,
  label,
  number,
  record,
  onDone,
}: {
  name: string;
  label: string;
  number: number;
  record: ExerciseRecord | undefined;
  onDone(): void;
}): ReactElement {
  const [unit, colors] = [useUnit(), useColors()];
  const [set, setSet] = useFormValue<WorkoutSet & { done?: boolean }>(name);
  const [error] = [
    useFieldError(`${name}.weightKg`),
    useFieldError(`${name}.reps`),
    useFieldError(`${name}.seconds`),
  ].filter(Boolean);
  function tick(): void {
    setSet({ ...set, done: !set.done });
    if (!set.done) onDone();
  }
  return (
    <Column>
      <Row gap={4}>
        <Press
          role="checkbox"
          aria-checked={Boolean(set.warmUp)}
          aria-label={`${label} is a warm-up`}
          onPress={() => setSet({ ...set, warmUp: !set.warmUp })}
          style={styles.cell}
        >
          <Text kind="strong" tone={set.warmUp ? 'warning' : 'muted'}>
            {set.warmUp ? 'W' : number}
          </Text>
        </Press>
        <Column grow>
          <NumericInput name={`${name}.weightKg`} label={`${label}: ${unit}`} as={weightIn(unit)} />
        </Column>
        <Column grow>
          <NumericInput name={`${name}.reps`} label={`${label}: reps`} as={WHOLE} />
        </Column>
        <Column grow>
          <NumericInput name={`${name}.seconds`} label={`${label}: seconds`} as={WHOLE} />
        </Column>
        <Press
          role="checkbox"
          aria-checked={Boolean(set.done)}
          aria-label={`${label} is done`}
          onPress={tick}
          style={[styles.cell, { backgroundColor: set.done ? colors.brand : colors.sunken }]}
        >
          <CheckIcon size={20} color={set.done ? colors.onFill : colors.muted} />
        </Press>
      </Row>
      {error && (
        <Text kind="detail" tone="danger" role="alert">
          {error}
        </Text>
      )}
      {record?.best && beats(set, record.best) && (
        <Text kind="caption" tone="brand" center>
          New personal record
        </Text>
      )}
    </Column>
  );
}

/** A workout form's exercises. A new one starts with last time's sets. */
export function ExerciseFields(): ReactElement {
  const [unit, today] = [useUnit(), useToday()];
  const records = useRecords().data?.items ?? [];
  const [exercises, setExercises] = useFormValue<LoggedExercise[]>('exercises');
  const [rest, setRest] = useState<{ at: number; since: number }>();
  const recordOf = (name: string): ExerciseRecord | undefined =>
    records.find((record) => exerciseKey(record.name) === exerciseKey(name));
  const setSets = (at: number, sets: WorkoutSet[]): void =>
    setExercises(
      exercises.flatMap((exercise, index) => (index !== at ? exercise : sets.length > 0 ? { ...exercise, sets } : [])),
    );
  return (
    <>
      {exercises.map(({ name, note, sets }, at) => {
        const record = recordOf(name);
        const { weightKg, reps, seconds } = sets.at(-1) ?? {};
        return (
          // biome-ignore lint/suspicious/noArrayIndexKey: an exercise may be repeated, and its fields are named by position
          <Card key={at} gap={8} style={{ paddingHorizontal: 12, paddingBottom: 4 }}>
            <Column>
              <Text kind="strong">{name}</Text>
              {note ? <Text kind="detail">{note}</Text> : null}
              {record && (
                <Text kind="caption" tone="muted">
                  {formatDay(record.lastDate, today)}:{' '}
                  {record.lastSets.map((set) => describeSet(set, unit)).join(' · ')}
                </Text>
              )}
            </Column>
            <Row gap={4} aria-hidden style={{ paddingRight: TOUCH }}>
              {['Set', unit, 'Reps', 'Seconds'].map((heading, column) => (
                <Text
                  key={heading}
                  kind="caption"
                  tone="muted"
                  center
                  style={column === 0 ? { width: TOUCH } : { flex: 1 }}
                >
                  {heading}
                </Text>
              ))}
            </Row>
            {[...sets.keys()].map((index) => (
              <SetRow
                key={index}
                name={`exercises.${at}.sets.${index}`}
                label={`${name} set ${index + 1}`}
                number={index + 1}
                record={record}
                onDone={() => setRest({ at, since: Date.now() })}
              />
            ))}
            {rest?.at === at && <RestTimer key={rest.since} since={rest.since} onEnd={() => setRest(undefined)} />}
            <Row style={{ justifyContent: 'space-between' }}>
              <Button
                kind="quiet"
                label="Add set"
                name={`Add set: ${name}`}
                icon={PlusIcon}
                onPress={() => setSets(at, [...sets, { weightKg, reps, seconds }])}
              />
              <Button
                kind="quiet"
                label={sets.length > 1 ? 'Remove set' : 'Remove exercise'}
                onPress={() => setSets(at, sets.slice(0, -1))}
              />
            </Row>
          </Card>
        );
      })}
      <ExercisePicker
        own={records.map(({ name }) => name)}
        onPick={(name) => setExercises([...exercises, { name, sets: recordOf(name)?.lastSets ?? [{}] }])}
      />
    </>
  );
}

const styles = StyleSheet.create({
  cell: {
    width: TOUCH,
    minHeight: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
