import { formatDate, formatDay, formatMonthDay } from '@club/domain/format/time';
import { bestOf, describeSet, exerciseKey } from '@club/domain/tracking/rules';
import type { ExerciseRecord } from '@club/domain/tracking/schemas';
import { SET_PARTS } from '@club/domain/tracking/session';
import { DISTANCES, fromKg, fromKm, type Unit } from '@club/domain/tracking/units';
import type { ReactElement } from 'react';
import { api, PAGED, type Schemas } from '@/core/api/client';
import { useToday } from '@/core/clock';
import { Chart } from '@/ui/chart/chart';
import { Card } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { PagedGroup } from '@/ui/paged-group';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useUnit } from './queries';

const MOST_CHARTED = 20;

export interface BestSet {
  name: string;
  best: NonNullable<ExerciseRecord['best']>;
}

/** The chart follows whatever makes the record one: its weight, or else its repetitions, distance or time. */
function scaleOf(best: BestSet['best'], unit: Unit) {
  const part = SET_PARTS.find((each) => best[each]) ?? 'reps';
  if (part === 'weightKg') return { part, name: unit, convert: fromKg };
  if (part === 'distanceKm') return { part, name: DISTANCES[unit].name, convert: fromKm };
  return { part, name: part, convert: (value: number, _unit: Unit) => value };
}

export function ExerciseHistory({ name, best, onClose }: BestSet & { onClose(): void }): ReactElement {
  const [unit, today] = [useUnit(), useToday()];
  const query = api.useInfiniteQuery('get', '/api/me/workout-logs', { params: { query: { exercise: name } } }, PAGED);
  const scale = scaleOf(best, unit);
  const setsIn = ({ exercises }: Schemas['Workout']) =>
    exercises.flatMap((exercise) => (exerciseKey(exercise.name) === exerciseKey(name) ? exercise.sets : []));
  const points = (query.data?.pages[0]?.items ?? []).slice(0, MOST_CHARTED).map((workout): [string, number | null] => {
    const value = bestOf(setsIn(workout))?.[scale.part];
    return [formatMonthDay(workout.date), value ? scale.convert(value, unit) : null];
  });
  return (
    <Sheet title={name} onClose={onClose}>
      <Card tabIndex={0}>
        <Chart
          kind="line"
          summary={`Best: ${describeSet(best, unit)}, on ${formatDate(best.date)}`}
          points={points.reverse()}
        />
        {points.length > 0 && (
          <Text kind="caption" tone="muted" center>
            The best set of each workout, in {scale.name}
          </Text>
        )}
      </Card>
      <PagedGroup
        query={query}
        empty="Its workouts appear here once they have reached the club."
        row={(workout) => (
          <ListRow
            key={workout.id}
            title={formatDay(workout.date, today)}
            detail={setsIn(workout)
              .map((set) => describeSet(set, unit))
              .join(', ')}
          />
        )}
      />
    </Sheet>
  );
}
