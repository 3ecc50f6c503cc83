import type { ReactElement, ReactNode } from 'react';
import { Row } from './layout';
import { Text } from './text';
import { type Tone, useColors } from './theme';

/** A line above every screen, for as long as something holds. */
export function NoticeStrip({ text, tone, action }: { text: string; tone: Tone; action?: ReactNode }): ReactElement {
  return (
    <Row
      role="status"
      style={{ backgroundColor: useColors()[`${tone}Soft`], paddingHorizontal: 16, justifyContent: 'center' }}
    >
      <Text kind="caption" tone={tone} style={{ paddingVertical: 8 }}>
        {text}
      </Text>
      {action}
    </Row>
  );
}
