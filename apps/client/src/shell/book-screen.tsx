import type { WatchInput } from '@club/domain/court-watches/schemas';
import { dateOf, timeOf } from '@club/domain/format/time';
import { router } from 'expo-router';
import SearchIcon from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { useUrlState } from '@/core/url-state';
import { ClassList } from '@/features/classes/class-list';
import { WatchSheet } from '@/features/court-watches/watch-sheet';
import { CourtBooking } from '@/features/courts/court-booking';
import { ProgramList } from '@/features/programs/program-list';
import { Button } from '@/ui/button';
import { choicesOf, Segmented } from '@/ui/choices';
import { Screen } from '@/ui/screen';
import { PlayView } from './play-view';

const findCourt = (sport: string | undefined): void => router.push({ pathname: '/find-court', params: { sport } });

function CourtsView(): ReactElement {
  const [watch, setWatch] = useState<Partial<WatchInput>>();
  return (
    <>
      <CourtBooking
        onWatch={(sport, at) => setWatch({ sport, date: dateOf(at), earliest: timeOf(at), latest: timeOf(at) })}
      />
      {watch && (
        <WatchSheet initial={watch} onSaved={({ sport }) => findCourt(sport)} onClose={() => setWatch(undefined)} />
      )}
    </>
  );
}

const VIEWS = { classes: ClassList, programs: ProgramList, courts: CourtsView, play: PlayView };

export function BookScreen(): ReactElement {
  const [what = 'classes', setWhat] = useUrlState<keyof typeof VIEWS>('what');
  const [sport] = useUrlState('sport');
  const Content = VIEWS[what] ?? ClassList;
  return (
    <Screen
      title="Book"
      fill
      actions={
        what === 'courts' && (
          <Button kind="quiet" label="Next free court" icon={SearchIcon} onPress={() => findCourt(sport)} />
        )
      }
    >
      <Segmented
        label="What to book"
        choices={choicesOf(['classes', 'programs', 'courts', 'play'])}
        value={what}
        onChange={setWhat}
      />
      <Content />
    </Screen>
  );
}
