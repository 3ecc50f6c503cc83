import type { ExerciseRecord, WorkoutSet } from '@club/domain/tracking/schemas';
import { followersOf, newRecordIn, type OpenExercise, type OpenSet } from '@club/domain/tracking/session';
import CheckIcon from 'lucide-react-native/icons/check';
import TrophyIcon from 'lucide-react-native/icons/trophy';
import { type ReactElement, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useFieldError } from '@/ui/form/field';
import { useFormValue } from '@/ui/form/form';
import { NumericInput } from '@/ui/form/text-fields';
import { Column, Row } from '@/ui/layout';
import { Press } from '@/ui/press';
import { Text } from '@/ui/text';
import { radius, TOUCH, useColors } from '@/ui/theme';
import type { SetColumn } from './set-columns';

interface Props {
  /** The exercise's place in the form. */
  path: string;
  columns: SetColumn[];
  record: ExerciseRecord | undefined;
  /** Last time's sets, where there is room for a column of them. */
  previous: WorkoutSet[] | undefined;
  /** Given while the workout is under way, when sets are ticked off. */
  onTick: (() => void) | undefined;
}

function CellError({ name }: { name: string }): ReactElement | null {
  const error = useFieldError(name);
  return error ? (
    <Text kind="detail" tone="danger" role="alert" center>
      {error}
    </Text>
  ) : null;
}

/** "135 × 5", under headings that give the units. */
function briefly(set: WorkoutSet | undefined, columns: SetColumn[]): string {
  const shown = columns.flatMap(({ part, as }) => (set?.[part] ? as.show(set[part]) : []));
  return shown.join(set?.reps ? ' × ' : ' · ') || '–';
}

function SetRow({ path, columns, record, previous, onTick, at }: Props & { at: number }): ReactElement {
  const colors = useColors();
  const [exercise, setExercise] = useFormValue<OpenExercise>(path);
  // Found before the typing starts: on its way to 100 a weight is 10 for a moment, like some other set's.
  const followers = useRef<number[]>([]);
  const { name, sets } = exercise;
  const set = sets[at] ?? {};
  const label = `${name} set ${at + 1}`;
  const change = (changes: OpenSet, rows = [at]): void =>
    setExercise({
      ...exercise,
      sets: sets.map((other, row) => (rows.includes(row) ? { ...other, ...changes } : other)),
    });
  function tick(): void {
    change({ done: !set.done });
    if (!set.done) onTick?.();
  }
  return (
    <Column gap={4} style={[styles.row, set.done && { backgroundColor: colors.brandSoft }]}>
      <Row gap={4}>
        <Press
          role="checkbox"
          aria-checked={Boolean(set.warmUp)}
          aria-label={`${label} is a warm-up`}
          onPress={() => change({ warmUp: !set.warmUp })}
          style={styles.target}
        >
          <Text kind="strong" tone={set.warmUp ? 'warning' : 'muted'}>
            {set.warmUp ? 'W' : at + 1}
          </Text>
        </Press>
        {previous && (
          <Text kind="detail" tone="muted" center digits style={styles.grow}>
            {briefly(previous[at], columns)}
          </Text>
        )}
        {columns.map(({ part, heading, as }) => (
          <Column key={part} grow>
            <NumericInput
              name={`${path}.sets.${at}.${part}`}
              label={`${label}: ${heading}`}
              as={as}
              style={styles.input}
              onFocus={() => {
                followers.current = onTick && part === 'weightKg' ? followersOf(sets, at) : [];
              }}
              onChange={(value) => change({ [part]: value }, [at, ...followers.current])}
            />
          </Column>
        ))}
        {onTick && (
          <Press
            role="checkbox"
            aria-checked={Boolean(set.done)}
            aria-label={`${label} is done`}
            onPress={tick}
            style={[styles.target, { backgroundColor: set.done ? colors.brand : colors.sunken }]}
          >
            <CheckIcon size={20} color={set.done ? colors.onFill : colors.muted} />
          </Press>
        )}
      </Row>
      {columns.map(({ part }) => (
        <CellError key={part} name={`${path}.sets.${at}.${part}`} />
      ))}
      {newRecordIn(sets, record) === set && (
        <Row gap={4} style={{ justifyContent: 'center' }}>
          <TrophyIcon size={14} color={colors.warning} />
          <Text kind="caption" tone="warning">
            New personal record
          </Text>
        </Row>
      )}
    </Column>
  );
}

export function SetTable(props: Props): ReactElement {
  const { path, columns, previous, onTick } = props;
  const [sets] = useFormValue<OpenSet[]>(`${path}.sets`);
  const headings = ['set', ...(previous ? ['last time'] : []), ...columns.map(({ heading }) => heading)];
  return (
    <Column>
      <Row gap={4} aria-hidden style={[styles.row, onTick && { marginRight: TOUCH + 4 }]}>
        {headings.map((heading, at) => (
          <Text key={heading} kind="caption" tone="muted" center style={at === 0 ? { width: TOUCH } : styles.grow}>
            {heading}
          </Text>
        ))}
      </Row>
      {[...sets.keys()].map((at) => (
        <SetRow key={at} {...props} at={at} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: 4, paddingRight: 8, paddingVertical: 4 },
  grow: { flex: 1 },
  input: { textAlign: 'center', paddingHorizontal: 0, fontVariant: ['tabular-nums'] },
  target: {
    width: TOUCH,
    minHeight: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
