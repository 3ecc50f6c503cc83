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
import { ChallengeRow, useChallenges } from './challenge-row';
import { ChallengeSheet } from './challenge-sheet';

export function ChallengesScreen(): ReactElement {
  const [when = 'current', setWhen] = useUrlState<'current' | 'past'>('when');
  const [adding, setAdding] = useState(false);
  const managing = usePathname().startsWith('/manage');
  return (
    <Screen
      title="Challenges"
      back={managing ? '/manage' : '/progress'}
      inSidebar={managing}
      fill
      actions={
        useMay('manager') && (
          <Button kind="primary" label="New" name="New challenge" icon={PlusIcon} onPress={() => setAdding(true)} />
        )
      }
    >
      <Segmented
        label="Which challenges"
        choices={[
          { value: 'current', label: 'This month' },
          { value: 'past', label: 'Past results' },
        ]}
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
            title={when === 'past' ? 'No past challenges' : 'No challenge this month'}
            detail="The club’s monthly challenges and their prizes appear here."
          />
        }
      />
      {adding && <ChallengeSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}
