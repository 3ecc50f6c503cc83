import { SLOT_MINUTES } from '@club/domain/courts/sports';
import { formatTime } from '@club/domain/format/time';
import { MINUTE_MS } from '@club/domain/time/plain-date';
import { router } from 'expo-router';
import BellIcon from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '@/core/api/client';
import { Press } from '@/ui/press';
import { Text } from '@/ui/text';
import { radius, TOUCH, useColors } from '@/ui/theme';

type GridCourt = Schemas['CourtGrid']['courts'][number];

export interface Slot {
  courtId: string;
  startsAt: string;
}

export interface GridTaps {
  onPick(slot: Slot): void;
  onWatch?: ((startsAt: string) => void) | undefined;
}

export const SLOT_MS = SLOT_MINUTES * MINUTE_MS;

const LOOKS = { mine: ['brand', 'onFill'], taken: ['divider', 'text'], closed: ['warningSoft', 'warning'] } as const;

export function CourtColumn({
  court,
  times,
  width,
  now,
  onPick,
  onWatch,
}: { court: GridCourt; times: string[]; width: number; now: number } & GridTaps): ReactElement {
  const colors = useColors();
  const topOf = (instant: string): number =>
    Math.min(times.length, Math.max(0, (Date.parse(instant) - Date.parse(times[0] ?? '')) / SLOT_MS)) * TOUCH;
  function block({ startsAt, endsAt, kind, label, reservationId }: GridCourt['blocks'][number]): ReactElement | null {
    if (topOf(endsAt) === topOf(startsAt)) return null;
    const place = [styles.cell, { top: topOf(startsAt), height: topOf(endsAt) - topOf(startsAt) }];
    const [ground, tone] = LOOKS[kind];
    const [key, time] = [`${startsAt} ${endsAt} ${label}`, formatTime(startsAt)];
    const watchable = onWatch && kind === 'taken' && Date.parse(startsAt) > now;
    const face = (
      <View style={[styles.fill, { backgroundColor: colors[ground] }]}>
        <Text kind="caption" tone={tone} center>
          {kind === 'closed' ? `Closed: ${label}` : label}
        </Text>
        {watchable && <BellIcon size={16} color={colors.muted} />}
      </View>
    );
    if (reservationId)
      return (
        <Press
          key={key}
          role="link"
          aria-label={`${label}, ${court.name} at ${time}`}
          onPress={() => router.push(`/reservations/${reservationId}`)}
          style={place}
        >
          {face}
        </Press>
      );
    return watchable ? (
      <Press
        key={key}
        aria-label={`${label}: ${court.name}, ${time}. Tell me if it frees up`}
        onPress={() => onWatch(startsAt)}
        style={place}
      >
        {face}
      </Press>
    ) : (
      <View key={key} style={place}>
        {face}
      </View>
    );
  }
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
      {court.blocks.map(block)}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { position: 'absolute', left: 0, right: 0, padding: 2, outlineOffset: -2 },
  fill: {
    flex: 1,
    gap: 4,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    overflow: 'hidden',
  },
});
