import { countOf } from '@club/domain/format/names';
import { formatDay, formatWhen } from '@club/domain/format/time';
import type { ReactElement } from 'react';
import { api, http } from '@/core/api/client';
import { useToday } from '@/core/clock';
import { useSignedIn } from '@/core/signed-in';
import { useSubject } from '@/core/subject';
import { withId } from '@/core/url-state';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Group, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { toast } from '@/ui/overlay-store';
import { useAction } from '@/ui/use-action';

/** Late cancellations, no-shows and any block: one's own, or for staff a member's, with Forgive. */
export function Marks({ memberId }: { memberId?: string }): ReactElement | null {
  const today = useToday();
  const { noShowLimit, noShowWindowDays } = useSignedIn().club.settings;
  const dependantId = useSubject().memberId;
  const marks = api.useQuery('get', '/api/class-marks', {
    params: { query: { memberId: memberId ?? dependantId } },
  }).data;
  const forgive = useAction((id: string) =>
    http.DELETE('/api/class-marks/{id}', withId(id)).then(() => toast('Forgiven')),
  );
  if (!marks || (marks.items.length === 0 && !marks.blockedUntil)) return null;
  const counting = marks.items.filter(({ counts }) => counts).length;
  const summary = marks.blockedUntil
    ? `Class booking is paused until ${formatDay(marks.blockedUntil)} after repeated no-shows. Existing bookings stay, and the desk can forgive a no-show.`
    : `${counting} of the ${countOf(noShowLimit, 'no-show')} in ${noShowWindowDays} days that pause class booking. Late cancellations do not count toward this.`;
  return (
    <Section title="Missed classes">
      <Banner tone={marks.blockedUntil ? 'warning' : 'muted'} text={summary} />
      <Group>
        {marks.items.map(({ id, title, startsAt, mark }) => (
          <ListRow
            key={id}
            title={title}
            detail={`${mark === 'late' ? 'Cancelled late' : 'No-show'} · ${formatWhen(startsAt, today)}`}
            action={memberId && <Button kind="quiet" label="Forgive" onPress={() => forgive.run(id)} />}
          />
        ))}
      </Group>
    </Section>
  );
}
