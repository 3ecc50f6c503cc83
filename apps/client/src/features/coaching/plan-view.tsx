import { countOf } from '@club/domain/format/names';
import { formatDay } from '@club/domain/format/time';
import { formatWeight, type Unit } from '@club/domain/tracking/units';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import DumbbellIcon from 'lucide-react-native/icons/dumbbell';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useToday } from '@/core/clock';
import { useVideos, VideoRow } from '@/features/videos/public';
import { Chips } from '@/ui/choices';
import { Group } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import type { Coaching } from './queries';

export type Session = NonNullable<Coaching['plan']>['weeks'][number]['sessions'][number];

export function describePlanned({ sets, reps, weightKg }: Session['exercises'][number], unit: Unit): string {
  return `${reps ? `${sets} × ${reps}` : countOf(sets, 'set')}${weightKg ? ` at ${formatWeight(weightKg, unit)}` : ''}`;
}

export function SessionCard({
  session,
  unit,
  doneOn,
  action,
}: {
  session: Session;
  unit: Unit;
  doneOn: string | undefined;
  action?: ReactNode;
}): ReactElement {
  const today = useToday();
  const videos = useVideos().data?.items;
  return (
    <Group>
      <ListRow
        title={session.name}
        detail={doneOn ? `Done · ${formatDay(doneOn, today)}` : countOf(session.exercises.length, 'exercise')}
        icon={doneOn ? CircleCheckIcon : DumbbellIcon}
        action={action}
      />
      {[...session.exercises.entries()].map(([position, exercise]) => {
        const video = videos?.find(({ id }) => id === exercise.videoId);
        const detail = [describePlanned(exercise, unit), exercise.notes].filter(Boolean).join(' · ');
        return video ? (
          <VideoRow key={position} video={{ ...video, title: exercise.name }} detail={detail} />
        ) : (
          <ListRow key={position} title={exercise.name} detail={detail} />
        );
      })}
    </Group>
  );
}

/** The whole plan, a week at a time. It opens at the week of the first session that is not done. */
export function PlanWeeks({
  plan,
  unit,
  done,
  actionFor,
}: {
  plan: NonNullable<Coaching['plan']>;
  unit: Unit;
  done: Map<string | null, string>;
  actionFor?(session: Session): ReactNode;
}): ReactElement {
  const [chosen, setChosen] = useState<number>();
  const week = Math.min(
    plan.weeks.length - 1,
    chosen ??
      Math.max(
        0,
        plan.weeks.findIndex(({ sessions }) => sessions.some(({ id }) => !done.has(id))),
      ),
  );
  return (
    <>
      <Chips
        label="Week"
        scroll
        choices={plan.weeks.map((_, value) => ({ value, label: `Week ${value + 1}` }))}
        value={week}
        onChange={setChosen}
      />
      {plan.weeks[week]?.sessions.map((session) => (
        <SessionCard
          key={session.id}
          session={session}
          unit={unit}
          doneOn={done.get(session.id)}
          action={actionFor?.(session)}
        />
      ))}
    </>
  );
}
