import type { BookingState } from '@club/domain/bookings/kinds';
import { countOf, fullName, type Named } from '@club/domain/format/names';
import { formatDay, formatTimeRange } from '@club/domain/format/time';
import ClockIcon from 'lucide-react-native/icons/clock';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import PencilIcon from 'lucide-react-native/icons/pencil';
import XIcon from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { api, http, type Schemas } from '@/core/api/client';
import { useNow, useToday } from '@/core/clock';
import { useMay } from '@/core/signed-in';
import { useRouteId, withId } from '@/core/url-state';
import { BOOKING_BADGES } from '@/features/bookings/public';
import { Avatar } from '@/ui/avatar';
import { Banner } from '@/ui/banner';
import { Button, IconButton } from '@/ui/button';
import { Card, Column, Group, Row, Section, Split } from '@/ui/layout';
import { Fact, ListRow } from '@/ui/list-row';
import { askFirst, toast } from '@/ui/overlay-store';
import { Screen } from '@/ui/screen';
import { QueryView } from '@/ui/states';
import { Text } from '@/ui/text';
import { Toggle } from '@/ui/toggle';
import { useAction } from '@/ui/use-action';
import { BookForMember } from './book-for-member';
import { CancelClassSheet, EditClassSheet } from './class-sheet';

type Entry = Named & { id: string; registrationId: string; status: BookingState; checkedIn: boolean; present: boolean };

function Roster({
  session,
  entries,
  takenAt,
}: {
  session: Schemas['Class'];
  entries: Entry[];
  takenAt: string | null;
}): ReactElement {
  const staff = useMay('staff');
  const started = useNow() >= Date.parse(session.startsAt);
  const [ticks, setTicks] = useState<Record<string, boolean>>({});
  const isPresent = (entry: Entry): boolean => ticks[entry.id] ?? entry.present;
  const booked = entries.filter(({ status }) => status !== 'waitlisted');
  const waiting = entries.filter(({ status }) => status === 'waitlisted');

  const submit = useAction(async () => {
    const absent = booked.filter((entry) => !isPresent(entry));
    const question = {
      title: `Mark ${countOf(absent.length, 'member')} absent?`,
      message: 'They are told, and repeated no-shows pause their booking.',
      details: absent.map(fullName),
      confirm: 'Mark absent',
    };
    if (absent.length > 0 && !(await askFirst(question))) return;
    await http.PUT('/api/classes/{id}/roster', {
      ...withId(session.id),
      body: { presentIds: booked.filter(isPresent).map(({ registrationId }) => registrationId) },
    });
    toast('Roster submitted');
  });
  const remove = useAction(async (entry: Entry) => {
    const question = {
      title: `Cancel for ${fullName(entry)}?`,
      message: 'They are told. Past the deadline it is marked late, which you can forgive on their page.',
      confirm: 'Cancel booking',
      danger: true,
    };
    if (await askFirst(question)) await http.DELETE('/api/registrations/{id}', withId(entry.registrationId));
  });

  function row(entry: Entry, detail: string | undefined): ReactElement {
    const tick = (
      <View style={{ paddingRight: 12 }}>
        <Toggle
          bare
          label={`${fullName(entry)} is here`}
          value={isPresent(entry)}
          onChange={(value) => setTicks({ ...ticks, [entry.id]: value })}
        />
      </View>
    );
    const cancel = staff && (
      <IconButton label={`Cancel for ${fullName(entry)}`} icon={XIcon} onPress={() => remove.run(entry)} />
    );
    return (
      <ListRow
        key={entry.id}
        title={fullName(entry)}
        detail={detail}
        leading={<Avatar person={entry} />}
        action={started && entry.status !== 'waitlisted' ? tick : cancel}
      />
    );
  }
  return (
    <Column gap={24}>
      <Section title={`Booked · ${booked.length} of ${session.capacity}`}>
        {booked.length === 0 ? (
          <Text tone="muted">Nobody has booked yet.</Text>
        ) : (
          <>
            <Group>
              {booked.map((entry) =>
                row(
                  entry,
                  takenAt ? BOOKING_BADGES[entry.status].label : entry.checkedIn ? 'Checked in at the door' : undefined,
                ),
              )}
            </Group>
            <Button
              kind="primary"
              label={
                !started ? 'Take the roster when the class starts' : takenAt ? 'Correct the roster' : 'Submit roster'
              }
              disabled={!started}
              busy={submit.busy}
              onPress={submit.run}
            />
          </>
        )}
      </Section>
      {waiting.length > 0 && (
        <Section title="Waitlist">
          <Group>{waiting.map((entry, index) => row(entry, `Position ${index + 1}`))}</Group>
        </Section>
      )}
    </Column>
  );
}

export function RosterScreen(): ReactElement {
  const classId = withId(useRouteId());
  const today = useToday();
  const now = useNow();
  const [staff, manager] = [useMay('staff'), useMay('manager')];
  const [sheet, setSheet] = useState<'edit' | 'cancel'>();
  const query = api.useQuery('get', '/api/classes/{id}', classId);
  const roster = api.useQuery('get', '/api/classes/{id}/roster', classId, { refetchInterval: 20_000 });
  return (
    <Screen title={query.data?.title ?? 'Roster'} back={staff ? '/manage/timetable' : '/teaching'} wide>
      <QueryView query={query}>
        {(session) => {
          const live = !session.cancelled && now < Date.parse(session.endsAt);
          return (
            <Split>
              <Column gap={24}>
                <Card gap={16}>
                  {session.cancelled && <Banner tone="danger" text="This class was cancelled." />}
                  <Fact
                    icon={ClockIcon}
                    text={`${formatDay(session.startsAt, today)}, ${formatTimeRange(session.startsAt, session.endsAt)}`}
                  />
                  <Fact icon={MapPinIcon} text={`${session.room} · ${session.instructorName}`} />
                  {manager && live && (
                    <Row wrap>
                      <Button label="Edit" icon={PencilIcon} onPress={() => setSheet('edit')} />
                      <Button kind="danger" label="Cancel class" onPress={() => setSheet('cancel')} />
                    </Row>
                  )}
                </Card>
                <QueryView query={roster}>
                  {({ items, takenAt }) => <Roster session={session} entries={items} takenAt={takenAt} />}
                </QueryView>
                {sheet === 'edit' && <EditClassSheet session={session} onClose={() => setSheet(undefined)} />}
                {sheet === 'cancel' && <CancelClassSheet session={session} onClose={() => setSheet(undefined)} />}
              </Column>
              {staff && live && <BookForMember session={session} />}
            </Split>
          );
        }}
      </QueryView>
    </Screen>
  );
}
