import { formatDate, formatMonth, WEEKDAYS } from '@club/domain/format/time';
import { addDays, datesFrom, mondayOf } from '@club/domain/time/plain-date';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Stepper } from '@/ui/day-choices';
import { Card, Row } from '@/ui/layout';
import { Press } from '@/ui/press';
import { Text } from '@/ui/text';
import { radius, useColors } from '@/ui/theme';

export function MonthPicker({
  around,
  selected,
  onPick,
}: {
  around: string;
  selected: string[];
  onPick(date: string): void;
}): ReactElement {
  const colors = useColors();
  const [first, setFirst] = useState(`${around.slice(0, 7)}-01`);
  const step = (direction: number): void => setFirst(`${addDays(first, direction > 0 ? 31 : -1).slice(0, 7)}-01`);
  const cell = {
    width: `${100 / 7}%`,
    minHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  } as const;
  const dates = datesFrom(mondayOf(first), 42).filter((date) => date.slice(0, 7) <= first.slice(0, 7));
  return (
    <Card gap={0} style={{ padding: 8, alignItems: 'center' }}>
      <Stepper label={formatMonth(first)} unit="month" onStep={step} />
      <Row gap={0} wrap style={{ alignSelf: 'stretch' }}>
        {WEEKDAYS.map((weekday) => (
          <View key={weekday} style={[cell, { minHeight: 24 }]}>
            <Text kind="caption" tone="muted">
              {weekday.slice(0, 2)}
            </Text>
          </View>
        ))}
        {dates.map((date) =>
          date < first ? (
            <View key={date} style={cell} />
          ) : (
            <Press
              key={date}
              aria-label={formatDate(date)}
              onPress={() => onPick(date)}
              style={[cell, selected.includes(date) && { backgroundColor: colors.brand }]}
            >
              <Text kind="detail" digits tone={selected.includes(date) ? 'onFill' : 'text'}>
                {Number(date.slice(8))}
              </Text>
            </Press>
          ),
        )}
      </Row>
    </Card>
  );
}
