import { MOST_SETS, NOTE_LENGTH } from '@club/domain/tracking/kinds';
import { describeSet } from '@club/domain/tracking/rules';
import type { ExerciseRecord } from '@club/domain/tracking/schemas';
import { afresh, type OpenExercise, SET_PARTS, type SetPart, withParts } from '@club/domain/tracking/session';
import type { Unit } from '@club/domain/tracking/units';
import ChevronUpIcon from 'lucide-react-native/icons/chevron-up';
import EllipsisIcon from 'lucide-react-native/icons/ellipsis';
import PlusIcon from 'lucide-react-native/icons/plus';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Button, IconButton } from '@/ui/button';
import { Chip } from '@/ui/choices';
import { useFormValue } from '@/ui/form/form';
import { TextField } from '@/ui/form/text-fields';
import { Card, Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useIsCramped } from '@/ui/text-size';
import { columnsFor } from './set-columns';
import { SetTable } from './set-table';

const PART_NAMES: Record<SetPart, string> = {
  weightKg: 'Weight',
  reps: 'Reps',
  distanceKm: 'Distance',
  seconds: 'Time',
  rpe: 'Effort (RPE)',
};

interface Props {
  path: string;
  unit: Unit;
  record: ExerciseRecord | undefined;
  onTick: (() => void) | undefined;
  /** Buttons that move or remove it, shown among its options. */
  children: ReactNode;
}

export function ExerciseCard({ path, unit, record, onTick, children }: Props): ReactElement {
  const [exercise, setExercise] = useFormValue<OpenExercise>(path);
  const [open, setOpen] = useState(false);
  const cramped = useIsCramped();
  const { name, note, parts, sets } = exercise;
  const previous = onTick && record?.lastSets.length ? record.lastSets : undefined;
  const roomy = parts.length <= 2 && !cramped;
  function toggle(toggled: SetPart): void {
    const chosen = SET_PARTS.filter((part) => parts.includes(part) !== (part === toggled));
    if (chosen.length > 0) setExercise(withParts(exercise, chosen));
  }
  return (
    <Card gap={0} style={{ paddingHorizontal: 0, paddingVertical: 4 }}>
      <Row style={{ paddingLeft: 16, paddingRight: 8 }}>
        <Column grow>
          <Text kind="strong">{name}</Text>
          {note && !open ? <Text kind="detail">{note}</Text> : null}
          {previous && !roomy && (
            <Text kind="caption" tone="muted">
              Last time: {previous.map((set) => describeSet(set, unit)).join(', ')}
            </Text>
          )}
        </Column>
        <IconButton
          label={`${open ? 'Hide options' : 'Options'}: ${name}`}
          icon={open ? ChevronUpIcon : EllipsisIcon}
          onPress={() => setOpen(!open)}
        />
      </Row>
      {open && (
        <Column gap={8} style={{ paddingHorizontal: 16, paddingBottom: 12 }}>
          <TextField
            name={`${path}.note`}
            label="Note"
            maxLength={NOTE_LENGTH}
            onSubmitEditing={() => setOpen(false)}
          />
          <Row role="group" aria-label="What to record" wrap style={{ rowGap: 0 }}>
            {SET_PARTS.map((part) => (
              <Chip key={part} label={PART_NAMES[part]} selected={parts.includes(part)} onPress={() => toggle(part)} />
            ))}
          </Row>
          {children}
        </Column>
      )}
      <SetTable
        path={path}
        columns={columnsFor(parts, unit)}
        record={record}
        previous={roomy ? previous : undefined}
        onTick={onTick}
      />
      <Row wrap style={{ justifyContent: 'space-between', paddingHorizontal: 4 }}>
        {sets.length < MOST_SETS && (
          <Button
            kind="quiet"
            label="Add set"
            name={`Add set: ${name}`}
            icon={PlusIcon}
            onPress={() => setExercise({ ...exercise, sets: [...sets, afresh({ ...sets.at(-1), warmUp: undefined })] })}
          />
        )}
        {sets.length > 1 && (
          <Button
            kind="quiet"
            label="Remove set"
            name={`Remove set: ${name}`}
            onPress={() => setExercise({ ...exercise, sets: sets.slice(0, -1) })}
          />
        )}
      </Row>
    </Card>
  );
}
