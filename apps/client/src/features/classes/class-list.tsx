import type { ClassKind } from '@club/domain/classes/kinds';
import { dateOf, formatDuration, formatTime } from '@club/domain/format/time';
import { addDays, datesFrom, daysBetween } from '@club/domain/time/plain-date';
import AsyncStorage from '@react-native-async-storage/async-storage';
import CalendarDaysIcon from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { api, type Schemas } from '@/core/api/client';
import { useNow, useToday } from '@/core/clock';
import { useSignedIn } from '@/core/signed-in';
import { useSubject } from '@/core/subject';
import { useUrlState } from '@/core/url-state';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Chip, SideScroll } from '@/ui/choices';
import { DayStrip } from '@/ui/day-choices';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { onePage, PagedList } from '@/ui/paged-list';
import { EmptyState } from '@/ui/states';
import { Text } from '@/ui/text';
import { classBadge, KIND_CHOICES } from './class-labels';

interface Filters {
  kind: ClassKind | null;
  instructorId: string | null;
}

const NO_FILTERS: Filters = { kind: null, instructorId: null };
const useFilters = create<Filters>()(
  persist(() => NO_FILTERS, { name: 'class-filters', storage: createJSONStorage(() => AsyncStorage) }),
);

function ClassRow({ session, today }: { session: Schemas['Class']; today: string }): ReactElement {
  const time = (
    <Column style={{ minWidth: 72 }}>
      <Text kind="label" digits>
        {formatTime(session.startsAt)}
      </Text>
      <Text kind="caption" tone="muted">
        {formatDuration(session.durationMin)}
      </Text>
    </Column>
  );
  return (
    <ListRow
      title={session.title}
      detail={`${session.room}\n${session.instructorName}`}
      leading={time}
      trailing={<Badge {...classBadge(session, today)} />}
      href={`/classes/${session.id}`}
    />
  );
}

export function ClassList(): ReactElement {
  const today = useToday();
  const now = useNow();
  const { classDaysAhead } = useSignedIn().club.settings;
  const [chosenDate, setDate] = useUrlState('date');
  const date = chosenDate ?? today;
  const { kind, instructorId } = useFilters();
  // A week is fetched at once, so that moving along the strip is instant.
  const from = addDays(today, Math.max(0, Math.floor(daysBetween(today, date) / 8) * 8));
  const timetable = api.useQuery(
    'get',
    '/api/classes',
    { params: { query: { from, memberId: useSubject().memberId } } },
    { refetchInterval: 60_000 },
  );
  const instructors = new Map(timetable.data?.items.map((session) => [session.instructorId, session.instructorName]));
  const teacher = instructors.has(instructorId ?? '') ? instructorId : null;
  const sessions = (timetable.data?.items ?? []).filter(
    (session) =>
      dateOf(session.startsAt) === date &&
      Date.parse(session.endsAt) > now &&
      session.kind === (kind ?? session.kind) &&
      session.instructorId === (teacher ?? session.instructorId),
  );
  const filtered = kind !== null || teacher !== null;
  return (
    <>
      <DayStrip
        dates={datesFrom(today, Math.max(7, classDaysAhead + 1))}
        today={today}
        value={date}
        onChange={setDate}
      />
      <SideScroll>
        {KIND_CHOICES.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            selected={kind === value}
            onPress={() => useFilters.setState({ kind: kind === value ? null : value })}
          />
        ))}
        {[...instructors].map(([id, name]) => (
          <Chip
            key={id}
            label={name}
            selected={teacher === id}
            onPress={() => useFilters.setState({ instructorId: teacher === id ? null : id })}
          />
        ))}
      </SideScroll>
      <PagedList
        key={date}
        query={onePage(timetable, timetable.data && sessions)}
        keyOf={({ id }) => id}
        row={(session) => <ClassRow session={session} today={today} />}
        empty={
          <EmptyState
            icon={CalendarDaysIcon}
            title={
              filtered
                ? 'No classes match on this day'
                : `No ${date === today ? 'more classes today' : 'classes on this day'}`
            }
            detail="Try another day."
          >
            {filtered && <Button label="Clear filters" onPress={() => useFilters.setState(NO_FILTERS)} />}
          </EmptyState>
        }
      />
    </>
  );
}
