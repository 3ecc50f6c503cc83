import { formatWhen } from '@club/domain/format/time';
import { AUDIT_AREAS, type AuditArea } from '@club/domain/reports/schemas';
import HistoryIcon from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { api, PAGED } from '@/core/api/client';
import { useToday } from '@/core/clock';
import { useUrlState, withId } from '@/core/url-state';
import { Chips, choicesOf } from '@/ui/choices';
import { Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { PagedGroup } from '@/ui/paged-group';
import { PagedList } from '@/ui/paged-list';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';

interface Entry {
  summary: string;
  at: string;
  by: string | null;
  reason: string | null;
  member?: string | null;
  memberId?: string | null;
}

function EntryRow({ entry: { summary, at, by, reason, member, memberId } }: { entry: Entry }): ReactElement {
  const detail = [member, formatWhen(at, useToday()), `by ${by ?? 'the system'}`, reason && `Reason: ${reason}`]
    .filter(Boolean)
    .join(' · ');
  return <ListRow title={summary} detail={detail} href={memberId ? `/manage/members/${memberId}` : undefined} />;
}

export function StaffHistory({ memberId }: { memberId: string }): ReactElement {
  return (
    <Section title="Changes by staff">
      <PagedGroup
        query={api.useInfiniteQuery('get', '/api/members/{id}/history', withId(memberId), PAGED)}
        empty="None."
        row={(entry) => <EntryRow key={entry.id} entry={entry} />}
      />
    </Section>
  );
}

export function AuditScreen(): ReactElement {
  const [area, setArea] = useUrlState<AuditArea>('area');
  return (
    <Screen title="Audit log" back="/manage" inSidebar fill>
      <Chips
        label="Area"
        scroll
        choices={[{ value: undefined, label: 'Everything' }, ...choicesOf(AUDIT_AREAS)]}
        value={area}
        onChange={setArea}
      />
      <PagedList
        query={api.useInfiniteQuery('get', '/api/audit', { params: { query: { area } } }, PAGED)}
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
