import MedalIcon from 'lucide-react-native/icons/medal';
import TrophyIcon from 'lucide-react-native/icons/trophy';
import WatchIcon from 'lucide-react-native/icons/watch';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useUrlState } from '@/core/url-state';
import { choicesOf, Segmented } from '@/ui/choices';
import { Column, Group, Split } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Goals } from './goals';
import { MealList } from './meal-list';
import { ProgressChart } from './progress-chart';
import { WeightList } from './weight-list';
import { WorkoutList } from './workout-list';

const VIEWS = ['overview', 'workouts', 'meals', 'weight'] as const;

function Overview(): ReactElement {
  return (
    <ScrollView tabIndex={0} contentContainerStyle={{ paddingBottom: 32 }}>
      <Split>
        <ProgressChart />
        <Column gap={24}>
          <Goals />
          <Group>
            <ListRow title="Challenges" icon={MedalIcon} href="/challenges" />
            <ListRow title="Personal records" icon={TrophyIcon} href="/progress/records" />
            <ListRow
              title="Linked sources and units"
              detail="Trackers, import and export"
              icon={WatchIcon}
              href="/progress/sources"
            />
          </Group>
        </Column>
      </Split>
    </ScrollView>
  );
}

export function ProgressScreen(): ReactElement {
  const [view = 'overview', setView] = useUrlState<(typeof VIEWS)[number]>('view');
  const Content = { overview: Overview, workouts: WorkoutList, meals: MealList, weight: WeightList }[view] ?? Overview;
  return (
    <Screen title="Progress" fill wide={view === 'overview'}>
      <Column style={{ maxWidth: 696 }}>
        <Segmented label="What to show" choices={choicesOf(VIEWS)} value={view} onChange={setView} />
      </Column>
      <Content />
    </Screen>
  );
}
