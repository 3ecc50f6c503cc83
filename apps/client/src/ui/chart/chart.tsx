import { formatNumber } from '@club/domain/format/numbers';
import { lazy, type ReactElement, Suspense, useState } from 'react';
import { View } from 'react-native';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { typeScale, useColors } from '@/ui/theme';

// echarts is larger than the rest of the app, so it is fetched only when a chart is shown.
const Plot = lazy(() => import('./plot'));
const HEIGHT = 200;

interface Props {
  /** What the chart shows, in a sentence. */
  summary: string;
  kind: 'bar' | 'line';
  points: [label: string, value: number | null][];
  goal?: number | undefined;
}

export function Chart({ summary, kind, points, goal }: Props): ReactElement {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const axisLabel = { color: colors.muted, fontFamily: typeScale.detail.fontFamily, fontSize: 13, hideOverlap: true };
  const values = [...points.flatMap(([, value]) => value ?? []), ...(goal === undefined ? [] : [goal])];
  const option = {
    animation: false,
    grid: { left: 0, right: 8, top: 12, bottom: 0 },
    xAxis: {
      type: 'category',
      data: points.map(([label]) => label),
      axisLabel,
      axisTick: { show: false },
      axisLine: { lineStyle: { color: colors.border } },
    },
    yAxis: {
      type: 'value',
      scale: kind === 'line',
      minInterval: 1,
      splitNumber: 3,
      axisLabel,
      splitLine: { lineStyle: { color: colors.divider } },
    },
    series: [
      {
        type: kind,
        silent: true,
        color: colors.brand,
        connectNulls: true,
        showAllSymbol: true,
        symbol: 'circle',
        symbolSize: 7,
        barMaxWidth: 28,
        itemStyle: { borderRadius: [4, 4, 0, 0] },
        data: points.map(([, value]) => value),
        markLine:
          goal === undefined
            ? undefined
            : {
                symbol: 'none',
                data: [{ yAxis: goal }],
                lineStyle: { color: colors.warning },
                label: { ...axisLabel, color: colors.warning, formatter: 'Goal', position: 'insideEndTop' },
              },
      },
      // Unseen, it stretches the axis to take in the goal.
      { type: 'line', silent: true, symbol: 'none', data: [goal] },
    ],
  };
  const listed = points
    .flatMap(([label, value]) => (value === null ? [] : `${label}: ${formatNumber(value)}`))
    .join(', ');
  return (
    <Column gap={12}>
      <Text kind="strong">{summary}</Text>
      {values.some(Boolean) && (
        <View
          role="img"
          aria-label={`Chart. ${listed}`}
          style={{ height: HEIGHT, overflow: 'hidden' }}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <Suspense>{width > 0 && <Plot option={option} width={width} height={HEIGHT} />}</Suspense>
        </View>
      )}
    </Column>
  );
}
