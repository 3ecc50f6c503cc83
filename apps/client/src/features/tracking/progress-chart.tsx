import { countOf } from '@club/domain/format/names';
import { formatNumber, rounded } from '@club/domain/format/numbers';
import { formatDuration, formatMonth, formatMonthDay, formatWeekday } from '@club/domain/format/time';
import { addDays, addMonths, daysBetween, mondayOf } from '@club/domain/time/plain-date';
import type { GoalMetric } from '@club/domain/tracking/kinds';
import { fromKg, type Unit } from '@club/domain/tracking/units';
import { keepPreviousData } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { api, KEPT_OFFLINE } from '@/core/api/client';
import { useToday } from '@/core/clock';
import { Chart } from '@/ui/chart/chart';
import { Chips, choicesOf, Stepper } from '@/ui/choices';
import { Card, Column, Row } from '@/ui/layout';
import { QueryView } from '@/ui/states';
import { useGoals } from './goals';
import { useUnit } from './queries';

const MEASURES = ['workouts', 'minutes', 'calories', 'weight', 'steps'] as const;
type Measure = (typeof MEASURES)[number];

const GOALS: Partial<Record<Measure, GoalMetric>> = {
  calories: 'calories_per_day',
  weight: 'weight_kg',
  steps: 'steps_per_day',
};

function summarise(measure: Measure, values: number[], unit: Unit): string {
  const total = values.reduce((sum, value) => sum + value, 0);
  if (total === 0) return `No ${measure} logged`;
  const [first = 0, last = 0] = [values[0], values.at(-1)];
  const average = formatNumber(Math.round(total / values.length));
  const change = rounded(last - first, 2);
  return {
    workouts: countOf(total, 'workout'),
    minutes: `${formatDuration(total)} of exercise`,
    calories: `${average} kcal a day on average`,
    steps: `${average} steps a day on average`,
    weight: `${formatNumber(last)} ${unit}${change === 0 ? '' : `, ${change < 0 ? 'down' : 'up'} ${formatNumber(Math.abs(change))} ${unit}`}`,
  }[measure];
}

export function ProgressChart(): ReactElement {
  const [today, unit, goals] = [useToday(), useUnit(), useGoals().data?.items];
  const [measure, setMeasure] = useState<Measure>('workouts');
  const [period, setPeriod] = useState<'week' | 'month'>('week');
  const [back, setBack] = useState(0);
  const week = period === 'week';
  const from = week ? addDays(mondayOf(today), -7 * back) : addMonths(`${today.slice(0, 7)}-01`, -back);
  const days = week ? 7 : daysBetween(from, addMonths(from, 1));
  const query = api.useQuery(
    'get',
    '/api/me/progress/days',
    { params: { query: { from, days } } },
    { placeholderData: keepPreviousData, ...(back === 0 && KEPT_OFFLINE) },
  );
  const label =
    back === 0
      ? `This ${period}`
      : week
        ? `${formatMonthDay(from)} – ${formatMonthDay(addDays(from, 6))}`
        : formatMonth(from);
  const inUnit = (value: number): number => (measure === 'weight' ? fromKg(value, unit) : value);
  const target = goals?.find(({ metric }) => metric === GOALS[measure])?.target;
  return (
    <Column gap={4}>
      <Chips label="Chart" scroll choices={choicesOf(MEASURES)} value={measure} onChange={setMeasure} />
      <Card>
        <QueryView query={query}>
          {({ items }) => {
            const points = items.map((day): [string, number | null] => {
              const value = day[measure === 'weight' ? 'weightKg' : measure];
              return [week ? formatWeekday(day.date) : String(Number(day.date.slice(8))), value && inUnit(value)];
            });
            const summary = summarise(
              measure,
              points.flatMap(([, value]) => value ?? []),
              unit,
            );
            return (
              <Chart
                summary={back === 0 ? `${summary} this ${period}` : summary}
                kind={measure === 'weight' ? 'line' : 'bar'}
                points={points}
                goal={target && inUnit(target)}
              />
            );
          }}
        </QueryView>
        <Row wrap style={{ justifyContent: 'center' }}>
          <Stepper label={label} unit={period} onStep={(direction) => setBack(Math.max(0, back - direction))} />
          <Chips
            label="Period"
            choices={choicesOf(['week', 'month'] as const)}
            value={period}
            onChange={(next) => {
              setPeriod(next);
              setBack(0);
            }}
          />
        </Row>
      </Card>
    </Column>
  );
}
