import { formatWhen } from '@club/domain/format/time';
import { router } from 'expo-router';
import HistoryIcon from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { api, PAGED, type Schemas } from '@/core/api/client';
import { useToday } from '@/core/clock';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Group, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { PagedList } from '@/ui/paged-list';
import { Screen } from '@/ui/screen';
import { EmptyState, QueryView } from '@/ui/states';
import { Text } from '@/ui/text';
import { describeScan } from './scan-result';

const RECENT_SHOWN = 5;

function CheckInRow({ checkIn }: { checkIn: Schemas['CheckIn'] }): ReactElement {
  const allowed = checkIn.result === 'allowed';
  const detail = `${checkIn.method === 'qr' ? 'Card' : 'At the desk'}${allowed && !checkIn.counted ? ' · same visit' : ''}`;
  return (
    <ListRow
      title={formatWhen(checkIn.at, useToday())}
      detail={detail}
      trailing={<Badge label={describeScan(checkIn)} tone={allowed ? 'brand' : 'danger'} />}
    />
  );
}

export function CheckInHistoryScreen(): ReactElement {
  const history = api.useInfiniteQuery('get', '/api/me/check-ins', {}, PAGED);
  const empty = (
    <EmptyState icon={HistoryIcon} title="No check-ins yet" detail="Show your card at the front desk.">
      <Button label="Open my card" onPress={() => router.push('/card')} />
    </EmptyState>
  );
  return (
    <Screen title="Check-in history" back="/account" fill>
      <PagedList
        query={history}
        keyOf={({ id }) => id}
        row={(checkIn) => <CheckInRow checkIn={checkIn} />}
        empty={empty}
      />
    </Screen>
  );
}

export function MemberVisits({ memberId }: { memberId: string }): ReactElement {
  const visits = api.useQuery('get', '/api/check-ins', { params: { query: { memberId } } });
  return (
    <Section title="Recent check-ins">
      <QueryView query={visits}>
        {({ items }) =>
          items.length === 0 ? (
            <Text tone="muted">No check-ins yet.</Text>
          ) : (
            <Group>
              {items.slice(0, RECENT_SHOWN).map((checkIn) => (
                <CheckInRow key={checkIn.id} checkIn={checkIn} />
              ))}
            </Group>
          )
        }
      </QueryView>
    </Section>
  );
}
