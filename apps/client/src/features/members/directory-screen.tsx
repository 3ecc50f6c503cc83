import { formatMemberNumber, fullName } from '@club/domain/format/names';
import { MEMBER_STATUSES, type MemberStatus } from '@club/domain/members/roles';
import { keepPreviousData } from '@tanstack/react-query';
import { router } from 'expo-router';
import PlusIcon from 'lucide-react-native/icons/plus';
import UsersIcon from 'lucide-react-native/icons/users';
import { Fragment, type ReactElement, type ReactNode, useState } from 'react';
import { api, PAGED, type Schemas } from '@/core/api/client';
import { useUrlState } from '@/core/url-state';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { Chips, choicesOf } from '@/ui/choices';
import { SearchInput } from '@/ui/input';
import { Row } from '@/ui/layout';
import { PagedList } from '@/ui/paged-list';
import { Press } from '@/ui/press';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';
import { Text } from '@/ui/text';
import { useColors, useIsDesktop } from '@/ui/theme';
import { MemberRow } from './member-search';
import { MemberSheet } from './member-sheet';
import { describeStanding, StatusBadge } from './status-badge';

const STATUS_FILTERS = [{ value: undefined, label: 'Everyone' }, ...choicesOf(MEMBER_STATUSES)];
const COLUMNS = [
  ['Name', 3],
  ['Number', 1.3],
  ['E-mail', 4],
  ['Membership', 1.6],
  ['Status', 1.3],
] as const;

function TableLine({ cells }: { cells: ReactNode[] }): ReactElement {
  return (
    <Row gap={16} style={{ paddingHorizontal: 16, paddingVertical: 8 }}>
      {COLUMNS.map(([heading, flex], index) => (
        <Row key={heading} gap={12} style={{ flex, justifyContent: heading === 'Number' ? 'flex-end' : 'flex-start' }}>
          {cells[index]}
        </Row>
      ))}
    </Row>
  );
}

function TableRow({ member }: { member: Schemas['MemberSummary'] }): ReactElement {
  const cells = [
    <Fragment key="name">
      <Avatar person={member} size={36} />
      <Text kind="label">{fullName(member)}</Text>
    </Fragment>,
    <Text key="number" kind="detail" digits>
      {formatMemberNumber(member.memberNumber)}
    </Text>,
    <Text key="email" kind="detail" tone="muted" numberOfLines={1}>
      {member.email}
    </Text>,
    <Text key="type" kind="detail">
      {describeStanding(member)}
    </Text>,
    <StatusBadge key="status" status={member.status} />,
  ];
  return (
    <Press
      role="link"
      onPress={() => router.push(`/manage/members/${member.id}`)}
      style={{ backgroundColor: useColors().surface, outlineOffset: -3 }}
    >
      <TableLine cells={cells} />
    </Press>
  );
}

export function DirectoryScreen(): ReactElement {
  const desktop = useIsDesktop();
  const [saved, save] = useUrlState('q');
  const [q, setQ] = useState(saved ?? '');
  const [status, setStatus] = useUrlState<MemberStatus>('status');
  const [adding, setAdding] = useState(false);
  const members = api.useInfiniteQuery(
    'get',
    '/api/members',
    { params: { query: { q, status } } },
    { ...PAGED, placeholderData: keepPreviousData, gcTime: 0 },
  );
  function search(text: string): void {
    setQ(text);
    save(text || undefined);
  }
  return (
    <Screen
      title="Members"
      back="/manage"
      inSidebar
      fill
      wide
      actions={<Button kind="primary" label="Add member" icon={PlusIcon} onPress={() => setAdding(true)} />}
    >
      <SearchInput label="Search by name, number or e-mail" value={q} onChangeText={search} maxLength={100} />
      <Chips label="Status" scroll choices={STATUS_FILTERS} value={status} onChange={setStatus} />
      {desktop && (
        <TableLine
          cells={COLUMNS.map(([heading]) => (
            <Text key={heading} kind="caption" tone="muted">
              {heading}
            </Text>
          ))}
        />
      )}
      <PagedList
        query={members}
        keyOf={({ id }) => id}
        row={(member) =>
          desktop ? <TableRow member={member} /> : <MemberRow member={member} href={`/manage/members/${member.id}`} />
        }
        empty={
          <EmptyState
            icon={UsersIcon}
            title="Nobody matches"
            detail="Try the start of a first or last name, or another status."
          />
        }
      />
      {adding && <MemberSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}
