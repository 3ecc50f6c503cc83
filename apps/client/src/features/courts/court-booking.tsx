import type { Sport } from '@club/domain/courts/sports';
import { isPrimeDay } from '@club/domain/draw/rules';
import { formatDay, formatWhen } from '@club/domain/format/time';
import { addDays, datesFrom } from '@club/domain/time/plain-date';
import { keepPreviousData } from '@tanstack/react-query';
import { router } from 'expo-router';
import CalendarOffIcon from 'lucide-react-native/icons/calendar-off';
import ClockIcon from 'lucide-react-native/icons/clock';
import LayoutGridIcon from 'lucide-react-native/icons/layout-grid';
import { type ReactElement, useState } from 'react';
import { api } from '@/core/api/client';
import { useNow, useToday } from '@/core/clock';
import { useSignedIn } from '@/core/signed-in';
import { useSubject } from '@/core/subject';
import { useUrlState } from '@/core/url-state';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Chips, choicesOf } from '@/ui/choices';
import { DayStrip, Stepper } from '@/ui/day-choices';
import { Screen } from '@/ui/screen';
import { EmptyState, QueryView } from '@/ui/states';
import type { Slot } from './court-column';
import { CourtGrid, type Grid } from './court-grid';
import { ReserveSheet } from './reserve-sheet';

function BookableGrid({
  grid,
  onBehalf,
  onWatch,
}: {
  grid: Grid;
  onBehalf?: boolean;
  onWatch?(startsAt: string): void;
}): ReactElement {
  const [picked, setPicked] = useState<Slot>();
  const now = useNow();
  if (grid.courts.length === 0)
    return (
      <EmptyState
        icon={LayoutGridIcon}
        title="No courts yet"
        detail={
          onBehalf ? 'A manager adds them under Courts.' : 'The club has not added its courts. Try a class meanwhile.'
        }
      />
    );
  if (grid.times.length === 0)
    return <EmptyState icon={CalendarOffIcon} title="These courts are closed on this day" detail="Try another day." />;
  const over = grid.courts.every(
    ({ free, blocks }) => free.length === 0 && blocks.every(({ endsAt }) => Date.parse(endsAt) <= now),
  );
  if (over && !onBehalf)
    return <EmptyState icon={ClockIcon} title="No court time is left on this day" detail="Try another day." />;
  return (
    <>
      <CourtGrid key={`${grid.date} ${grid.sport}`} grid={grid} onPick={setPicked} onWatch={onWatch} />
      {picked && <ReserveSheet grid={grid} picked={picked} onBehalf={onBehalf} onClose={() => setPicked(undefined)} />}
    </>
  );
}

/** It watches the seconds by itself, so that the grid is not drawn again at each one. */
function OnceOpen({ grid: { date, opensAt }, children }: { grid: Grid; children: ReactElement }): ReactElement {
  const { club } = useSignedIn();
  const today = useToday();
  const now = useNow(1000);
  if (now >= Date.parse(opensAt)) return children;
  return (
    <EmptyState
      icon={ClockIcon}
      title={`Booking opens ${formatWhen(opensAt, today)}`}
      detail="The courts appear here at that moment."
    >
      {isPrimeDay(date, club.settings) && (
        <Button label="Enter the prime-time draw" onPress={() => router.push('/draw')} />
      )}
    </EmptyState>
  );
}

const REFRESH = { placeholderData: keepPreviousData, refetchInterval: 60_000 };

/** `onWatch` is called for a tap on a time that someone else has. */
export function CourtBooking({ onWatch }: { onWatch(sport: Sport, startsAt: string): void }): ReactElement {
  const { club } = useSignedIn();
  const { status } = useSubject().subject;
  const today = useToday();
  const [date = today, setDate] = useUrlState('day');
  const [sport, setSport] = useUrlState<Sport>('sport');
  const query = api.useQuery('get', '/api/court-grid', { params: { query: { date, sport } } }, REFRESH);
  return (
    <QueryView query={query}>
      {(grid) => (
        <>
          <Chips
            label="Sport"
            scroll
            choices={choicesOf(grid.sports)}
            value={sport ?? grid.sport}
            onChange={(next) => setSport(next ?? undefined)}
          />
          <DayStrip
            dates={datesFrom(today, club.settings.courtDaysAhead + 2)}
            today={today}
            value={date}
            onChange={setDate}
          />
          {status !== 'active' && (
            <Banner
              tone="warning"
              text={`Your membership is ${status}, so you cannot book. The front desk can help.`}
            />
          )}
          <OnceOpen grid={grid}>
            <BookableGrid grid={grid} onWatch={(startsAt) => grid.sport && onWatch(grid.sport, startsAt)} />
          </OnceOpen>
        </>
      )}
    </QueryView>
  );
}

export function CourtSheetScreen(): ReactElement {
  const today = useToday();
  const [date = today, setDate] = useUrlState('day');
  const [sport, setSport] = useUrlState<Sport>('sport');
  const query = api.useQuery('get', '/api/court-sheet', { params: { query: { date, sport } } }, REFRESH);
  return (
    <Screen title="Court sheet" back="/manage" inSidebar fill wide>
      <Stepper label={formatDay(date, today)} unit="day" onStep={(direction) => setDate(addDays(date, direction))} />
      <Chips
        label="Sport"
        scroll
        choices={[{ value: undefined, label: 'All courts' }, ...choicesOf(query.data?.sports ?? [])]}
        value={sport}
        onChange={setSport}
      />
      <QueryView query={query}>{(grid) => <BookableGrid grid={grid} onBehalf />}</QueryView>
    </Screen>
  );
}
