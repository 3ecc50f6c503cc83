import { formatMoney } from '@club/domain/format/money';
import { capitalise, countOf } from '@club/domain/format/names';
import { dateOf, formatDay, formatMonthDay, formatTimeRange, formatWhen } from '@club/domain/format/time';
import { PROGRAM_KINDS } from '@club/domain/programs/schemas';
import TrophyIcon from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { api, type Schemas } from '@/core/api/client';
import { useSubject } from '@/core/subject';
import { useUrlState } from '@/core/url-state';
import { Badge, type BadgeProps } from '@/ui/badge';
import { Chips, choicesOf } from '@/ui/choices';
import { ListRow } from '@/ui/list-row';
import { onePage, PagedList } from '@/ui/paged-list';
import { EmptyState } from '@/ui/states';

export const priceText = (cents: number): string => (cents === 0 ? 'Free' : formatMoney(cents));

export function describeDates({ startsAt, endsAt, pack }: Schemas['Program']): string {
  if (pack) return `${countOf(pack.sessions, 'session')}, on sale until ${formatMonthDay(endsAt)}`;
  return dateOf(startsAt) === dateOf(endsAt)
    ? `${formatDay(startsAt)}, ${formatTimeRange(startsAt, endsAt)}`
    : `${formatWhen(startsAt)} to ${formatMonthDay(endsAt)}`;
}

function badgeOf({ mine, pack, hasFixtures, registeredCount, capacity, priceCents }: Schemas['Program']): BadgeProps {
  if (mine && !pack) return { label: mine.status === 'held' ? 'Paying' : 'Registered', tone: 'brand' };
  if (hasFixtures) return { label: 'Closed' };
  return !mine && registeredCount >= capacity ? { label: 'Full', tone: 'warning' } : { label: priceText(priceCents) };
}

export function ProgramList({ ended = false }: { ended?: boolean }): ReactElement {
  const [kind, setKind] = useUrlState<Schemas['Program']['kind']>('kind');
  const query = api.useQuery('get', '/api/programs', {
    params: { query: { memberId: useSubject().memberId, ended: ended ? 'true' : undefined } },
  });
  const programs = query.data?.items.filter((program) => program.kind === (kind ?? program.kind));
  return (
    <>
      <Chips
        label="Kind"
        scroll
        choices={[{ value: undefined, label: 'All' }, ...choicesOf(PROGRAM_KINDS)]}
        value={kind}
        onChange={setKind}
      />
      <PagedList
        query={onePage(query, programs)}
        keyOf={({ id }) => id}
        row={(program) => (
          <ListRow
            title={program.title}
            detail={`${capitalise(program.kind)} · ${describeDates(program)}`}
            trailing={!ended && <Badge {...badgeOf(program)} />}
            href={`/programs/${program.id}`}
          />
        )}
        empty={
          <EmptyState
            icon={TrophyIcon}
            title={ended ? 'No program has ended lately' : 'No programs right now'}
            detail="Lessons, training, events and leagues appear here."
          />
        }
      />
    </>
  );
}
