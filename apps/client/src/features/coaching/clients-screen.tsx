import { countOf, fullName } from '@club/domain/format/names';
import { formatDay } from '@club/domain/format/time';
import { router } from 'expo-router';
import ClipboardCheckIcon from 'lucide-react-native/icons/clipboard-check';
import ClockIcon from 'lucide-react-native/icons/clock';
import UsersIcon from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { api } from '@/core/api/client';
import { useToday } from '@/core/clock';
import { Avatar } from '@/ui/avatar';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Pair } from '@/ui/form/field';
import { ListRow } from '@/ui/list-row';
import { onePage, PagedList } from '@/ui/paged-list';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';

export function ClientsScreen(): ReactElement {
  const today = useToday();
  const query = api.useQuery('get', '/api/clients');
  return (
    <Screen title="Clients" fill>
      <Pair>
        <Button label="Teaching" icon={ClipboardCheckIcon} onPress={() => router.push('/teaching')} />
        <Button label="Lessons" icon={ClockIcon} onPress={() => router.push('/packs')} />
      </Pair>
      <PagedList
        query={onePage(query, query.data?.items)}
        keyOf={({ id }) => id}
        row={(client) => (
          <ListRow
            title={fullName(client)}
            leading={<Avatar person={client} />}
            href={`/clients/${client.id}`}
            detail={`${client.lastCheckIn ? `Last check-in: ${formatDay(client.lastCheckIn, today)}` : 'No check-ins yet'} · ${countOf(client.sessionsLeft, 'session')} left`}
            trailing={client.unread > 0 && <Badge label={`${client.unread} unread`} tone="danger" />}
          />
        )}
        empty={
          <EmptyState
            icon={UsersIcon}
            title="No clients yet"
            detail="Members become yours when they buy your training, or when the desk assigns them."
          />
        }
      />
    </Screen>
  );
}
