import { capitalise } from '@club/domain/format/names';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Row } from './layout';
import { Press } from './press';
import { Text } from './text';
import { useIsCramped } from './text-size';
import { radius, TOUCH, useColors, useIsDesktop } from './theme';

export interface Choice<Value> {
  value: Value;
  label: string;
}

export function choicesOf<Value extends string>(values: readonly Value[]): Choice<Value>[] {
  return values.map((value) => ({ value, label: capitalise(value) }));
}

export function Chip({
  label,
  selected,
  onPress,
  role = 'checkbox',
}: {
  label: string;
  selected: boolean;
  onPress(): void;
  role?: 'checkbox' | 'radio';
}): ReactElement {
  const colors = useColors();
  return (
    <Press role={role} aria-checked={selected} onPress={onPress} style={styles.chipTarget}>
      <View
        style={[
          styles.chip,
          {
            backgroundColor: selected ? colors.brand : colors.surface,
            borderColor: selected ? colors.brand : colors.border,
          },
        ]}
      >
        <Text kind="label" tone={selected ? 'onFill' : 'text'}>
          {label}
        </Text>
      </View>
    </Press>
  );
}

interface Props<Value> {
  label: string;
  choices: Choice<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

/** One of several. In a form they wrap; as a filter they scroll sideways. */
export function Chips<Value>({
  label,
  choices,
  value,
  onChange,
  scroll,
}: Props<Value> & { scroll?: boolean }): ReactElement {
  const wrap = useIsDesktop() || !scroll;
  const chips = (
    <Row role="radiogroup" aria-label={label} wrap={wrap} style={wrap && { rowGap: 0, maxWidth: '100%' }}>
      {choices.map((choice) => (
        <Chip
          key={String(choice.value)}
          role="radio"
          label={choice.label}
          selected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </Row>
  );
  return wrap ? chips : <SideScroll>{chips}</SideScroll>;
}

/** A mouse cannot swipe, so on a desktop it wraps instead. */
export function SideScroll({ children }: { children: ReactNode }): ReactElement {
  if (useIsDesktop())
    return (
      <Row wrap top style={{ rowGap: 4 }}>
        {children}
      </Row>
    );
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={{ gap: 8, flexGrow: 1 }}
    >
      {children}
    </ScrollView>
  );
}

export function Segmented<Value>({ label, choices, value, onChange }: Props<Value>): ReactElement {
  const [colors, cramped] = [useColors(), useIsCramped()];
  const tabs = (
    <Row
      gap={0}
      role="tablist"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.sunken, flexGrow: Number(cramped) }]}
    >
      {choices.map((choice) => (
        <Press
          key={String(choice.value)}
          role="tab"
          aria-selected={choice.value === value}
          onPress={() => onChange(choice.value)}
          style={[
            styles.segment,
            cramped ? { flexGrow: 1, paddingHorizontal: 4 } : { flex: 1 },
            { borderColor: colors.sunken },
            choice.value === value && { backgroundColor: colors.surface },
          ]}
        >
          <Text kind="label" tone={choice.value === value ? 'text' : 'muted'}>
            {choice.label}
          </Text>
        </Press>
      ))}
    </Row>
  );
  return cramped ? <SideScroll>{tabs}</SideScroll> : tabs;
}

const styles = StyleSheet.create({
  chipTarget: {
    minHeight: TOUCH,
    paddingVertical: 2,
    justifyContent: 'center',
    borderRadius: radius.round,
    outlineOffset: -2,
    maxWidth: '100%',
  },
  chip: { paddingHorizontal: 14, paddingVertical: 8, borderRadius: radius.round, borderWidth: 1 },
  strip: { flexGrow: 0, flexShrink: 0 },
  track: { borderRadius: 12 },
  segment: {
    minHeight: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    borderWidth: 4,
  },
});
