import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { radius, type Tone, useColors } from './theme';

export interface BadgeProps {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone = 'muted' }: BadgeProps): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[`${tone}Soft`] }]}>
      <Text kind="caption" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

export function Count({ count }: { count: number }): ReactElement | null {
  const colors = useColors();
  if (count === 0) return null;
  return (
    <View style={[styles.count, { backgroundColor: colors.danger }]}>
      <Text kind="caption" tone="onFill" center maxFontSizeMultiplier={1.3}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 8, paddingVertical: 4, borderRadius: radius.control, flexShrink: 1 },
  count: { minWidth: 20, paddingHorizontal: 4, paddingVertical: 1, borderRadius: radius.round },
});
