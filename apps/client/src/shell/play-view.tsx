import DicesIcon from 'lucide-react-native/icons/dices';
import SearchIcon from 'lucide-react-native/icons/search';
import UsersIcon from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useSignedIn } from '@/core/signed-in';
import { LeagueList } from '@/features/leagues/league-list';
import { OpenGames } from '@/features/open-games/open-games';
import { Group } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';

export function PlayView(): ReactElement {
  return (
    <ScrollView tabIndex={0} contentContainerStyle={{ gap: 24, paddingTop: 8, paddingBottom: 32 }}>
      <Group>
        <ListRow icon={SearchIcon} title="Find a court" href="/find-court" />
        <ListRow icon={UsersIcon} title="Find a partner" href="/partners" />
        {useSignedIn().club.settings.drawOn && <ListRow icon={DicesIcon} title="Prime-time draw" href="/draw" />}
      </Group>
      <LeagueList />
      <OpenGames />
    </ScrollView>
  );
}
