import { formatClock } from '@club/domain/format/time';
import { type ReactElement, useEffect } from 'react';
import { Vibration } from 'react-native';
import { useNow } from '@/core/clock';
import { setRestAlarm } from '@/platform/rest-alarm';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';

const STEP_SECONDS = 15;
const OVER_SHOWN_MS = 10_000;

/** By this device's clock, so that the timer is right again after the phone was locked or the app closed. */
export interface Rest {
  startsAt: number;
  endsAt: number;
}

export function RestTimer({ rest, onChange }: { rest: Rest; onChange(rest: Rest | null): void }): ReactElement | null {
  const { startsAt, endsAt } = rest;
  useNow(500);
  useEffect(() => {
    if (endsAt <= Date.now()) return;
    const buzz = setTimeout(() => Vibration.vibrate(), endsAt - Date.now());
    // Without the alarm, the timer on screen still works.
    const alarm = setRestAlarm(endsAt).catch(() => undefined);
    return () => {
      clearTimeout(buzz);
      void alarm.then((callOff) => callOff?.());
    };
  }, [endsAt]);
  const leftMs = endsAt - Date.now();
  if (leftMs < -OVER_SHOWN_MS) return null;
  const move = (seconds: number): void => onChange({ startsAt, endsAt: Math.max(endsAt, Date.now()) + seconds * 1000 });
  return (
    <Column>
      <ProgressBar label="Rest left" fraction={leftMs > 0 ? leftMs / (endsAt - startsAt) : 0} />
      <Row gap={0} wrap>
        <Text kind="heading" tone="brand" digits role="timer" style={{ flexGrow: 1 }}>
          {leftMs > 0 ? `Rest ${formatClock(Math.ceil(leftMs / 1000))}` : 'Rest is over'}
        </Text>
        <Button kind="quiet" label={`−${STEP_SECONDS} s`} onPress={() => move(-STEP_SECONDS)} />
        <Button kind="quiet" label={`+${STEP_SECONDS} s`} onPress={() => move(STEP_SECONDS)} />
        <Button kind="quiet" label="Skip" onPress={() => onChange(null)} />
      </Row>
    </Column>
  );
}
