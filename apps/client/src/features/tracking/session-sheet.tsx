import { countOf } from '@club/domain/format/names';
import { formatNumber } from '@club/domain/format/numbers';
import { formatClock, formatDuration } from '@club/domain/format/time';
import { HOUR_MS, MINUTE_MS } from '@club/domain/time/plain-date';
import { exerciseKey, isBlank, volumeOf } from '@club/domain/tracking/rules';
import { type WorkoutInput, workoutInput } from '@club/domain/tracking/schemas';
import { finishWorkout, newRecordIn, type OpenExercise, tickedOnly } from '@club/domain/tracking/session';
import { fromKg } from '@club/domain/tracking/units';
import { FormikProvider } from 'formik';
import { type ReactElement, useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useNow } from '@/core/clock';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Chips } from '@/ui/choices';
import { useSchemaForm } from '@/ui/form/form';
import { Column, Row } from '@/ui/layout';
import { askFirst, toast } from '@/ui/overlay-store';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { ExerciseFields } from './exercise-fields';
import { useLogActions } from './log-list';
import { useRecords } from './progress-queries';
import { useUnit } from './queries';
import { type Rest, RestTimer } from './rest-timer';
import { useStored } from './use-stored';
import { WorkoutDetails } from './workout-details';

const USUAL_REST_SECONDS = 90;
const RESTS = [0, 60, 90, 120, 180].map((value) => ({ value, label: value ? formatClock(value) : 'Off' }));

/** A workout that is under way. */
export interface Session extends Partial<WorkoutInput> {
  logId: string;
  startedAt: number;
  exercises: OpenExercise[];
  rest?: Rest | null;
}

/** A workout stays open for an hour, in which the member may need their card, or the system may close the app. */
export const useUnfinished = () => useStored<Session>('workout-session-1');

function Totals({ session: { startedAt, exercises } }: { session: Session }): ReactElement {
  const unit = useUnit();
  useNow(1000);
  const elapsedMs = Math.max(0, Date.now() - startedAt);
  const sets = exercises.flatMap((exercise) => exercise.sets);
  const totals = {
    Time: elapsedMs < HOUR_MS ? formatClock(elapsedMs / 1000) : formatDuration(Math.floor(elapsedMs / MINUTE_MS)),
    Sets: `${sets.filter(({ done }) => done).length} of ${sets.length}`,
    Volume: `${formatNumber(Math.round(fromKg(volumeOf(tickedOnly(exercises)) || 0, unit)))} ${unit}`,
  };
  return (
    <Row top style={{ paddingHorizontal: 4 }}>
      {Object.entries(totals).map(([name, value]) => (
        <Column key={name} grow>
          <Text kind="caption" tone="muted">
            {name}
          </Text>
          <Text kind="strong" digits>
            {value}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

/** Someone who ticked nothing is logging afterwards, and means every set. */
async function whatWasDone(session: Session): Promise<WorkoutInput> {
  const ticked = tickedOnly(session.exercises);
  if (ticked.length === 0) return finishWorkout(workoutInput.parse(session), 0);
  const unticked = session.exercises.flatMap(({ sets }) => sets).filter((set) => !set.done && !isBlank(set)).length;
  const leaveOut =
    unticked > 0 &&
    (await askFirst({
      title: `You left ${countOf(unticked, 'set')} unticked`,
      confirm: 'Save only ticked sets',
      dismiss: 'Save every set',
    }));
  return finishWorkout(
    workoutInput.parse(leaveOut ? { ...session, exercises: ticked } : session),
    Date.now() - session.startedAt,
  );
}

/** Closing it keeps the workout, to be resumed. */
export function SessionSheet({ initial, onClose }: { initial: Session; onClose(): void }): ReactElement {
  const [{ save }, records, [, keep]] = [useLogActions('workout'), useRecords().data, useUnfinished()];
  const [chosenRest, chooseRest] = useStored<number>('rest-seconds');
  const restSeconds = chosenRest ?? USUAL_REST_SECONDS;
  const { formik, problem } = useSchemaForm({ schema: workoutInput, initial, onSubmit: finish });
  const session = formik.values as Session;
  const setRest = (rest: Rest | null): void => void formik.setFieldValue('rest', rest, false);
  useEffect(() => {
    if (formik.dirty) void keep(session);
  }, [keep, session, formik.dirty]);

  async function finish(): Promise<void> {
    const workout = await whatWasDone(session);
    const broken = workout.exercises.filter(({ name, sets }) => newRecordIn(sets, records?.get(exerciseKey(name))));
    await save(session.logId, workout);
    await keep(null);
    onClose();
    toast(`Workout saved${broken.length > 0 ? `, with ${countOf(broken.length, 'new record')}` : ''}`);
  }
  async function discard(): Promise<void> {
    const question = { title: 'Discard this workout?', confirm: 'Discard', dismiss: 'Keep going', danger: true };
    if (session.exercises.length === 0 || (await askFirst(question))) await keep(null).then(onClose);
  }
  function startRest(): void {
    Keyboard.dismiss();
    if (restSeconds > 0) setRest({ startsAt: Date.now(), endsAt: Date.now() + restSeconds * 1000 });
  }

  const footer = (
    <Column gap={4}>
      {session.rest && <RestTimer rest={session.rest} onChange={setRest} />}
      {problem && <Banner tone="danger" text={problem} />}
      <Button kind="primary" label="Save workout" busy={formik.isSubmitting} onPress={formik.submitForm} />
    </Column>
  );
  return (
    <Sheet title={session.title || 'Workout'} onClose={onClose} footer={footer}>
      <FormikProvider value={formik}>
        <Column gap={16}>
          <Totals session={session} />
          <ExerciseFields onTick={startRest} />
          <Column>
            <Text kind="label">Rest between sets</Text>
            <Chips label="Rest between sets" choices={RESTS} value={restSeconds} onChange={chooseRest} />
          </Column>
          <WorkoutDetails timed={tickedOnly(session.exercises).length > 0} />
          <Button kind="danger" label="Discard workout" onPress={discard} />
        </Column>
      </FormikProvider>
    </Sheet>
  );
}
