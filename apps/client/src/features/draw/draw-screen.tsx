import type { Sport } from '@club/domain/courts/sports';
import { primeStarts } from '@club/domain/draw/rules';
import { type DrawOutcome, MOST_WISHES, type Wish, wishesInput } from '@club/domain/draw/schemas';
import { capitalise } from '@club/domain/format/names';
import { formatDay, formatTime, formatWhen } from '@club/domain/format/time';
import PlusIcon from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { api, http, type Schemas } from '@/core/api/client';
import { useToday } from '@/core/clock';
import { useSignedIn } from '@/core/signed-in';
import { useSports } from '@/features/courts/public';
import { Badge, type BadgeProps } from '@/ui/badge';
import { Button } from '@/ui/button';
import { choicesOf } from '@/ui/choices';
import { SelectField } from '@/ui/form/choice-fields';
import { Form, useFormValue } from '@/ui/form/form';
import { Card } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { PagedGroup } from '@/ui/paged-group';
import { onePage } from '@/ui/paged-list';
import { Screen } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

type Day = Schemas['DrawDay'];

const RANKS = ['First', 'Second', 'Third'];
const OUTCOMES: Record<DrawOutcome, BadgeProps> = {
  won: { label: 'Won', tone: 'brand' },
  lost: { label: 'Not this time' },
  ineligible: { label: 'Could not book', tone: 'warning' },
};

function WishFields({ sports }: { sports: Sport[] }): ReactElement {
  const { settings } = useSignedIn().club;
  const [wishes, setWishes] = useFormValue<Wish[]>('wishes');
  const starts = primeStarts(settings);
  const another = {
    sport: sports[0] ?? 'tennis',
    time: starts[0] ?? '',
    durationMin: settings.courtLengths[0] ?? 60,
    ...wishes.at(-1),
  };
  return (
    <>
      {RANKS.slice(0, wishes.length).map((rank, index) => (
        <Card key={rank} gap={4}>
          <SelectField name={`wishes.${index}.sport`} label={`${rank} wish`} choices={choicesOf(sports)} />
          <SelectField
            name={`wishes.${index}.time`}
            label="Start"
            choices={starts.map((value) => ({ value, label: formatTime(value) }))}
          />
          <SelectField
            name={`wishes.${index}.durationMin`}
            label="Length"
            choices={settings.courtLengths.map((value) => ({ value, label: `${value} min` }))}
          />
          <Button
            kind="quiet"
            label="Remove this wish"
            onPress={() => setWishes(wishes.filter((_, at) => at !== index))}
          />
        </Card>
      ))}
      {wishes.length < MOST_WISHES && (
        <Button label="Add a wish" icon={PlusIcon} onPress={() => setWishes([...wishes, another])} />
      )}
    </>
  );
}

export function DrawScreen(): ReactElement {
  const [today, sports] = [useToday(), useSports()];
  const query = api.useQuery('get', '/api/draws');
  const [editing, setEditing] = useState<Day>();
  const close = (): void => setEditing(undefined);
  function row(day: Day): ReactElement {
    const { date, drawsAt, wishes, result } = day;
    const wished = wishes.map(({ sport, time }) => `${capitalise(sport)} ${formatTime(time)}`).join(', ');
    if (!result)
      return (
        <ListRow
          key={date}
          title={formatDay(date, today)}
          detail={[wished, `Drawn ${formatWhen(drawsAt, today)}`].filter(Boolean).join('\n')}
          trailing={<Badge label={wished ? 'Entered' : 'Open'} tone={wished ? 'brand' : 'muted'} />}
          onPress={() => setEditing(day)}
        />
      );
    return (
      <ListRow
        key={date}
        title={formatDay(date, today)}
        detail={`Drawn ${result.position} of ${result.entrants}`}
        trailing={<Badge {...OUTCOMES[result.outcome]} />}
        href={result.reservationId ? `/reservations/${result.reservationId}` : undefined}
      />
    );
  }
  return (
    <Screen title="Prime-time draw" back="/book?what=play">
      <Text tone="muted">
        Enter up to {MOST_WISHES} wishes for a day, at any time before it is drawn. Being early gains nothing. Those who
        lost lately go first, and you get your best wish that is still free.
      </Text>
      <PagedGroup query={onePage(query, query.data?.items)} row={row} empty="No day is open for wishes." />
      {editing && (
        <Sheet title={`Wishes for ${formatDay(editing.date)}`} onClose={close}>
          <Form
            schema={wishesInput}
            initial={editing}
            submit="Save wishes"
            onSubmit={(body) => http.PUT('/api/draws/{date}', { params: { path: editing }, body }).then(close)}
          >
            <WishFields sports={sports} />
          </Form>
        </Sheet>
      )}
    </Screen>
  );
}
