import type { Sport } from '@club/domain/courts/sports';
import { primeStarts } from '@club/domain/draw/rules';
import { MOST_WISHES, type Wish, wishesInput } from '@club/domain/draw/schemas';
import { formatDay, formatTime } from '@club/domain/format/time';
import ArrowUpIcon from 'lucide-react-native/icons/arrow-up';
import XIcon from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { http, type Schemas } from '@/core/api/client';
import { useSignedIn } from '@/core/signed-in';
import { useSubject } from '@/core/subject';
import { lengthChoices } from '@/features/courts/public';
import { Banner } from '@/ui/banner';
import { Button, IconButton } from '@/ui/button';
import { Chip, Chips, choicesOf } from '@/ui/choices';
import { Field, useFieldError } from '@/ui/form/field';
import { Form, useFormValue } from '@/ui/form/form';
import { Column, Group, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { toast } from '@/ui/overlay-store';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';
import { describeWishes } from './wish-text';

const someWishes = wishesInput.refine(({ wishes }) => wishes.length > 0, { path: ['wishes'], error: 'Choose a start' });

const keyOf = ({ sport, time, durationMin }: Wish): string => `${sport} ${time} ${durationMin}`;

function WishRow({ index }: { index: number }): ReactElement {
  const [wishes, setWishes] = useFormValue<Wish[]>('wishes');
  const error = [useFieldError(`wishes.${index}.time`), useFieldError(`wishes.${index}.durationMin`)].find(Boolean);
  const wish = wishes[index];
  if (!wish)
    return (
      <Text tone="muted" style={{ padding: 16 }}>
        {index + 1}. No wish
      </Text>
    );
  const [name, others] = [describeWishes([wish]), wishes.filter((other) => other !== wish)];
  const moveUp = (): void => setWishes([...others.slice(0, index - 1), wish, ...others.slice(index - 1)]);
  return (
    <>
      <ListRow
        title={`${index + 1}. ${name}, ${wish.durationMin} min`}
        action={
          <Row gap={0}>
            {index > 0 && <IconButton label={`Move up: ${name}`} icon={ArrowUpIcon} onPress={moveUp} />}
            <IconButton label={`Remove: ${name}`} icon={XIcon} onPress={() => setWishes(others)} />
          </Row>
        }
      />
      {error && <Banner tone="danger" text={error} />}
    </>
  );
}

function WishFields({ sports }: { sports: Sport[] }): ReactElement {
  const { settings } = useSignedIn().club;
  const [wishes, setWishes] = useFormValue<Wish[]>('wishes');
  const [sport = sports[0] ?? 'tennis', setSport] = useState<Sport | undefined>(wishes[0]?.sport);
  const [durationMin, setDuration] = useState(wishes[0]?.durationMin ?? settings.courtLengths[0] ?? 60);
  function chip(time: string): ReactElement {
    const wish = { sport, time, durationMin };
    const others = wishes.filter((other) => keyOf(other) !== keyOf(wish));
    const selected = others.length < wishes.length;
    const toggle = (): void =>
      others.length < MOST_WISHES
        ? setWishes(selected ? others : [...others, wish])
        : toast(`You have ${MOST_WISHES} wishes. Remove one first.`);
    return <Chip key={time} label={formatTime(time)} selected={selected} onPress={toggle} />;
  }
  return (
    <>
      <Column>
        <Chips label="Sport" choices={choicesOf(sports)} value={sport} onChange={setSport} />
        <Chips
          label="Length"
          choices={lengthChoices(settings.courtLengths)}
          value={durationMin}
          onChange={setDuration}
        />
      </Column>
      <Field name="wishes" label={`Tap up to ${MOST_WISHES} starts, your favourite first`}>
        <Row role="group" aria-label="Starts" wrap style={{ rowGap: 0 }}>
          {primeStarts(settings).map(chip)}
        </Row>
      </Field>
      {/* Every rank has its row from the start, so that the sheet does not grow and move under a finger. */}
      <Group>
        {[...Array(MOST_WISHES).keys()].map((index) => (
          <WishRow key={index} index={index} />
        ))}
      </Group>
    </>
  );
}

export function WishesSheet({
  day,
  sports,
  onClose,
}: {
  day: Schemas['DrawDay'];
  sports: Sport[];
  onClose(): void;
}): ReactElement {
  const { memberId } = useSubject();
  const save = ({ wishes }: { wishes: Wish[] }): Promise<void> =>
    http.PUT('/api/draws/{date}', { params: { path: day }, body: { wishes, memberId } }).then(onClose);
  const leave = useAction(() => save({ wishes: [] }));
  return (
    <Sheet title={`Wishes for ${formatDay(day.date)}`} onClose={onClose}>
      <Form schema={someWishes} initial={day} submit="Save wishes" onSubmit={save}>
        <WishFields sports={sports} />
      </Form>
      {day.wishes.length > 0 && <Button kind="danger" label="Leave this draw" busy={leave.busy} onPress={leave.run} />}
    </Sheet>
  );
}
