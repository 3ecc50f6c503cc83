import { type ChartChoice, chartOf, chartRange, MEASURES, PERIODS } from '@club/domain/tracking/charts';
import { type ReactElement, useState } from 'react';
import { useToday } from '@/core/clock';
import { Chart } from '@/ui/chart/chart';
import { Chips, choicesOf } from '@/ui/choices';
import { Stepper } from '@/ui/day-choices';
import { Card, Column, Row } from '@/ui/layout';
import { QueryView } from '@/ui/states';
import { Text } from '@/ui/text';
import { useDays, useGoals } from './progress-queries';
import { useUnit } from './queries';

// A chart with its summary. Kept when there is none, so that the arrows stay under the thumb.
const HEIGHT = 235;

const NEXT_STEPS: Record<ChartChoice['measure'], string> = {
  workouts: 'Log one under Workouts, and it appears here.',
  minutes: 'These come from the length of your workouts.',
  calories: 'Log what you eat under Meals.',
  weight: 'Log it under Weight.',
  steps: 'Link your phone’s health store, then set a steps goal or join a steps challenge.',
};

export function ProgressChart(): ReactElement {
  const [unit, goals] = [useUnit(), useGoals().data ?? []];
  const [choice, setChoice] = useState<ChartChoice>({ measure: 'workouts', period: 'week', back: 0 });
  const change = (changes: Partial<ChartChoice>): void => setChoice({ ...choice, ...changes });
  const range = chartRange(choice, useToday());
  return (
    <Column gap={4}>
      <Chips
        label="Chart"
        scroll
        choices={choicesOf(MEASURES)}
        value={choice.measure}
        onChange={(measure) => change({ measure })}
      />
      <Card gap={4} style={{ paddingBottom: 8 }}>
        <Column style={{ minHeight: HEIGHT }}>
          <QueryView query={useDays(range.from, range.days)}>
            {(days) => (
              <Chart {...chartOf(choice, { days, goals, unit })}>
                <Text kind="detail" tone="muted" center style={{ paddingVertical: 72 }}>
                  {NEXT_STEPS[choice.measure]}
                </Text>
              </Chart>
            )}
          </QueryView>
        </Column>
        <Row wrap style={{ justifyContent: 'center', rowGap: 0 }}>
          <Stepper
            label={range.label}
            unit={choice.period}
            onStep={(direction) => change({ back: Math.max(0, choice.back - direction) })}
          />
          <Chips
            label="Period"
            choices={choicesOf(PERIODS)}
            value={choice.period}
            onChange={(period) => change({ period, back: 0 })}
          />
        </Row>
      </Card>
    </Column>
  );
}
