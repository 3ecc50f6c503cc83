import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { fontOf } from './text-size';
import { type Colors, type typeScale, useColors } from './theme';

interface Props extends TextProps {
  kind?: keyof typeof typeScale;
  tone?: keyof Colors;
  center?: boolean;
  /** Fixed-width digits, for times and numbers that stand in a column. */
  digits?: boolean;
  level?: 1 | 2;
}

export function Text({ kind = 'body', tone = 'text', center, digits, level, style, ...props }: Props): ReactElement {
  const color = useColors()[tone];
  const heading = level && { role: 'heading' as const, 'aria-level': level };
  return (
    <NativeText
      {...heading}
      {...props}
      style={[
        fontOf(kind, props.maxFontSizeMultiplier ?? undefined),
        { color, flexShrink: 1, minWidth: 0 },
        center && { textAlign: 'center' },
        digits && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
