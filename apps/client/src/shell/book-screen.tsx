import type { ReactElement } from 'react';
import { useUrlState } from '@/core/url-state';
import { ClassList } from '@/features/classes/class-list';
import { CourtBooking } from '@/features/courts/court-booking';
import { ProgramList } from '@/features/programs/program-list';
import { choicesOf, Segmented } from '@/ui/choices';
import { Screen } from '@/ui/screen';

export function BookScreen(): ReactElement {
  const [what = 'classes', setWhat] = useUrlState<'classes' | 'programs' | 'courts'>('what');
  return (
    <Screen title="Book" fill>
      <Segmented
        label="What to book"
        choices={choicesOf(['classes', 'programs', 'courts'])}
        value={what}
        onChange={setWhat}
      />
      {what === 'courts' ? <CourtBooking /> : what === 'programs' ? <ProgramList /> : <ClassList />}
    </Screen>
  );
}
