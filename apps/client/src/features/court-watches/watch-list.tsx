import { capitalise } from '@club/domain/format/names';
import { formatDay, formatTime, formatTimeRange } from '@club/domain/format/time';
import XIcon from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { api, http } from '@/core/api/client';
import { useToday } from '@/core/clock';
import { useSubject } from '@/core/subject';
import { withId } from '@/core/url-state';
import { Button, IconButton } from '@/ui/button';
import { Row, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { PagedGroup } from '@/ui/paged-group';
import { onePage } from '@/ui/paged-list';
import { useAction } from '@/ui/use-action';
import { BookButton, slotKey } from './book-button';

const stop = (watchId: string): Promise<unknown> => http.DELETE('/api/court-watches/{id}', withId(watchId));

export function WatchList({ onAdd }: { onAdd(): void }): ReactElement {
  const [today, { memberId }] = [useToday(), useSubject()];
  const query = api.useQuery('get', '/api/court-watches', { params: { query: { memberId } } });
  const remove = useAction(stop);
  return (
    <Section title="Tell me if it frees up" action={<Button kind="quiet" label="Watch a time" onPress={onAdd} />}>
      <PagedGroup
        query={onePage(query, query.data?.items)}
        empty="Watch a time that is taken, and we tell you when a court frees up."
        row={({ id, sport, date, earliest, latest, durationMin, slot }) => {
          const starts = earliest === latest ? formatTime(earliest) : formatTimeRange(earliest, latest);
          const wanted = `${capitalise(sport)} · ${formatDay(date, today)}\nStarting ${starts} · ${durationMin} min`;
          return (
            <ListRow
              key={id}
              title={slot ? `${slot.courtName} is free at ${formatTime(slot.startsAt)}` : 'Nothing free yet'}
              detail={wanted}
              action={
                <Row gap={0}>
                  {slot && <BookButton key={slotKey(slot)} slot={slot} onBooked={() => stop(id)} />}
                  <IconButton
                    label={`Stop watching ${formatDay(date)}, ${starts}`}
                    icon={XIcon}
                    onPress={() => remove.run(id)}
                  />
                </Row>
              }
            />
          );
        }}
      />
    </Section>
  );
}
