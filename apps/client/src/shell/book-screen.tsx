import type { ReactElement } from 'react';
import { useUrlState } from '@/core/url-state';
import { ClassList } from '@/features/classes/class-list';
import { CourtBooking } from '@/features/courts/court-booking';
import { ProgramList } from '@/features/programs/program-list';
import { choicesOf, Segmented } from '@/ui/choices';
import { Screen } from '@/ui/screen';
import { PlayView } from './play-view';

export function BookScreen(): ReactElement {
  const [what = 'classes', setWhat] = useUrlState<'classes' | 'programs' | 'courts' | 'play'>('what');
  const Content =
    { classes: ClassList, programs: ProgramList, courts: CourtBooking, play: PlayView }[what] ?? ClassList;
  return (
    <Screen title="Book" fill>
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
