import { usePathname } from 'expo-router';
import MedalIcon from 'lucide-react-native/icons/medal';
import PlusIcon from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useMay } from '@/core/signed-in';
import { useUrlState } from '@/core/url-state';
import { Button } from '@/ui/button';
import { Segmented } from '@/ui/choices';
import { PagedList } from '@/ui/paged-list';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';
import { type ChallengeList, ChallengeRow, useChallenges } from './challenge-row';
import { ChallengeSheet } from './challenge-sheet';

const LISTS = [
  { value: 'current', label: 'This month', empty: 'No challenge this month' },
  { value: 'past', label: 'Past results', empty: 'No past challenges' },
  { value: 'won', label: 'My prizes', empty: 'No prizes yet' },
] as const;

export function ChallengesScreen(): ReactElement {
  const [asked, setWhen] = useUrlState<ChallengeList>('when');
  const { value: when, empty } = LISTS.find(({ value }) => value === asked) ?? LISTS[0];
  const [adding, setAdding] = useState(false);
  const managing = usePathname().startsWith('/manage');
  return (
    <Screen
      title="Challenges"
      back={managing ? '/manage' : '/progress'}
      inSidebar
      fill
      actions={
        useMay('manager') && (
          <Button kind="primary" label="New" name="New challenge" icon={PlusIcon} onPress={() => setAdding(true)} />
        )
      }
    >
      <Segmented
        label="Which challenges"
        choices={LISTS.filter(({ value }) => !managing || value !== 'won')}
        value={when}
        onChange={setWhen}
      />
      <PagedList
        key={when}
        query={useChallenges(when)}
        keyOf={({ id }) => id}
        row={(challenge) => <ChallengeRow challenge={challenge} />}
        empty={
          <EmptyState
            icon={MedalIcon}
            title={empty}
            detail="The club’s monthly challenges and their prizes appear here."
          >
            {when !== 'current' && <Button label="See this month’s" onPress={() => setWhen('current')} />}
          </EmptyState>
        }
      />
      {adding && <ChallengeSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}
