import { resultInput } from '@club/domain/coaching/schemas';
import { formatDate } from '@club/domain/format/time';
import { formatWeight } from '@club/domain/tracking/units';
import ChartLineIcon from 'lucide-react-native/icons/chart-line';
import { type ReactElement, useState } from 'react';
import { http, type Schemas } from '@/core/api/client';
import { useToday } from '@/core/clock';
import { newId } from '@/core/new-id';
import { Button } from '@/ui/button';
import { Pair } from '@/ui/form/field';
import { Form } from '@/ui/form/form';
import { DECIMAL, NumberField, TextField, weightIn } from '@/ui/form/text-fields';
import { DateField } from '@/ui/form/time-fields';
import { Column, Group } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { askFirst } from '@/ui/overlay-store';
import { Sheet } from '@/ui/sheet';
import { EmptyState } from '@/ui/states';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';
import type { Coaching } from './queries';
import { ResultsChart } from './results-chart';

type Result = Schemas['Result'];

const SHOWN_AT_FIRST = 5;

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
  const remove = useAction(async () => {
    if (await askFirst({ title: 'Delete this result?', confirm: 'Delete', danger: true }))
      await http.DELETE('/api/coaching/{id}/results/{resultId}', { params }).then(onClose);
  });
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
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const add = editable && (
    <Button kind="primary" label="Add a result" onPress={() => setEditing({ date: today, notes: '' })} />
  );
  function row(result: Result): ReactElement {
    const { id, date, weightKg, bodyFatPct, notes } = result;
    const measured = [weightKg && formatWeight(weightKg, unit), bodyFatPct && `${bodyFatPct}% body fat`];
    return (
      <Column key={id}>
        <ListRow
          title={measured.filter(Boolean).join(' · ') || 'Note'}
          detail={formatDate(date)}
          action={
            editable && (
              <Button kind="quiet" label="Edit" name={`Edit ${formatDate(date)}`} onPress={() => setEditing(result)} />
            )
          }
        />
        {notes ? (
          <Text kind="detail" style={{ marginTop: -4, marginHorizontal: 16, marginBottom: 12 }}>
            {notes}
          </Text>
        ) : null}
      </Column>
    );
  }
  return (
    <Column gap={12}>
      {results.length === 0 ? (
        <EmptyState
          icon={ChartLineIcon}
          title="No results yet"
          detail="Weight, body fat and the trainer’s notes are charted here over time."
        >
          {add}
        </EmptyState>
      ) : (
        <>
          <ResultsChart results={results} unit={unit} />
          {add}
          <Group>{results.slice(0, shown).map(row)}</Group>
          {results.length > shown && <Button kind="quiet" label="Show earlier" onPress={() => setShown(Infinity)} />}
        </>
      )}
      {editing && <ResultSheet coaching={coaching} result={editing} onClose={() => setEditing(undefined)} />}
    </Column>
  );
}
