import { formatNumber } from '@club/domain/format/numbers';
import { formatDate, formatMonthDay } from '@club/domain/format/time';
import { datesFrom, daysBetween } from '@club/domain/time/plain-date';
import { fromKg } from '@club/domain/tracking/units';
import { type ReactElement, useState } from 'react';
import { Chart } from '@/ui/chart/chart';
import { type Choice, Segmented } from '@/ui/choices';
import { Card } from '@/ui/layout';
import { Text } from '@/ui/text';
import type { Coaching } from './queries';

type Measure = 'weightKg' | 'bodyFatPct';
type Reading = [date: string, value: number];

const MEASURES: Choice<Measure>[] = [
  { value: 'weightKg', label: 'Weight' },
  { value: 'bodyFatPct', label: 'Body fat' },
];
const MOST_DAYS = 730;

/** It has a place for every day, so that a long gap between two readings looks long. They come newest first. */
function Trend({ readings, suffix }: { readings: Reading[]; suffix: string }): ReactElement {
  const [last] = readings;
  if (!last) return <Text tone="muted">Not measured yet.</Text>;
  const first = readings.filter(([date]) => daysBetween(date, last[0]) < MOST_DAYS).at(-1) ?? last;
  const values = new Map([...readings].reverse());
  const since = first === last ? '' : `, from ${formatNumber(first[1])}${suffix} on ${formatDate(first[0])}`;
  return (
    <Chart
      kind="line"
      summary={formatNumber(last[1]) + suffix + since}
      points={datesFrom(first[0], daysBetween(first[0], last[0]) + 1).map((date) => [
        formatMonthDay(date),
        values.get(date) ?? null,
      ])}
    />
  );
}

export function ResultsChart({ results, unit }: Pick<Coaching, 'results' | 'unit'>): ReactElement {
  const [measure, setMeasure] = useState<Measure>('weightKg');
  const weight = measure === 'weightKg';
  const readings = results.flatMap(({ date, [measure]: value }): Reading[] =>
    value ? [[date, weight ? fromKg(value, unit) : value]] : [],
  );
  return (
    <Card>
      <Segmented label="Measurement" choices={MEASURES} value={measure} onChange={setMeasure} />
      <Trend readings={readings} suffix={weight ? ` ${unit}` : '%'} />
    </Card>
  );
}
