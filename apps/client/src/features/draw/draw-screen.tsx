import { MOST_WISHES } from '@club/domain/draw/schemas';
import { formatDay, formatTimeRange, formatWhen } from '@club/domain/format/time';
import ClockIcon from 'lucide-react-native/icons/clock';
import DicesIcon from 'lucide-react-native/icons/dices';
import { type ReactElement, useState } from 'react';
import { api, type Schemas } from '@/core/api/client';
import { useNow, useToday } from '@/core/clock';
import { useMay, useSignedIn } from '@/core/signed-in';
import { useSubject } from '@/core/subject';
import { useSports } from '@/features/courts/public';
import { Badge } from '@/ui/badge';
import { Card } from '@/ui/layout';
import { Fact, ListRow } from '@/ui/list-row';
import { PagedGroup } from '@/ui/paged-group';
import { onePage } from '@/ui/paged-list';
import { Screen } from '@/ui/screen';
import { DrawRecords } from './draw-records';
import { describeWishes, OUTCOME_BADGES } from './wish-text';
import { WishesSheet } from './wishes-sheet';

type Day = Schemas['DrawDay'];

function DayRow({ day: { date, drawsAt, wishes, result }, onEnter }: { day: Day; onEnter(): void }): ReactElement {
  const [today, now] = [useToday(), useNow()];
  const [title, wished] = [formatDay(date, today), describeWishes(wishes)];
  if (result)
    return (
      <ListRow
        title={title}
        detail={`${wished}\nDrawn ${result.position} of ${result.entrants}`}
        trailing={<Badge {...OUTCOME_BADGES[result.outcome]} />}
        href={result.reservationId ? `/reservations/${result.reservationId}` : undefined}
      />
    );
  if (now >= Date.parse(drawsAt)) return <ListRow title={title} detail={wished} trailing={<Badge label="Drawing" />} />;
  return (
    <ListRow
      title={title}
      detail={[wished, `Closes: ${formatWhen(drawsAt, today)}`].filter(Boolean).join('\n')}
      trailing={<Badge label={wished ? 'Entered' : 'Open'} tone={wished ? 'brand' : 'muted'} />}
      onPress={onEnter}
    />
  );
}

export function DrawScreen(): ReactElement {
  const [{ drawOn, primeFrom, primeUntil }, sports] = [useSignedIn().club.settings, useSports()];
  const query = api.useQuery('get', '/api/draws', { params: { query: { memberId: useSubject().memberId } } });
  const [editing, setEditing] = useState<Day>();
  return (
    <Screen title="Prime-time draw" back="/book?what=play">
      {drawOn && (
        <Card gap={16}>
          <Fact
            icon={ClockIcon}
            text={`Wish for up to ${MOST_WISHES} starts, ${formatTimeRange(primeFrom, primeUntil)}. Entering early gains nothing.`}
          />
          <Fact icon={DicesIcon} text="Those who lost lately go first, and get their best wish that is still free." />
        </Card>
      )}
      <PagedGroup
        query={onePage(query, query.data?.items)}
        row={(day) => <DayRow key={day.date} day={day} onEnter={() => setEditing(day)} />}
        empty="The club holds no draw at present. Book under Courts as usual."
      />
      {useMay('staff') && <DrawRecords />}
      {editing && <WishesSheet day={editing} sports={sports} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
