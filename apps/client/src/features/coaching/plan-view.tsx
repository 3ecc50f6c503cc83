import { describePlanned, nextSession, sessionsOf } from '@club/domain/coaching/rules';
import type { PlanContent, PlannedSession } from '@club/domain/coaching/schemas';
import { countOf } from '@club/domain/format/names';
import { formatDay } from '@club/domain/format/time';
import type { Unit } from '@club/domain/tracking/units';
import CircleIcon from 'lucide-react-native/icons/circle';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useToday } from '@/core/clock';
import { Thumbnail, useVideos } from '@/features/videos/public';
import { Button } from '@/ui/button';
import { Card, Column, Group, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { WeekPicker } from './week-picker';

/** The day on which each session was done, by its id. */
export type DoneDates = Map<string | null, string>;

export function doneDates(workouts: { planSessionId: string | null; date: string }[]): DoneDates {
  const oldestFirst = [...workouts].sort((a, b) => a.date.localeCompare(b.date));
  return new Map(oldestFirst.map(({ planSessionId, date }) => [planSessionId, date]));
}

/** A session's exercises below a heading, each one tap from its tutorial. */
export function SessionCard({
  session,
  unit,
  heading,
}: {
  session: PlannedSession;
  unit: Unit;
  heading: ReactElement;
}): ReactElement {
  const videos = useVideos().data?.items;
  return (
    <Group>
      {heading}
      {[...session.exercises.entries()].map(([position, exercise]) => {
        const video = videos?.find(({ id }) => id === exercise.videoId);
        return (
          <Column key={position}>
            <ListRow
              title={exercise.name}
              detail={describePlanned(exercise, unit)}
              leading={<Thumbnail video={video} width={56} />}
              href={video && `/videos/${video.id}`}
            />
            {exercise.notes ? (
              <Text kind="detail" style={{ marginTop: -4, marginLeft: 84, marginRight: 16, marginBottom: 12 }}>
                {exercise.notes}
              </Text>
            ) : null}
          </Column>
        );
      })}
    </Group>
  );
}

interface Props {
  plan: PlanContent;
  unit: Unit;
  /** Undefined for a trainer who is not told. */
  done: DoneDates | undefined;
  action?: ReactNode;
  onStart?(session: PlannedSession): void;
}

function Overview({ plan, done, action }: Props): ReactElement {
  const sessions = sessionsOf(plan);
  const finished = sessions.filter(({ id }) => done?.has(id)).length;
  const total = countOf(sessions.length, 'session');
  return (
    <Card>
      <Row>
        <Column grow>
          <Text kind="strong" level={2}>
            {plan.title}
          </Text>
          <Text kind="detail" tone="muted">
            {done ? `${finished} of ${total} done` : total}
          </Text>
        </Column>
        {action}
      </Row>
      {done && <ProgressBar label="Sessions done" fraction={finished / (sessions.length || 1)} />}
    </Card>
  );
}

/** The whole plan, a week at a time. It opens at the week of the next session. */
export function PlanWeeks(props: Props): ReactElement {
  const { plan, unit, done, onStart } = props;
  const today = useToday();
  const [chosen, setChosen] = useState<number>();
  const week = Math.min(plan.weeks.length - 1, chosen ?? nextSession(plan, done ?? new Set())?.week ?? 0);
  const sessions = plan.weeks[week]?.sessions ?? [];
  function headingOf(session: PlannedSession): ReactElement {
    const doneOn = done?.get(session.id);
    const verb = doneOn ? 'Repeat' : 'Start';
    return (
      <ListRow
        title={session.name}
        detail={doneOn ? `Done · ${formatDay(doneOn, today)}` : countOf(session.exercises.length, 'exercise')}
        icon={doneOn ? CircleCheckIcon : done && CircleIcon}
        action={
          onStart && (
            <Button kind="quiet" label={verb} name={`${verb} ${session.name}`} onPress={() => onStart(session)} />
          )
        }
      />
    );
  }
  return (
    <Column gap={8}>
      <Overview {...props} />
      <WeekPicker labels={plan.weeks.map((_, index) => `Week ${index + 1}`)} value={week} onChange={setChosen} />
      {sessions.length === 0 && <Text tone="muted">A week of rest.</Text>}
      {sessions.map((session) => (
        <SessionCard key={session.id} session={session} unit={unit} heading={headingOf(session)} />
      ))}
    </Column>
  );
}
