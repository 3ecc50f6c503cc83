import { formatTime, timeOf } from '@club/domain/format/time';
import { type ReactElement, useDeferredValue, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Schemas } from '@/core/api/client';
import { useNow } from '@/core/clock';
import { Column, Divider } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useTextScale } from '@/ui/text-size';
import { TOUCH } from '@/ui/theme';
import { CourtColumn, type GridTaps, SLOT_MS } from './court-column';

export type Grid = Schemas['CourtGrid'];

const TIME_WIDTH = 64;
const NARROWEST_COURT = 92;
// As many as a phone shows. The rest follow a moment later.
const COURTS_DRAWN_FIRST = 4;

/** Courts across and half hours down, with both headings pinned. Today opens at the current time. */
export function CourtGrid({ grid: { courts, times }, ...taps }: { grid: Grid } & GridTaps): ReactElement {
  const now = useNow();
  const heads = useRef<ScrollView>(null);
  const rows = useRef<ScrollView>(null);
  const [available, setAvailable] = useState(0);
  const scale = useTextScale();
  const timeWidth = TIME_WIDTH * scale;
  const width = Math.max(NARROWEST_COURT * scale, Math.floor((available - timeWidth) / courts.length));
  const current = times.findIndex((time) => Date.parse(time) + SLOT_MS > now);
  const drawn = useDeferredValue(courts.length, COURTS_DRAWN_FIRST);
  const opened = useRef(false);
  function openAtNow(): void {
    if (!opened.current) rows.current?.scrollTo({ y: Math.max(0, current - 1) * TOUCH, animated: false });
    opened.current = true;
  }
  return (
    <Column grow onLayout={({ nativeEvent }) => setAvailable(nativeEvent.layout.width)}>
      <ScrollView
        ref={heads}
        horizontal
        scrollEnabled={false}
        showsHorizontalScrollIndicator={false}
        // Each slot's label names its court.
        aria-hidden
        style={[styles.heads, { marginLeft: timeWidth }]}
      >
        {courts.map(({ id, name }) => (
          <Text key={id} kind="label" center style={{ width, flexShrink: 0, paddingVertical: 8 }}>
            {name}
          </Text>
        ))}
      </ScrollView>
      <Divider />
      <ScrollView ref={rows} tabIndex={0} onContentSizeChange={openAtNow} contentContainerStyle={styles.body}>
        <View style={{ width: timeWidth }}>
          {times.map((time, index) => (
            <Text
              key={time}
              kind="caption"
              digits
              tone={index === current && Date.parse(time) <= now ? 'brand' : 'muted'}
              style={styles.time}
            >
              {timeOf(time).endsWith('00') ? formatTime(time) : ''}
            </Text>
          ))}
        </View>
        <ScrollView
          horizontal
          tabIndex={0}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => heads.current?.scrollTo({ x: nativeEvent.contentOffset.x, animated: false })}
        >
          {courts.slice(0, drawn).map((court) => (
            <CourtColumn key={court.id} court={court} times={times} width={width} now={now} {...taps} />
          ))}
        </ScrollView>
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  heads: { flexGrow: 0, flexShrink: 0 },
  body: { flexDirection: 'row', paddingTop: 4, paddingBottom: 16 },
  time: { height: TOUCH, paddingTop: 4 },
});
