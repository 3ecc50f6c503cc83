// What the club works out from the logs, brought up to date with those that this device has yet to send.
import { addDays, datesFrom, daysBetween, mondayOf } from '@club/domain/time/plain-date';
import type { LogKind } from '@club/domain/tracking/kinds';
import { type HeldLogs, measureGoal, withHeldLogs } from '@club/domain/tracking/progress';
import { recordsOf } from '@club/domain/tracking/rules';
import type { Day, ExerciseRecord } from '@club/domain/tracking/schemas';
import { api, KEPT_OFFLINE, type Schemas } from '@/core/api/client';
import { useToday } from '@/core/clock';
import type { QueryState } from '@/ui/states';
import { useLogs, useStoredRecords } from './queries';

// Asked for with no date, so that the stored reply still serves on a later day with no signal.
const RECENT_DAYS = 62;
const EMPTY_DAY = { workouts: 0, minutes: 0, calories: null, weightKg: null, steps: null };

function mapQuery<From, To>(query: QueryState<From>, change: (data: From) => To): QueryState<To> {
  const { data, error, dataUpdatedAt, refetch } = query;
  return { data: data === undefined ? undefined : change(data), error, dataUpdatedAt, refetch };
}

function useHeld<Kind extends LogKind>(kind: Kind): HeldLogs<Kind> | undefined {
  const { items, since } = useLogs(kind);
  return since === undefined ? undefined : { items, since };
}

export function useDays(from: string, days: number): QueryState<Day[]> {
  const recent = from > addDays(useToday(), -RECENT_DAYS);
  const held = { workout: useHeld('workout'), nutrition: useHeld('nutrition'), weight: useHeld('weight') };
  const query = api.useQuery(
    'get',
    '/api/me/progress/days',
    { params: { query: recent ? { days: RECENT_DAYS } : { from, days } } },
    recent ? KEPT_OFFLINE : {},
  );
  return mapQuery(query, ({ items }) => {
    const known = new Map(items.map((day) => [day.date, day]));
    return withHeldLogs(
      datesFrom(from, days).map((date) => known.get(date) ?? { ...EMPTY_DAY, date }),
      held,
    );
  });
}

export function useGoals(): QueryState<Schemas['Goal'][]> {
  const [today, weights] = [useToday(), useLogs('weight').items];
  const days = useDays(mondayOf(today), 7).data;
  return mapQuery(api.useQuery('get', '/api/me/progress/goals', {}, KEPT_OFFLINE), ({ items }) =>
    items.map((stored) => {
      const goal = { ...stored, start: weights.find(({ id }) => id === stored.startLogId)?.weightKg ?? stored.start };
      const weightKg = weights.find(({ date }) => date <= today)?.weightKg ?? stored.current;
      return days ? { ...goal, ...measureGoal(goal, { days, today, weightKg }) } : stored;
    }),
  );
}

/** By each exercise's key, the most recently trained first. */
export function useRecords(): QueryState<Map<string, ExerciseRecord>> {
  const queued = useLogs('workout')
    .items.filter((log) => log.queued)
    .reverse();
  return mapQuery(
    useStoredRecords(),
    ({ items }) => new Map([...recordsOf(queued, items)].sort(([, a], [, b]) => daysBetween(a.lastDate, b.lastDate))),
  );
}
