import { formatNumber, rounded } from '@club/domain/format/numbers';
import { lazy, type ReactElement, type ReactNode, Suspense, useState } from 'react';
import { View } from 'react-native';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { typeScale, useColors } from '@/ui/theme';

// echarts is larger than the rest of the app, so it is fetched only when a chart is shown. Without it, the summary stands alone.
const Plot = lazy(() => import('./plot').catch(() => ({ default: () => <View /> })));
const HEIGHT = 200;
const LABEL_WIDTH = 38;

const shortly = (value: number): string =>
  Math.abs(value) < 1000 ? formatNumber(rounded(value, 1)) : `${rounded(value / 1000, 1)}k`;

interface Props {
  /** What the chart shows, in a sentence. */
  summary: string;
  kind: 'bar' | 'line';
  points: [label: string, value: number | null][];
  goal?: number | undefined;
  /** Shown when there is nothing to draw. */
  children?: ReactNode;
}

export function Chart({ summary, kind, points, goal, children }: Props): ReactElement {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const axisLabel = { color: colors.muted, fontFamily: typeScale.detail.fontFamily, fontSize: 13, hideOverlap: true };
  const roomy = (points.length + 0.5) * LABEL_WIDTH <= width;
  const option = {
    animation: false,
    grid: { left: 0, right: goal === undefined ? 8 : 36, top: 24, bottom: 0 },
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
        label: { ...axisLabel, show: roomy, position: 'top', color: colors.text, backgroundColor: colors.surface },
        z: 6,
        data: points.map(([, value]) => ({ value, label: { formatter: value ? shortly(value) : '' } })),
        markLine:
          goal === undefined
            ? undefined
            : {
                symbol: 'none',
                data: [{ yAxis: goal }],
                lineStyle: { color: colors.warning },
                label: { ...axisLabel, color: colors.warning, formatter: 'Goal', position: 'end' },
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
      {points.some(([, value]) => value) ? (
        <View
          role="img"
          aria-label={`Chart. ${listed}`}
          style={{ height: HEIGHT, overflow: 'hidden' }}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <Suspense>{width > 0 && <Plot option={option} width={width} height={HEIGHT} />}</Suspense>
        </View>
      ) : (
        children
      )}
    </Column>
  );
}
