import type { Sport } from '@club/domain/courts/sports';
import { formatWhen } from '@club/domain/format/time';
import { addDays } from '@club/domain/time/plain-date';
import { type ReactElement, useState } from 'react';
import { api } from '@/core/api/client';
import { useToday } from '@/core/clock';
import { useSignedIn } from '@/core/signed-in';
import { useSubject } from '@/core/subject';
import { useUrlState } from '@/core/url-state';
import { lengthChoices, useSports } from '@/features/courts/public';
import { Chips, choicesOf } from '@/ui/choices';
import { Column, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { PagedGroup } from '@/ui/paged-group';
import { onePage } from '@/ui/paged-list';
import { Screen } from '@/ui/screen';
import { BookButton, slotKey } from './book-button';
import { WatchList } from './watch-list';
import { WatchSheet } from './watch-sheet';

const PARTS_OF_DAY = {
  'Any time': ['00:00', '24:00'],
  Morning: ['00:00', '11:30'],
  Afternoon: ['12:00', '16:30'],
  Evening: ['17:00', '24:00'],
} as const;

export function FindCourtScreen(): ReactElement {
  const [today, { courtLengths }, sports] = [useToday(), useSignedIn().club.settings, useSports()];
  const { memberId } = useSubject();
  const [sport = sports[0] ?? 'tennis', setSport] = useUrlState<Sport>('sport');
  const [part, setPart] = useState<keyof typeof PARTS_OF_DAY>('Any time');
  const [durationMin, setDuration] = useState(courtLengths[0] ?? 60);
  const [watching, setWatching] = useState(false);
  const [earliest, latest] = PARTS_OF_DAY[part];
  // The last search's slots do not stay while the next loads: one tap would book the wrong sport.
  const query = api.useQuery('get', '/api/court-finder', {
    params: { query: { sport, earliest, latest, durationMin, memberId } },
  });
  return (
    <Screen title="Find a court" back="/book?what=play">
      <WatchList onAdd={() => setWatching(true)} />
      <Section title="Next free court">
        <Column>
          <Chips label="Sport" choices={choicesOf(sports)} value={sport} onChange={setSport} />
          <Chips
            label="Time of day"
            scroll
            choices={choicesOf(Object.keys(PARTS_OF_DAY) as (typeof part)[])}
            value={part}
            onChange={setPart}
          />
          <Chips
            label="Length"
            scroll
            choices={lengthChoices(courtLengths)}
            value={durationMin}
            onChange={setDuration}
          />
        </Column>
        <PagedGroup
          query={onePage(query, query.data?.items)}
          empty="Nothing is free on the days that are open. Watch a time, and we will tell you."
          row={(slot) => (
            <ListRow
              key={slotKey(slot)}
              title={formatWhen(slot.startsAt, today)}
              detail={slot.courtName}
              action={<BookButton slot={slot} />}
            />
          )}
        />
      </Section>
      {watching && (
        <WatchSheet
          initial={{ sport, durationMin, date: addDays(today, 1), earliest: '18:00', latest: '20:00' }}
          onClose={() => setWatching(false)}
        />
      )}
    </Screen>
  );
}
