import { countOf } from '@club/domain/format/names';
import { formatDay, formatWhen } from '@club/domain/format/time';
import { type ReactElement, useState } from 'react';
import { api, PAGED } from '@/core/api/client';
import { Badge } from '@/ui/badge';
import { Group, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { PagedGroup } from '@/ui/paged-group';
import { Sheet } from '@/ui/sheet';
import { QueryView } from '@/ui/states';
import { Text } from '@/ui/text';
import { describeWishes, OUTCOME_BADGES } from './wish-text';

function RecordSheet({ date, onClose }: { date: string; onClose(): void }): ReactElement {
  return (
    <Sheet title={`Draw for ${formatDay(date)}`} onClose={onClose}>
      <QueryView query={api.useQuery('get', '/api/draw-records/{date}', { params: { path: { date } } })}>
        {({ drawnAt, seed, entries }) => (
          <>
            <Text kind="detail" tone="muted" selectable>
              Drawn {formatWhen(drawnAt)}: most recent losses first, and equals by the seed {seed}
            </Text>
            <Group>
              {entries.map(({ memberId, name, losses, wishes, outcome }, index) => (
                <ListRow
                  key={memberId}
                  title={`${index + 1}. ${name}`}
                  detail={`${describeWishes(wishes)}\n${countOf(losses, 'recent loss', 'recent losses')}`}
                  trailing={<Badge {...OUTCOME_BADGES[outcome]} />}
                />
              ))}
            </Group>
          </>
        )}
      </QueryView>
    </Sheet>
  );
}

/** For staff, to answer "why did I not get it?". */
export function DrawRecords(): ReactElement {
  const [shown, setShown] = useState<string>();
  return (
    <Section title="Past draws, for staff">
      <PagedGroup
        query={api.useInfiniteQuery('get', '/api/draw-records', {}, PAGED)}
        empty="No draw has been made yet. Each one’s order and seed will be kept here."
        row={({ date, entrants, winners }) => (
          <ListRow
            key={date}
            title={`Draw for ${formatDay(date)}`}
            detail={`${winners} of ${countOf(entrants, 'entrant')} got a court`}
            onPress={() => setShown(date)}
          />
        )}
      />
      {shown && <RecordSheet date={shown} onClose={() => setShown(undefined)} />}
    </Section>
  );
}
