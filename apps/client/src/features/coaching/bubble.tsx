import { dateOf, formatDay, formatTime } from '@club/domain/format/time';
import FlagIcon from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import type { Schemas } from '@/core/api/client';
import { IconButton } from '@/ui/button';
import { Card, Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';

interface Props {
  message: Schemas['Message'];
  previous: Schemas['Message'] | undefined;
  today: string;
  /** Given while the reader is choosing a message to report. */
  onReport: ((messageId: string) => void) | undefined;
}

export function Bubble({
  message: { id, mine, body, sentAt, readAt },
  previous,
  today,
  onReport,
}: Props): ReactElement {
  const colors = useColors();
  return (
    <Column gap={8} style={{ paddingVertical: 4 }}>
      {dateOf(previous?.sentAt ?? '') !== dateOf(sentAt) && (
        <Text kind="caption" tone="muted" center style={{ paddingTop: 8 }}>
          {formatDay(sentAt, today)}
        </Text>
      )}
      <Row gap={0} style={{ justifyContent: mine ? 'flex-end' : 'flex-start' }}>
        <Card
          gap={4}
          style={{ maxWidth: '84%', paddingVertical: 10, backgroundColor: mine ? colors.brand : colors.surface }}
        >
          <Text selectable tone={mine ? 'onFill' : 'text'}>
            {body}
          </Text>
          <Text kind="caption" digits tone={mine ? 'onFill' : 'muted'} style={mine && { textAlign: 'right' }}>
            {formatTime(sentAt)}
            {mine && (readAt ? ' · Read' : ' · Sent')}
          </Text>
        </Card>
        {!mine && onReport && <IconButton label="Report this message" icon={FlagIcon} onPress={() => onReport(id)} />}
      </Row>
    </Column>
  );
}
