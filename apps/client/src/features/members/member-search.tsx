import { formatMemberNumber, fullName } from '@club/domain/format/names';
import { keepPreviousData } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { api, type Schemas } from '@/core/api/client';
import { Avatar } from '@/ui/avatar';
import { SearchInput } from '@/ui/input';
import { Column, Group } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { QueryView } from '@/ui/states';
import { Text } from '@/ui/text';
import { describeStanding, StatusBadge } from './status-badge';

const MOST_SHOWN = 6;

export function MemberRow({
  member,
  ...props
}: {
  member: Schemas['MemberSummary'];
  href?: string;
  onPress?(): void;
}): ReactElement {
  const detail = `${formatMemberNumber(member.memberNumber)} · ${describeStanding(member)}`;
  return (
    <ListRow
      title={fullName(member)}
      detail={detail}
      leading={<Avatar person={member} />}
      trailing={<StatusBadge status={member.status} />}
      {...props}
    />
  );
}

/** The first few members who match what is being typed. */
export function MemberMatches({
  text,
  onPick,
}: {
  text: string;
  onPick(member: Schemas['MemberSummary']): void;
}): ReactElement {
  const matches = api.useQuery(
    'get',
    '/api/members',
    { params: { query: { q: text } } },
    { placeholderData: keepPreviousData, gcTime: 0 },
  );
  return (
    <QueryView query={matches}>
      {({ items }) => (
        <Group>
          {items.slice(0, MOST_SHOWN).map((member) => (
            <MemberRow key={member.id} member={member} onPress={() => onPick(member)} />
          ))}
          {(items.length === 0 || items.length > MOST_SHOWN) && (
            <Text kind="detail" tone="muted" style={{ padding: 16 }}>
              {items.length === 0 ? 'Nobody matches.' : 'More members match. Keep typing.'}
            </Text>
          )}
        </Group>
      )}
    </QueryView>
  );
}

export function MemberPicker({
  label,
  onPick,
}: {
  label: string;
  onPick(member: Schemas['MemberSummary']): void;
}): ReactElement {
  const [text, setText] = useState('');
  function pick(member: Schemas['MemberSummary']): void {
    setText('');
    onPick(member);
  }
  return (
    <Column gap={8}>
      <SearchInput label={label} value={text} onChangeText={setText} maxLength={100} />
      {text.trim() !== '' && <MemberMatches text={text} onPick={pick} />}
    </Column>
  );
}
