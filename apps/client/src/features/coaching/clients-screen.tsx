import { squash } from '@club/domain/common/sheet';
import { countOf, fullName } from '@club/domain/format/names';
import { formatDay } from '@club/domain/format/time';
import { router } from 'expo-router';
import UsersIcon from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { api, type Schemas } from '@/core/api/client';
import { useToday } from '@/core/clock';
import { Avatar } from '@/ui/avatar';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { SearchInput } from '@/ui/input';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { onePage, PagedList } from '@/ui/paged-list';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';

type Client = Schemas['Client'];

export function describeClient({ lastCheckIn, sessionsLeft }: Client, today: string): string {
  const visit = lastCheckIn ? `Last check-in: ${formatDay(lastCheckIn, today)}` : 'No check-ins yet';
  return `${visit} · ${countOf(sessionsLeft, 'session')} left`;
}

function describePlan({ plan }: Client): string {
  if (!plan) return '';
  return plan.done === null ? plan.title : `${plan.title} · ${plan.done} of ${plan.sessions} done`;
}

/** What the trainer should do next for this client, if anything. */
function waiting({ unread, plan }: Client): ReactElement | undefined {
  if (unread > 0) return <Badge label={`${unread} unread`} tone="danger" />;
  return !plan || plan.done === plan.sessions ? <Badge label="Needs a plan" tone="warning" /> : undefined;
}

export function ClientsScreen(): ReactElement {
  const today = useToday();
  const query = api.useQuery('get', '/api/clients');
  const [text, setText] = useState('');
  const shown = query.data?.items.filter((client) => squash(fullName(client)).includes(squash(text)));
  const links = (
    <Row gap={0} wrap style={{ marginRight: -12 }}>
      <Button kind="quiet" label="Teaching" onPress={() => router.push('/teaching')} />
      <Button kind="quiet" label="Lessons" onPress={() => router.push('/packs')} />
    </Row>
  );
  return (
    <Screen title="Clients" actions={links} fill>
      <SearchInput label="Search clients" value={text} onChangeText={setText} />
      <PagedList
        query={onePage(query, shown)}
        keyOf={({ id }) => id}
        row={(client) => (
          <ListRow
            title={fullName(client)}
            leading={<Avatar person={client} />}
            href={`/clients/${client.id}${client.unread > 0 ? '?view=chat' : ''}`}
            detail={[describeClient(client, today), describePlan(client)].filter(Boolean).join('\n')}
            trailing={waiting(client)}
          />
        )}
        empty={
          <EmptyState
            icon={UsersIcon}
            title={text ? 'No client has that name' : 'No clients yet'}
            detail="Members become yours when they buy your training, or when the desk assigns them."
          />
        }
      />
    </Screen>
  );
}
