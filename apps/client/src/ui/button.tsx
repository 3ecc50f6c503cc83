import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Count } from './badge';
import { Press } from './press';
import { Text } from './text';
import { radius, TOUCH, useColors } from './theme';

interface Props {
  label: string;
  onPress(): void;
  kind?: 'primary' | 'secondary' | 'quiet' | 'danger';
  icon?: LucideIcon;
  busy?: boolean;
  /** The label of a disabled button says why. */
  disabled?: boolean;
  /** A fuller name, where several buttons on a screen have the same label. */
  name?: string;
}

export function Button({
  label,
  onPress,
  kind = 'secondary',
  icon: Icon,
  busy = false,
  disabled = false,
  name,
}: Props): ReactElement {
  const colors = useColors();
  const looks = {
    primary: ['brand', 'onFill'],
    secondary: ['brandSoft', 'brand'],
    quiet: [undefined, 'brand'],
    danger: ['dangerSoft', 'danger'],
  } as const;
  const [ground, tone] = disabled ? (['sunken', 'muted'] as const) : looks[kind];
  return (
    <Press
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      aria-label={name}
      style={[styles.button, kind === 'quiet' && styles.quiet, ground && { backgroundColor: colors[ground] }]}
    >
      {busy ? <ActivityIndicator color={colors[tone]} aria-hidden /> : Icon && <Icon size={20} color={colors[tone]} />}
      <Text kind="label" tone={tone} center>
        {label}
      </Text>
    </Press>
  );
}

export function IconButton({
  label,
  icon: Icon,
  onPress,
  count = 0,
}: {
  label: string;
  icon: LucideIcon;
  onPress(): void;
  count?: number;
}): ReactElement {
  return (
    <Press onPress={onPress} aria-label={label} style={styles.icon}>
      <Icon size={24} color={useColors().text} />
      <View style={styles.count}>
        <Count count={count} />
      </View>
    </Press>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: radius.control,
    flexDirection: 'row',
    gap: 8,
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
  },
  quiet: { paddingHorizontal: 12 },
  icon: { width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  count: { position: 'absolute', top: 4, right: 2 },
});
