import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, useColors } from './theme';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactElement {
  const colors = useColors();
  const percent = Math.round(fraction * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      aria-valuemin={0}
      aria-valuemax={100}
      style={{ height: 8, borderRadius: radius.round, backgroundColor: colors.sunken, overflow: 'hidden' }}
    >
      <View style={{ height: 8, width: `${percent}%`, backgroundColor: colors.brand }} />
    </View>
  );
}
