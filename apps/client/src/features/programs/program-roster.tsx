import { fullName, type Named } from '@club/domain/format/names';
import XIcon from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { api, http, type Schemas } from '@/core/api/client';
import { useNow } from '@/core/clock';
import { withId } from '@/core/url-state';
import { BOOKING_BADGES } from '@/features/bookings/public';
import { IconButton } from '@/ui/button';
import { Chips } from '@/ui/choices';
import { Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { askFirst } from '@/ui/overlay-store';
import { PagedGroup } from '@/ui/paged-group';
import { onePage } from '@/ui/paged-list';
import { useIsDesktop } from '@/ui/theme';
import { useAction } from '@/ui/use-action';

const MARKS = ['attended', 'no_show'] as const;

type Participant = Named & { id: string; registrationId: string; attendance: (typeof MARKS)[number] | null };

function Attendance({ person }: { person: Participant }): ReactElement {
  const mark = useAction((attendance: (typeof MARKS)[number]) =>
    http.PUT('/api/registrations/{id}/attendance', { ...withId(person.registrationId), body: { attendance } }),
  );
  return (
    <Chips
      label={`Attendance of ${fullName(person)}`}
      choices={MARKS.map((value) => ({ value, label: BOOKING_BADGES[value].label }))}
      value={person.attendance ?? undefined}
      onChange={mark.run}
    />
  );
}

/** It is fetched beside the program, not after it, so `program` may be missing. */
export function ProgramRoster({
  programId,
  program,
}: {
  programId: string;
  program: Schemas['Program'] | undefined;
}): ReactElement | null {
  const [now, desktop] = [useNow(), useIsDesktop()];
  const query = api.useQuery('get', '/api/programs/{id}/roster', withId(programId));
  const remove = useAction(async (person: Participant) => {
    const question = {
      title: `Cancel for ${fullName(person)}?`,
      message: program?.priceCents ? 'They are refunded if the deadline has not passed.' : undefined,
      confirm: 'Cancel registration',
      dismiss: 'Keep it',
      danger: true,
    };
    if (await askFirst(question)) await http.DELETE('/api/registrations/{id}', withId(person.registrationId));
  });
  if (!program || program.cancelled) return null;
  const passed = (instant: string): boolean => !program.pack && now >= Date.parse(instant);
  const [started, over] = [passed(program.startsAt), passed(program.endsAt)];
  function row(person: Participant): ReactElement {
    const attendance = started && <Attendance person={person} />;
    return (
      <Column key={person.registrationId}>
        <ListRow
          title={fullName(person)}
          href={`/manage/members/${person.id}`}
          action={
            <Row style={over && { paddingRight: 12 }}>
              {desktop && attendance}
              {!over && (
                <IconButton label={`Cancel for ${fullName(person)}`} icon={XIcon} onPress={() => remove.run(person)} />
              )}
            </Row>
          }
        />
        {!desktop && attendance && <Column style={{ paddingHorizontal: 16, paddingBottom: 8 }}>{attendance}</Column>}
      </Column>
    );
  }
  return <PagedGroup query={onePage(query, query.data?.items)} row={row} empty="Nobody has registered." />;
}
