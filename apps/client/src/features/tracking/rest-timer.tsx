import { formatClock } from '@club/domain/format/time';
import { type ReactElement, useEffect, useState } from 'react';
import { Vibration } from 'react-native';
import { useNow } from '@/core/clock';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';

const REST_SECONDS = 90;
const STEP_SECONDS = 30;

/** It counts towards a time, so it is right again after the phone was locked. */
export function RestTimer({ since, onEnd }: { since: number; onEnd(): void }): ReactElement {
  const [seconds, setSeconds] = useState(REST_SECONDS);
  useNow(500);
  const left = Math.max(0, Math.ceil(seconds - (Date.now() - since) / 1000));
  const over = left === 0;
  useEffect(() => {
    if (over) Vibration.vibrate();
  }, [over]);
  return (
    <Column gap={4}>
      <Row>
        <Text kind="strong" tone="brand" digits role="timer" style={{ flex: 1 }}>
          {over ? 'Rest is over' : `Rest ${formatClock(left)}`}
        </Text>
        <Button kind="quiet" label={`+${STEP_SECONDS} s`} onPress={() => setSeconds(seconds + STEP_SECONDS)} />
        <Button kind="quiet" label={over ? 'Close' : 'Skip'} onPress={onEnd} />
      </Row>
      <ProgressBar label="Rest left" fraction={left / seconds} />
    </Column>
  );
}
