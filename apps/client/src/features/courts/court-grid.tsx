import { SLOT_MINUTES } from '@club/domain/courts/sports';
import { formatTime, timeOf } from '@club/domain/format/time';
import { MINUTE_MS } from '@club/domain/time/plain-date';
import { router } from 'expo-router';
import { type ReactElement, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Schemas } from '@/core/api/client';
import { useNow } from '@/core/clock';
import { Column, Divider } from '@/ui/layout';
import { Press } from '@/ui/press';
import { Text } from '@/ui/text';
import { radius, TOUCH, useColors } from '@/ui/theme';

export type Grid = Schemas['CourtGrid'];
type GridCourt = Grid['courts'][number];

export interface Slot {
  courtId: string;
  startsAt: string;
}

const TIME_WIDTH = 64;
const NARROWEST_COURT = 92;
const SLOT_MS = SLOT_MINUTES * MINUTE_MS;

function CourtColumn({
  court,
  times,
  width,
  onPick,
}: {
  court: GridCourt;
  times: string[];
  width: number;
  onPick(slot: Slot): void;
}): ReactElement {
  const colors = useColors();
  const topOf = (instant: string): number =>
    Math.min(times.length, Math.max(0, (Date.parse(instant) - Date.parse(times[0] ?? '')) / SLOT_MS)) * TOUCH;
  const looks = {
    mine: [colors.brand, 'onFill'],
    taken: [colors.divider, 'text'],
    closed: [colors.warningSoft, 'warning'],
  } as const;
  return (
    <View style={{ width, height: times.length * TOUCH }}>
      {court.free.map(({ startsAt }) => (
        <Press
          key={startsAt}
          aria-label={`${court.name} at ${formatTime(startsAt)}`}
          onPress={() => onPick({ courtId: court.id, startsAt })}
          style={[styles.cell, { top: topOf(startsAt), height: TOUCH }]}
        >
          <View style={[styles.fill, { backgroundColor: colors.surface }]}>
            <Text kind="caption" tone="brand" digits>
              {formatTime(startsAt).slice(0, -3)}
            </Text>
          </View>
        </Press>
      ))}
      {court.blocks.map(({ startsAt, endsAt, kind, label, reservationId }) => {
        const place = [styles.cell, { top: topOf(startsAt), height: topOf(endsAt) - topOf(startsAt) }];
        if (topOf(endsAt) === topOf(startsAt)) return null;
        const [backgroundColor, tone] = looks[kind];
        const key = `${startsAt} ${endsAt} ${label}`;
        const face = (
          <View key="face" style={[styles.fill, { backgroundColor }]}>
            <Text kind="caption" tone={tone} center>
              {kind === 'closed' ? `Closed: ${label}` : label}
            </Text>
          </View>
        );
        return reservationId ? (
          <Press
            key={key}
            role="link"
            aria-label={`${label}, ${court.name} at ${formatTime(startsAt)}`}
            onPress={() => router.push(`/reservations/${reservationId}`)}
            style={place}
          >
            {face}
          </Press>
        ) : (
          <View key={key} style={place}>
            {face}
          </View>
        );
      })}
    </View>
  );
}

/** Courts across and half hours down, with both headings pinned. Today opens at the current time. */
export function CourtGrid({ grid: { courts, times }, onPick }: { grid: Grid; onPick(slot: Slot): void }): ReactElement {
  const now = useNow();
  const heads = useRef<ScrollView>(null);
  const rows = useRef<ScrollView>(null);
  const [available, setAvailable] = useState(0);
  const width = Math.max(NARROWEST_COURT, Math.floor((available - TIME_WIDTH) / courts.length));
  const current = times.findIndex((time) => Date.parse(time) + SLOT_MS > now);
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
        style={styles.heads}
      >
        {courts.map(({ id, name }) => (
          <Text key={id} kind="label" center style={{ width, flexShrink: 0, paddingVertical: 8 }}>
            {name}
          </Text>
        ))}
      </ScrollView>
      <Divider />
      <ScrollView ref={rows} tabIndex={0} onContentSizeChange={openAtNow} contentContainerStyle={styles.body}>
        <View style={{ width: TIME_WIDTH }}>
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
          {courts.map((court) => (
            <CourtColumn key={court.id} court={court} times={times} width={width} onPick={onPick} />
          ))}
        </ScrollView>
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  heads: { flexGrow: 0, flexShrink: 0, marginLeft: TIME_WIDTH },
  body: { flexDirection: 'row', paddingTop: 4, paddingBottom: 16 },
  time: { height: TOUCH, paddingTop: 4 },
  cell: { position: 'absolute', left: 0, right: 0, padding: 2, outlineOffset: -2 },
  fill: {
    flex: 1,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    overflow: 'hidden',
  },
});
