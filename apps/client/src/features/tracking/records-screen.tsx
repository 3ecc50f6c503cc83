import { formatDate } from '@club/domain/format/time';
import { describeSet } from '@club/domain/tracking/rules';
import { router } from 'expo-router';
import TrophyIcon from 'lucide-react-native/icons/trophy';
import { type ReactElement, useState } from 'react';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { ListRow } from '@/ui/list-row';
import { onePage, PagedList } from '@/ui/paged-list';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';
import { type BestSet, ExerciseHistory } from './exercise-history';
import { useRecords } from './progress-queries';
import { useUnit } from './queries';

export function RecordsScreen(): ReactElement {
  const [unit, query] = [useUnit(), useRecords()];
  const records = query.data && [...query.data.values()].flatMap(({ name, best }) => (best ? { name, best } : []));
  const [opened, setOpened] = useState<BestSet>();
  return (
    <Screen title="Personal records" back="/progress" fill>
      <PagedList
        query={onePage(query, records)}
        keyOf={({ name }) => name}
        row={({ name, best }) => (
          <ListRow
            title={name}
            detail={formatDate(best.date)}
            onPress={() => setOpened({ name, best })}
            trailing={<Badge label={describeSet(best, unit)} tone="brand" />}
          />
        )}
        empty={
          <EmptyState icon={TrophyIcon} title="No records yet" detail="Your best set of each exercise appears here.">
            <Button label="Log a workout" onPress={() => router.push('/progress?view=workouts')} />
          </EmptyState>
        }
      />
      {opened && <ExerciseHistory {...opened} onClose={() => setOpened(undefined)} />}
    </Screen>
  );
}
