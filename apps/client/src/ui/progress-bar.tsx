import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Press } from './press';
import { Text } from './text';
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

/** A row of a Group that shows how far along something is. */
export function Meter({
  title,
  detail,
  fraction,
  onPress,
}: {
  title: string;
  detail: string;
  fraction: number;
  onPress(): void;
}): ReactElement {
  return (
    <Press onPress={onPress} style={{ padding: 16, gap: 8, backgroundColor: useColors().surface, outlineOffset: -3 }}>
      <Text kind="strong" digits>
        {title}
      </Text>
      <View aria-hidden>
        <ProgressBar label={title} fraction={Math.min(1, fraction)} />
      </View>
      <Text kind="detail" tone="muted">
        {detail}
      </Text>
    </Press>
  );
}
