import { groupBy } from '@club/domain/common/collections';
import { dateOf, formatDay, formatMonthDay, formatTime } from '@club/domain/format/time';
import { addDays, datesFrom } from '@club/domain/time/plain-date';
import { router } from 'expo-router';
import CalendarDaysIcon from 'lucide-react-native/icons/calendar-days';
import PlusIcon from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { api, type Schemas } from '@/core/api/client';
import { useToday } from '@/core/clock';
import { useMay, useSignedIn } from '@/core/signed-in';
import { useUrlState } from '@/core/url-state';
import { Button } from '@/ui/button';
import { Stepper } from '@/ui/day-choices';
import { Column } from '@/ui/layout';
import { Press } from '@/ui/press';
import { Screen } from '@/ui/screen';
import { EmptyState, QueryView } from '@/ui/states';
import { Text } from '@/ui/text';
import { radius, useColors, useIsDesktop } from '@/ui/theme';
import { NewClassSheet } from './class-sheet';

function ClassTile({ session }: { session: Schemas['Class'] }): ReactElement {
  const colors = useColors();
  const { id, title, startsAt, room, instructorName, bookedCount, capacity, waitlistCount, cancelled } = session;
  return (
    <Press
      role="link"
      onPress={() => router.push(`/rosters/${id}`)}
      style={{ padding: 12, gap: 2, borderRadius: radius.control, backgroundColor: colors.surface }}
    >
      <Text kind="caption" tone="brand" digits>
        {formatTime(startsAt)}
      </Text>
      <Text kind="label">{title}</Text>
      <Text kind="caption" tone="muted">
        {`${instructorName}\n${room}`}
      </Text>
      <Text kind="caption" digits tone={cancelled ? 'danger' : bookedCount >= capacity ? 'warning' : 'text'}>
        {cancelled ? 'Cancelled' : `${bookedCount}/${capacity}${waitlistCount > 0 ? ` +${waitlistCount} waiting` : ''}`}
      </Text>
    </Press>
  );
}

/** The week for staff. A trainer sees the classes that they teach. */
export function TimetableScreen(): ReactElement {
  const today = useToday();
  const desktop = useIsDesktop();
  const { me } = useSignedIn();
  const [staff, manager] = [useMay('staff'), useMay('manager')];
  const [from = today, setFrom] = useUrlState('from');
  const [adding, setAdding] = useState(false);
  const week = api.useQuery('get', '/api/classes', { params: { query: { from, days: 7 } } });
  const add = manager && <Button kind="primary" label="Add class" icon={PlusIcon} onPress={() => setAdding(true)} />;
  return (
    <Screen
      title={staff ? 'Timetable' : 'Teaching'}
      back={staff ? '/manage' : undefined}
      inSidebar
      wide
      actions={staff ? add : <Button label="Lessons" onPress={() => router.push('/packs')} />}
    >
      <Stepper
        label={`${formatMonthDay(from)} – ${formatMonthDay(addDays(from, 6))}`}
        unit="week"
        onStep={(direction) => setFrom(addDays(from, direction * 7))}
      />
      <QueryView query={week}>
        {({ items }) => {
          const days = groupBy(
            items.filter(({ instructorId }) => staff || instructorId === me.id),
            ({ startsAt }) => dateOf(startsAt),
          );
          if (days.size === 0)
            return (
              <EmptyState
                icon={CalendarDaysIcon}
                title="No classes this week"
                detail={manager ? 'Add one, or a weekly series for the whole season.' : 'Try another week.'}
              />
            );
          return (
            <View style={{ flexDirection: desktop ? 'row' : 'column', gap: desktop ? 8 : 24 }}>
              {datesFrom(from, 7)
                .filter((date) => desktop || days.has(date))
                .map((date) => (
                  <Column key={date} gap={8} grow={desktop}>
                    <Text kind="label" level={2} tone={date === today ? 'brand' : 'text'}>
                      {formatDay(date, today)}
                    </Text>
                    {days.get(date)?.map((session) => (
                      <ClassTile key={session.id} session={session} />
                    ))}
                  </Column>
                ))}
            </View>
          );
        }}
      </QueryView>
      {adding && <NewClassSheet date={from > today ? from : addDays(today, 1)} onClose={() => setAdding(false)} />}
    </Screen>
  );
}
