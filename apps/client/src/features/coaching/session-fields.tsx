import { MOST_EXERCISES, type PlannedExercise, type PlannedSession } from '@club/domain/coaching/schemas';
import type { Unit } from '@club/domain/tracking/units';
import { type ReactElement, useState } from 'react';
import { ExercisePicker } from '@/features/tracking/public';
import { Thumbnail, useVideos, VideoPicker } from '@/features/videos/public';
import { useFormValue } from '@/ui/form/form';
import { NumberField, TextField, WHOLE, weightIn } from '@/ui/form/text-fields';
import { Card, Column, Divider, Row } from '@/ui/layout';
import { Press } from '@/ui/press';
import { Text } from '@/ui/text';
import { useTextScale } from '@/ui/text-size';
import { Arrange } from './arrange';

/** The exercise's name, which opens the choice of its tutorial. */
function Tutorial({ path }: { path: string }): ReactElement {
  const [exercise, setExercise] = useFormValue<PlannedExercise>(path);
  const video = useVideos().data?.items.find(({ id }) => id === exercise.videoId);
  const [picking, setPicking] = useState(false);
  return (
    <>
      <Press
        onPress={() => setPicking(true)}
        style={{
          flexGrow: 1,
          flexBasis: 170 * useTextScale(),
          maxWidth: '100%',
          flexDirection: 'row',
          alignItems: 'center',
          gap: 12,
        }}
      >
        <Thumbnail video={video} width={56} />
        <Column grow>
          <Text kind="strong">{exercise.name}</Text>
          <Text kind="caption" tone="brand">
            {video ? `Tutorial: ${video.title}` : 'Add a tutorial'}
          </Text>
        </Column>
      </Press>
      {picking && (
        <VideoPicker
          title={`Tutorial for ${exercise.name}`}
          onPick={(videoId) => setExercise({ ...exercise, videoId })}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

function Amounts({ path, unit }: { path: string; unit: Unit }): ReactElement {
  const scale = useTextScale();
  const numbers = [
    ['sets', 'Sets', WHOLE],
    ['reps', 'Reps', WHOLE],
    ['seconds', 'Seconds', WHOLE],
    ['weightKg', `Load (${unit})`, weightIn(unit)],
  ] as const;
  return (
    <Row top wrap>
      {numbers.map(([name, label, as]) => (
        <Column key={name} style={{ flexGrow: 1, flexBasis: 72 * scale }}>
          <NumberField name={`${path}.${name}`} label={label} as={as} />
        </Column>
      ))}
      <Column style={{ flexGrow: 12, flexBasis: 220 }}>
        <TextField
          name={`${path}.notes`}
          label="Notes"
          placeholder="Tempo, rest or a cue"
          onSubmitEditing={undefined}
        />
      </Column>
    </Row>
  );
}

export function SessionFields({ list, index, unit }: { list: string; index: number; unit: Unit }): ReactElement {
  const path = `${list}.${index}`;
  const [session, setSession] = useFormValue<PlannedSession>(path);
  const { exercises } = session;
  const videos = useVideos().data?.items ?? [];
  function add(name: string): void {
    const videoId = videos.find(({ exercise, title }) => [exercise, title].includes(name))?.id;
    setSession({ ...session, exercises: [...exercises, { name, sets: 3, notes: '', videoId }] });
  }
  // A key that follows an exercise as it is moved keeps the keyboard's focus on it.
  const keyOf = (name: string, at: number): string =>
    `${name} ${exercises.slice(0, at).filter((other) => other.name === name).length}`;
  return (
    <Card>
      <Row style={{ alignItems: 'flex-end', marginRight: -8 }}>
        <Column grow>
          <TextField name={`${path}.name`} label="Session" onSubmitEditing={undefined} />
        </Column>
        <Arrange list={list} index={index} label={session.name} precious={exercises.length > 0} />
      </Row>
      {exercises.map(({ name }, at) => (
        <Column key={keyOf(name, at)} gap={8} role="group" aria-label={name}>
          <Divider />
          <Row gap={0} wrap style={{ marginRight: -8 }}>
            <Tutorial path={`${path}.exercises.${at}`} />
            <Arrange list={`${path}.exercises`} index={at} label={name} />
          </Row>
          <Amounts path={`${path}.exercises.${at}`} unit={unit} />
        </Column>
      ))}
      {exercises.length > 0 && <Divider />}
      {exercises.length < MOST_EXERCISES && <ExercisePicker onPick={add} />}
    </Card>
  );
}
