import { fullName } from '@club/domain/format/names';
import { formatDate, formatTime } from '@club/domain/format/time';
import { AUDIT_AREAS, type AuditArea } from '@club/domain/reports/schemas';
import HistoryIcon from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { api, PAGED, type Schemas } from '@/core/api/client';
import { useUrlState, withId } from '@/core/url-state';
import { MemberPicker } from '@/features/members/public';
import { Button } from '@/ui/button';
import { Chips, choicesOf } from '@/ui/choices';
import { Row, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { PagedGroup } from '@/ui/paged-group';
import { PagedList } from '@/ui/paged-list';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';
import { Text } from '@/ui/text';

type Entry = Pick<Schemas['AuditEntry'], 'summary' | 'at' | 'by' | 'reason'> & Partial<Schemas['AuditEntry']>;

function EntryRow({ entry: { summary, at, by, reason, member, memberId } }: { entry: Entry }): ReactElement {
  const when = `${formatDate(at)} ${formatTime(at)}`;
  const detail = [member && `For ${member}`, `${member ? 'by' : 'By'} ${by ?? 'the system'}`]
    .filter(Boolean)
    .join(', ');
  return (
    <ListRow
      title={summary}
      detail={[detail, when, reason && `Reason: ${reason}`].filter(Boolean).join(' · ')}
      href={memberId ? `/manage/members/${memberId}` : undefined}
    />
  );
}

function PersonFilter(): ReactElement {
  const [personId, setPersonId] = useUrlState('person');
  const person = api.useQuery('get', '/api/members/{id}', withId(personId ?? ''), { enabled: Boolean(personId) }).data;
  if (!personId) return <MemberPicker label="Changes by or for one person" onPick={({ id }) => setPersonId(id)} />;
  return (
    <Row>
      <Text kind="strong">By or for {person ? fullName(person) : 'one person'}</Text>
      <Button kind="quiet" label="Show everyone" onPress={() => setPersonId(undefined)} />
    </Row>
  );
}

export function StaffHistory({ memberId }: { memberId: string }): ReactElement {
  return (
    <Section title="Changes">
      <PagedGroup
        query={api.useInfiniteQuery('get', '/api/members/{id}/history', withId(memberId), PAGED)}
        empty="No changes yet."
        row={(entry) => <EntryRow key={entry.id} entry={entry} />}
      />
    </Section>
  );
}

export function AuditScreen(): ReactElement {
  const [area, setArea] = useUrlState<AuditArea>('area');
  const [personId] = useUrlState('person');
  return (
    <Screen title="Audit log" back="/manage" inSidebar fill>
      <PersonFilter />
      <Chips
        label="Area"
        scroll
        choices={[{ value: undefined, label: 'Everything' }, ...choicesOf(AUDIT_AREAS)]}
        value={area}
        onChange={setArea}
      />
      <PagedList
        query={api.useInfiniteQuery('get', '/api/audit', { params: { query: { area, personId } } }, PAGED)}
        keyOf={({ id }) => id}
        row={(entry) => <EntryRow entry={entry} />}
        empty={
          <EmptyState
            icon={HistoryIcon}
            title="Nothing is recorded"
            detail="Changes to money, status, roles, settings and other people’s bookings appear here."
          />
        }
      />
    </Screen>
  );
}
