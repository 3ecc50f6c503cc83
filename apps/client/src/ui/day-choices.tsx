import { formatDay, formatWeekday } from '@club/domain/format/time';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from './button';
import { SideScroll } from './choices';
import { Row } from './layout';
import { Press } from './press';
import { Text } from './text';
import { radius, useColors, useIsDesktop } from './theme';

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
  const [colors, desktop] = [useColors(), useIsDesktop()];
  return (
    <SideScroll>
      <Row
        gap={0}
        role="radiogroup"
        aria-label="Day"
        wrap={desktop}
        style={{ flexGrow: 1, flexShrink: Number(desktop) }}
      >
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
  day: {
    flexGrow: 1,
    minWidth: 44,
    paddingHorizontal: 4,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    outlineOffset: -2,
  },
});
