import { resultInput } from '@club/domain/coaching/schemas';
import { formatNumber } from '@club/domain/format/numbers';
import { formatDate, formatMonthDay } from '@club/domain/format/time';
import { formatWeight, fromKg } from '@club/domain/tracking/units';
import { type ReactElement, useState } from 'react';
import { http, type Schemas } from '@/core/api/client';
import { useToday } from '@/core/clock';
import { newId } from '@/core/new-id';
import { Button } from '@/ui/button';
import { Chart } from '@/ui/chart/chart';
import { Segmented } from '@/ui/choices';
import { Pair } from '@/ui/form/field';
import { Form } from '@/ui/form/form';
import { DECIMAL, NumberField, TextField, weightIn } from '@/ui/form/text-fields';
import { DateField } from '@/ui/form/time-fields';
import { Card, Group, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';
import type { Coaching } from './queries';

type Result = Schemas['Result'];

function ResultSheet({
  coaching: { member, unit },
  result,
  onClose,
}: {
  coaching: Coaching;
  result: Partial<Result>;
  onClose(): void;
}): ReactElement {
  const [resultId] = useState(result.id ?? newId);
  const params = { path: { id: member.id, resultId } };
  const remove = useAction(() => http.DELETE('/api/coaching/{id}/results/{resultId}', { params }).then(onClose));
  return (
    <Sheet title={`${member.firstName}’s result`} onClose={onClose}>
      <Form
        schema={resultInput}
        initial={result}
        submit="Save result"
        onSubmit={(body) => http.PUT('/api/coaching/{id}/results/{resultId}', { params, body }).then(onClose)}
      >
        <DateField name="date" label="Day" />
        <Pair>
          <NumberField name="weightKg" label={`Weight (${unit})`} as={weightIn(unit)} />
          <NumberField name="bodyFatPct" label="Body fat (%)" as={DECIMAL} />
        </Pair>
        <TextField name="notes" label="Notes" multiline />
      </Form>
      {result.id && <Button kind="danger" label="Delete result" busy={remove.busy} onPress={remove.run} />}
    </Sheet>
  );
}

export function Results({ coaching, editable }: { coaching: Coaching; editable?: boolean }): ReactElement {
  const { results, unit } = coaching;
  const today = useToday();
  const [editing, setEditing] = useState<Partial<Result>>();
  const [measure, setMeasure] = useState<'weightKg' | 'bodyFatPct'>('weightKg');
  const suffix = measure === 'weightKg' ? ` ${unit}` : '%';
  const points = [...results]
    .reverse()
    .flatMap(({ date, [measure]: value }): [string, number][] =>
      value ? [[formatMonthDay(date), measure === 'weightKg' ? fromKg(value, unit) : value]] : [],
    );
  const [first, last] = [points[0], points.at(-1)];
  const summary =
    first && last
      ? `${formatNumber(last[1])}${suffix}${first === last ? '' : `, from ${formatNumber(first[1])}${suffix} on ${first[0]}`}`
      : 'Not measured yet';
  return (
    <Section
      title="Progress results"
      action={
        editable && <Button kind="quiet" label="Add a result" onPress={() => setEditing({ date: today, notes: '' })} />
      }
    >
      {results.length === 0 ? (
        <Text tone="muted">No measurements yet.</Text>
      ) : (
        <>
          <Card>
            <Segmented<typeof measure>
              label="Measurement"
              choices={[
                { value: 'weightKg', label: 'Weight' },
                { value: 'bodyFatPct', label: 'Body fat' },
              ]}
              value={measure}
              onChange={setMeasure}
            />
            <Chart kind="line" summary={summary} points={points} />
          </Card>
          <Group>
            {results.map((result) => (
              <ListRow
                key={result.id}
                title={formatDate(result.date)}
                onPress={editable ? () => setEditing(result) : undefined}
                detail={[
                  result.weightKg && formatWeight(result.weightKg, unit),
                  result.bodyFatPct && `${result.bodyFatPct}% body fat`,
                  result.notes,
                ]
                  .filter(Boolean)
                  .join(' · ')}
              />
            ))}
          </Group>
        </>
      )}
      {editing && <ResultSheet coaching={coaching} result={editing} onClose={() => setEditing(undefined)} />}
    </Section>
  );
}
