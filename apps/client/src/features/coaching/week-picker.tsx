import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { Chip } from '@/ui/choices';
import { Row } from '@/ui/layout';

interface Props {
  labels: string[];
  value: number;
  onChange(week: number): void;
}

/** A strip that keeps the chosen week in view, however far into the plan it is. */
export function WeekPicker({ labels, value, onChange }: Props): ReactElement {
  const strip = useRef<ScrollView>(null);
  const [seen, setSeen] = useState(0);
  const [whole, setWhole] = useState(0);
  const x = Math.max(0, (whole * (value + 0.5)) / labels.length - seen / 2);
  useEffect(() => {
    strip.current?.scrollTo({ x, animated: false });
  }, [x]);
  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={({ nativeEvent }) => setSeen(nativeEvent.layout.width)}
      onContentSizeChange={(width) => setWhole(width)}
      style={{ flexGrow: 0, flexShrink: 0 }}
    >
      <Row role="radiogroup" aria-label="Week">
        {labels.map((label, week) => (
          <Chip key={label} role="radio" label={label} selected={week === value} onPress={() => onChange(week)} />
        ))}
      </Row>
    </ScrollView>
  );
}
