import type { PlannedSession } from '@club/domain/coaching/schemas';
import type { Unit } from '@club/domain/tracking/units';
import ArrowDownIcon from 'lucide-react-native/icons/arrow-down';
import ArrowUpIcon from 'lucide-react-native/icons/arrow-up';
import TrashIcon from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { ExercisePicker } from '@/features/tracking/public';
import { useVideos } from '@/features/videos/public';
import { IconButton } from '@/ui/button';
import { SelectField } from '@/ui/form/choice-fields';
import { useFormValue } from '@/ui/form/form';
import { NumberField, TextField, weightIn } from '@/ui/form/text-fields';
import { Card, Column, Divider, Row } from '@/ui/layout';
import { Text } from '@/ui/text';

/** Moves or removes one item of a list in a form. */
function Arrange({ list, index, label }: { list: string; index: number; label: string }): ReactElement {
  const [items, setItems] = useFormValue<unknown[]>(list);
  const others = items.filter((_, at) => at !== index);
  const moveTo = (to: number): void => setItems([...others.slice(0, to), items[index], ...others.slice(to)]);
  return (
    <Row gap={0}>
      {index > 0 && <IconButton label={`Move ${label} up`} icon={ArrowUpIcon} onPress={() => moveTo(index - 1)} />}
      {index < others.length && (
        <IconButton label={`Move ${label} down`} icon={ArrowDownIcon} onPress={() => moveTo(index + 1)} />
      )}
      <IconButton label={`Remove ${label}`} icon={TrashIcon} onPress={() => setItems(others)} />
    </Row>
  );
}

export function SessionFields({ list, index, unit }: { list: string; index: number; unit: Unit }): ReactElement {
  const path = `${list}.${index}`;
  const [session, setSession] = useFormValue<PlannedSession>(path);
  const videos = useVideos().data?.items ?? [];
  const tutorials = [
    { value: null, label: 'No tutorial' },
    ...videos.map(({ id, title }) => ({ value: id, label: title })),
  ];
  const add = (name: string): void =>
    setSession({
      ...session,
      exercises: [
        ...session.exercises,
        { name, sets: 3, reps: 10, notes: '', videoId: videos.find(({ title }) => title === name)?.id ?? null },
      ],
    });
  return (
    <Card>
      <Row style={{ alignItems: 'flex-end' }}>
        <Column grow>
          <TextField name={`${path}.name`} label="Session" />
        </Column>
        <Arrange list={list} index={index} label={session.name} />
      </Row>
      {[...session.exercises.entries()].map(([at, { name }]) => {
        const field = (part: string): string => `${path}.exercises.${at}.${part}`;
        return (
          <Column key={`${at} ${name}`} gap={8}>
            <Divider />
            <Row>
              <Text kind="strong" style={{ flex: 1 }}>
                {name}
              </Text>
              <Arrange list={`${path}.exercises`} index={at} label={name} />
            </Row>
            <Row top>
              <Column grow>
                <NumberField name={field('sets')} label="Sets" />
              </Column>
              <Column grow>
                <NumberField name={field('reps')} label="Reps" />
              </Column>
              <Column grow>
                <NumberField name={field('weightKg')} label={`Load (${unit})`} as={weightIn(unit)} />
              </Column>
            </Row>
            <TextField name={field('notes')} label="Notes" />
            <SelectField name={field('videoId')} label="Tutorial" choices={tutorials} />
          </Column>
        );
      })}
      <ExercisePicker onPick={add} />
    </Card>
  );
}
