import CheckIcon from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from './layout';
import { Press } from './press';
import { Text } from './text';
import { radius, TOUCH, useColors } from './theme';

interface Props {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
  /** Show only the switch; the label is still read out. */
  bare?: boolean;
  detail?: string | undefined;
}

export function Toggle({ label, value, onChange, disabled = false, bare, detail }: Props): ReactElement {
  const colors = useColors();
  return (
    <Press
      role="switch"
      aria-checked={value}
      aria-label={label}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      {!bare && (
        <Column grow>
          <Text kind="label">{label}</Text>
          {detail && (
            <Text kind="detail" tone="muted">
              {detail}
            </Text>
          )}
        </Column>
      )}
      <View
        style={[
          styles.track,
          {
            backgroundColor: value ? colors.brand : colors.border,
            alignItems: value ? 'flex-end' : 'flex-start',
            opacity: disabled ? 0.4 : 1,
          },
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: colors.surface }]}>
          {value && <CheckIcon size={14} strokeWidth={3} color={colors.brand} />}
        </View>
      </View>
    </Press>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: 12 },
  track: { width: 48, padding: 3, borderRadius: radius.round },
  thumb: { width: 22, height: 22, borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
});
