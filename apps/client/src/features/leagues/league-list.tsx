import { capitalise } from '@club/domain/format/names';
import TrophyIcon from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { api } from '@/core/api/client';
import { Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { PagedGroup } from '@/ui/paged-group';
import { onePage } from '@/ui/paged-list';

export function LeagueList(): ReactElement {
  const query = api.useQuery('get', '/api/leagues');
  return (
    <Section title="Leagues">
      <PagedGroup
        query={onePage(query, query.data?.items)}
        empty="None is under way. Register for the next one under Programs."
        row={({ id, title, sport, playing, finished }) => (
          <ListRow
            key={id}
            icon={TrophyIcon}
            title={title}
            detail={[capitalise(sport), finished && 'Finished', playing && 'You are in it'].filter(Boolean).join(' · ')}
            href={`/leagues/${id}`}
          />
        )}
      />
    </Section>
  );
}
