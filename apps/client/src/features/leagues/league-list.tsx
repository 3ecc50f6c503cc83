import { capitalise } from '@club/domain/format/names';
import TrophyIcon from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { api } from '@/core/api/client';
import { useMay } from '@/core/signed-in';
import { Badge } from '@/ui/badge';
import { Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { PagedGroup } from '@/ui/paged-group';
import { onePage } from '@/ui/paged-list';

export function LeagueList(): ReactElement {
  const [query, staff] = [api.useQuery('get', '/api/leagues'), useMay('staff')];
  return (
    <Section title="Leagues">
      <PagedGroup
        query={onePage(query, query.data?.items)}
        empty="None is under way. Register for the next one under Programs."
        row={({ id, title, sport, playing, finished, forStaff }) => (
          <ListRow
            key={id}
            icon={TrophyIcon}
            title={title}
            detail={[capitalise(sport), finished && 'Finished', playing && 'You are in it'].filter(Boolean).join(' · ')}
            trailing={staff && forStaff > 0 && <Badge label={`${forStaff} to settle`} tone="warning" />}
            href={`/leagues/${id}`}
          />
        )}
      />
    </Section>
  );
}
