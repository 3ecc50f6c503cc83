import { copyWeek } from '@club/domain/coaching/rules';
import {
  MOST_SESSIONS,
  MOST_WEEKS,
  type PlannedSession,
  type PlannedWeek,
  type TrainingPlan,
} from '@club/domain/coaching/schemas';
import type { Unit } from '@club/domain/tracking/units';
import { useFormikContext } from 'formik';
import CopyIcon from 'lucide-react-native/icons/copy';
import PlusIcon from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { newId } from '@/core/new-id';
import { Button } from '@/ui/button';
import { useFormValue } from '@/ui/form/form';
import { Column, Row } from '@/ui/layout';
import { Arrange } from './arrange';
import { SessionFields } from './session-fields';
import { WeekPicker } from './week-picker';

const newSession = (number: number): PlannedSession => ({ id: newId(), name: `Session ${number}`, exercises: [] });
export const newWeek = (): PlannedWeek => ({ sessions: [newSession(1)] });

export function WeekFields({ unit }: { unit: Unit }): ReactElement {
  const { errors, submitCount } = useFormikContext<TrainingPlan>();
  const [weeks, setWeeks] = useFormValue<PlannedWeek[]>('weeks');
  const [chosen, setChosen] = useState(0);
  const shown = Math.min(chosen, weeks.length - 1);
  const list = `weeks.${shown}.sessions`;
  const [sessions, setSessions] = useFormValue<PlannedSession[]>(list);
  function append(added: PlannedWeek): void {
    setWeeks([...weeks, added]);
    setChosen(weeks.length);
  }
  const faulty = (week: number): boolean =>
    submitCount > 0 && Array.isArray(errors.weeks) && Boolean(errors.weeks[week]);
  return (
    <>
      <Column>
        <WeekPicker
          labels={weeks.map((_, week) => `Week ${week + 1}${faulty(week) ? ' (check)' : ''}`)}
          value={shown}
          onChange={setChosen}
        />
        <Row wrap gap={0} style={{ justifyContent: 'space-between' }}>
          {weeks.length < MOST_WEEKS && (
            <Row wrap gap={0} style={{ flexShrink: 1 }}>
              <Button kind="quiet" label="Add week" icon={PlusIcon} onPress={() => append(newWeek())} />
              <Button
                kind="quiet"
                label="Copy this week"
                icon={CopyIcon}
                onPress={() => append(copyWeek({ sessions }, newId))}
              />
            </Row>
          )}
          {weeks.length > 1 && (
            <Arrange
              list="weeks"
              index={shown}
              label={`week ${shown + 1}`}
              precious={sessions.some(({ exercises }) => exercises.length > 0)}
              sideways
              onMove={setChosen}
            />
          )}
        </Row>
      </Column>
      {sessions.map(({ id }, index) => (
        <SessionFields key={id} list={list} index={index} unit={unit} />
      ))}
      {sessions.length < MOST_SESSIONS && (
        <Button
          label="Add session"
          icon={PlusIcon}
          onPress={() => setSessions([...sessions, newSession(sessions.length + 1)])}
        />
      )}
    </>
  );
}
