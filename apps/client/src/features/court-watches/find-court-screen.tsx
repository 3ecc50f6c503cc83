import { watchInput } from '@club/domain/court-watches/schemas';
import type { Sport } from '@club/domain/courts/sports';
import { capitalise } from '@club/domain/format/names';
import { formatDay, formatTime, formatTimeRange, formatWhen } from '@club/domain/format/time';
import { addDays } from '@club/domain/time/plain-date';
import { keepPreviousData } from '@tanstack/react-query';
import { router } from 'expo-router';
import XIcon from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { api, http, type Schemas } from '@/core/api/client';
import { useToday } from '@/core/clock';
import { newId } from '@/core/new-id';
import { useSignedIn } from '@/core/signed-in';
import { useUrlState, withId } from '@/core/url-state';
import { useSports } from '@/features/courts/public';
import { EnablePush } from '@/features/notifications/public';
import { Button, IconButton } from '@/ui/button';
import { Chips, choicesOf } from '@/ui/choices';
import { SelectField } from '@/ui/form/choice-fields';
import { Pair } from '@/ui/form/field';
import { Form } from '@/ui/form/form';
import { DateField, TimeField } from '@/ui/form/time-fields';
import { Column, Row, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { PagedGroup } from '@/ui/paged-group';
import { onePage } from '@/ui/paged-list';
import { Screen } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { useAction } from '@/ui/use-action';

type Slot = Schemas['FreeSlot'];

const PARTS_OF_DAY = {
  'Any time': ['00:00', '24:00'],
  Morning: ['00:00', '11:30'],
  Afternoon: ['12:00', '16:30'],
  Evening: ['17:00', '24:00'],
} as const;

/** One tap. The id is made for the slot as it is drawn, so that a retry is the same request. */
function BookButton({ slot, onBooked }: { slot: Slot; onBooked?(): Promise<unknown> }): ReactElement {
  const [id] = useState(newId);
  const book = useAction(async () => {
    await http.POST('/api/court-reservations', { body: { ...slot, id } });
    router.push(`/reservations/${id}?for=me`);
    await onBooked?.();
  });
  return (
    <Button
      kind="quiet"
      label="Book"
      name={`Book ${slot.courtName}, ${formatWhen(slot.startsAt)}`}
      busy={book.busy}
      onPress={book.run}
    />
  );
}

function Watches({ onAdd }: { onAdd(): void }): ReactElement {
  const today = useToday();
  const query = api.useQuery('get', '/api/court-watches');
  const stop = (watchId: string) => http.DELETE('/api/court-watches/{id}', withId(watchId));
  const remove = useAction(stop);
  return (
    <Section title="Tell me if it frees up" action={<Button kind="quiet" label="Watch a time" onPress={onAdd} />}>
      <PagedGroup
        query={onePage(query, query.data?.items)}
        empty="You are not watching any time."
        row={({ id, sport, date, earliest, latest, slot }) => (
          <ListRow
            key={id}
            title={slot ? `${slot.courtName} is free at ${formatTime(slot.startsAt)}` : 'Nothing free yet'}
            detail={`${capitalise(sport)} · ${formatDay(date, today)}, ${formatTimeRange(earliest, latest)}`}
            action={
              <Row gap={0}>
                {slot && <BookButton key={slot.courtId + slot.startsAt} slot={slot} onBooked={() => stop(id)} />}
                <IconButton label="Stop watching" icon={XIcon} onPress={() => remove.run(id)} />
              </Row>
            }
          />
        )}
      />
    </Section>
  );
}

export function FindCourtScreen(): ReactElement {
  const [today, { courtLengths }, sports] = [useToday(), useSignedIn().club.settings, useSports()];
  const [sport = sports[0] ?? 'tennis', setSport] = useUrlState<Sport>('sport');
  const [part, setPart] = useState<keyof typeof PARTS_OF_DAY>('Any time');
  const [durationMin, setDuration] = useState(courtLengths[0] ?? 60);
  const [watching, setWatching] = useState(false);
  const [earliest, latest] = PARTS_OF_DAY[part];
  const query = api.useQuery(
    'get',
    '/api/court-finder',
    { params: { query: { sport, earliest, latest, durationMin } } },
    { placeholderData: keepPreviousData },
  );
  const lengths = courtLengths.map((value) => ({ value, label: `${value} min` }));
  const close = (): void => setWatching(false);
  return (
    <Screen title="Find a court" back="/book?what=play">
      <Watches onAdd={() => setWatching(true)} />
      <Section title="Next free court">
        <Column>
          <Chips label="Sport" scroll choices={choicesOf(sports)} value={sport} onChange={setSport} />
          <Chips
            label="Time of day"
            scroll
            choices={choicesOf(Object.keys(PARTS_OF_DAY) as (typeof part)[])}
            value={part}
            onChange={setPart}
          />
          <Chips label="Length" scroll choices={lengths} value={durationMin} onChange={setDuration} />
        </Column>
        <PagedGroup
          query={onePage(query, query.data?.items)}
          empty="Nothing is free on the days that are open. Watch a time, and we will tell you."
          row={(slot) => (
            <ListRow
              key={`${slot.courtId} ${slot.startsAt} ${slot.durationMin}`}
              title={formatWhen(slot.startsAt, today)}
              detail={slot.courtName}
              action={<BookButton slot={slot} />}
            />
          )}
        />
      </Section>
      {watching && (
        <Sheet title="Watch a time" onClose={close}>
          <Form
            schema={watchInput}
            initial={{ sport, durationMin, date: addDays(today, 1), earliest: '18:00', latest: '20:00' }}
            submit="Tell me"
            onSubmit={(body) => http.POST('/api/court-watches', { body }).then(close)}
          >
            <SelectField name="sport" label="Sport" choices={choicesOf(sports)} />
            <DateField name="date" label="Day" />
            <Pair>
              <TimeField name="earliest" label="Earliest start" />
              <TimeField name="latest" label="Latest start" closing />
            </Pair>
            <SelectField name="durationMin" label="Length" choices={lengths} />
          </Form>
          <EnablePush />
        </Sheet>
      )}
    </Screen>
  );
}
