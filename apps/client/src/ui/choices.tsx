import { capitalise } from '@club/domain/format/names';
import { formatDay, formatWeekday } from '@club/domain/format/time';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from './button';
import { Row } from './layout';
import { Press } from './press';
import { Text } from './text';
import { radius, TOUCH, useColors } from './theme';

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
  const chips = (
    <Row role="radiogroup" aria-label={label} wrap={!scroll} style={{ rowGap: 0 }}>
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
  return scroll ? <SideScroll>{chips}</SideScroll> : chips;
}

export function SideScroll({ children }: { children: ReactNode }): ReactElement {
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
  const colors = useColors();
  return (
    <Row gap={0} role="tablist" aria-label={label} style={[styles.track, { backgroundColor: colors.sunken }]}>
      {choices.map((choice) => (
        <Press
          key={String(choice.value)}
          role="tab"
          aria-selected={choice.value === value}
          onPress={() => onChange(choice.value)}
          style={[
            styles.segment,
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
}

export function DayStrip({
  dates,
  today,
  value,
  onChange,
}: {
  dates: string[];
  today: string;
  value: string;
  onChange(date: string): void;
}): ReactElement {
  const colors = useColors();
  return (
    <SideScroll>
      <Row gap={0} role="radiogroup" aria-label="Day" style={{ flexGrow: 1 }}>
        {dates.map((date) => (
          <Press
            key={date}
            role="radio"
            aria-checked={date === value}
            aria-label={formatDay(date, today)}
            onPress={() => onChange(date)}
            style={[styles.day, date === value && { backgroundColor: colors.brand }]}
          >
            <Text kind="caption" tone={date === value ? 'onFill' : 'muted'}>
              {date === today ? 'Today' : formatWeekday(date)}
            </Text>
            <Text kind="strong" digits tone={date === value ? 'onFill' : 'text'}>
              {Number(date.slice(8))}
            </Text>
          </Press>
        ))}
      </Row>
    </SideScroll>
  );
}

/** Steps through days or weeks. */
export function Stepper({
  label,
  unit,
  onStep,
}: {
  label: string;
  unit: string;
  onStep(direction: 1 | -1): void;
}): ReactElement {
  return (
    <Row gap={0}>
      <IconButton label={`Previous ${unit}`} icon={ChevronLeftIcon} onPress={() => onStep(-1)} />
      <Text kind="strong" center style={{ minWidth: 150 }} aria-live="polite">
        {label}
      </Text>
      <IconButton label={`Next ${unit}`} icon={ChevronRightIcon} onPress={() => onStep(1)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  chipTarget: {
    minHeight: TOUCH,
    justifyContent: 'center',
    borderRadius: radius.round,
    outlineOffset: -2,
    maxWidth: '100%',
  },
  chip: { paddingHorizontal: 14, paddingVertical: 8, borderRadius: radius.round, borderWidth: 1 },
  strip: { flexGrow: 0, flexShrink: 0 },
  track: { borderRadius: 12 },
  segment: {
    flex: 1,
    minHeight: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    borderWidth: 4,
  },
  day: {
    flexGrow: 1,
    minWidth: 44,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    outlineOffset: -2,
  },
});
