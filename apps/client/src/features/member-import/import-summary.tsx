import type { ImportReport } from '@club/domain/member-import/schemas';
import { type ReactElement, useState } from 'react';
import { Button } from '@/ui/button';
import { Card, Column, Group, Row, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';

const REJECTED_AT_A_TIME = 50;

export function ImportSummary({
  report: { created, updated, unchanged, rejected },
}: {
  report: ImportReport;
}): ReactElement {
  const [shown, setShown] = useState(REJECTED_AT_A_TIME);
  const counts = { New: created, Updated: updated, Unchanged: unchanged, Rejected: rejected.length };
  return (
    <>
      <Card>
        <Row wrap gap={16}>
          {Object.entries(counts).map(([label, count]) => (
            <Column key={label} style={{ flexGrow: 1 }}>
              <Text kind="heading" digits tone={label === 'Rejected' && count > 0 ? 'danger' : 'text'}>
                {count.toLocaleString('en-US')}
              </Text>
              <Text kind="caption" tone="muted">
                {label}
              </Text>
            </Column>
          ))}
        </Row>
      </Card>
      {rejected.length > 0 && (
        <Section title="Rejected rows">
          <Group>
            {rejected.slice(0, shown).map(({ line, reason }) => (
              <ListRow key={line} title={`Line ${line}`} detail={reason} />
            ))}
          </Group>
          {rejected.length > shown && <Button kind="quiet" label="Show more" onPress={() => setShown(shown * 4)} />}
        </Section>
      )}
    </>
  );
}
