import { formatNumber } from '@club/domain/format/numbers';
import { formatMonthDay } from '@club/domain/format/time';
import BanIcon from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { api, http, PAGED, type Schemas } from '@/core/api/client';
import { withId } from '@/core/url-state';
import { Badge } from '@/ui/badge';
import { IconButton } from '@/ui/button';
import { Group, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { ask } from '@/ui/overlay-store';
import { PagedGroup } from '@/ui/paged-group';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';

function LeaderRow({
  leader,
  onDisqualify,
}: {
  leader: Schemas['Leader'];
  onDisqualify?: (() => void) | undefined;
}): ReactElement {
  const { rank, name, me, progress, completedAt, won } = leader;
  return (
    <ListRow
      title={me && name !== 'You' ? `${name} (you)` : name}
      detail={completedAt ? `${won ? 'Winner · finished' : 'Finished'} ${formatMonthDay(completedAt)}` : undefined}
      leading={
        <Text kind="strong" tone={me ? 'brand' : 'muted'} digits style={{ minWidth: 24, flexShrink: 0 }}>
          {formatNumber(rank)}
        </Text>
      }
      trailing={<Badge label={formatNumber(progress)} tone={completedAt ? 'brand' : 'muted'} />}
      action={onDisqualify && <IconButton label={`Disqualify ${name}`} icon={BanIcon} onPress={onDisqualify} />}
    />
  );
}

/** The member's own row is pinned above the rest. */
export function Leaderboard({
  challengeId,
  own,
  frozen,
}: {
  challengeId: string;
  own: Schemas['Leader'] | undefined;
  frozen: boolean;
}): ReactElement {
  const query = api.useInfiniteQuery('get', '/api/challenges/{id}/leaderboard', withId(challengeId), PAGED);
  const disqualify = useAction(async ({ name, memberId }: Schemas['Leader']) => {
    const reason = await ask({
      title: `Disqualify ${name}?`,
      message: 'They are told the reason.',
      input: 'Reason',
      confirm: 'Disqualify',
      danger: true,
    });
    if (reason && memberId)
      await http.POST('/api/challenges/{id}/disqualifications', { ...withId(challengeId), body: { memberId, reason } });
  });
  return (
    <Section title="Leaderboard">
      {own && (
        <Group>
          <LeaderRow leader={own} />
        </Group>
      )}
      <PagedGroup
        query={query}
        empty="Nobody has joined yet."
        more="Show more"
        row={(leader) => (
          <LeaderRow
            key={leader.rank}
            leader={leader}
            onDisqualify={leader.memberId && !frozen ? () => disqualify.run(leader) : undefined}
          />
        )}
      />
    </Section>
  );
}
