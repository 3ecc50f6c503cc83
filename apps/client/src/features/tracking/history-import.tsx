import { countOf } from '@club/domain/format/names';
import { formatDate, formatDuration } from '@club/domain/format/time';
import { describeSet } from '@club/domain/tracking/rules';
import type { Unit } from '@club/domain/tracking/units';
import { useMutation } from '@tanstack/react-query';
import UploadIcon from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { http, type Schemas, upload } from '@/core/api/client';
import { pickFile } from '@/platform/pick-file';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Group } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { askFirst, toast } from '@/ui/overlay-store';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';
import { useUnit } from './queries';

interface Choice {
  bytes: ArrayBuffer;
  unit?: Unit;
}

const send = ({ bytes, unit }: Choice, preview: boolean): Promise<Schemas['HistoryReport']> =>
  upload('POST', `/api/me/workout-imports?preview=${preview}${unit ? `&unit=${unit}` : ''}`, bytes);

export function HistoryImport({ hasImports }: { hasImports: boolean }): ReactElement {
  const shownUnit = useUnit();
  const preview = useMutation({ mutationFn: (choice: Choice) => send(choice, true) });
  const { data: report, variables: choice } = preview;
  const run = useAction(async (chosen: Choice) => {
    toast(`Imported ${countOf((await send(chosen, false)).added, 'workout')}`);
    preview.reset();
  });
  const remove = useAction(async () => {
    const message = 'Workouts that you logged here, or that came from a tracker, stay. You can import the file again.';
    if (!(await askFirst({ title: 'Remove imported workouts?', message, confirm: 'Remove', danger: true }))) return;
    await http.DELETE('/api/me/workout-imports');
    toast('Imported workouts removed');
  });
  return (
    <>
      <Button
        label="Import from Strong or Hevy"
        icon={UploadIcon}
        busy={preview.isPending}
        onPress={() => pickFile().then((file) => file && preview.mutate(file))}
      />
      {preview.error && <Banner tone="danger" text={preview.error.message} />}
      {hasImports && <Button kind="quiet" label="Remove imported workouts" busy={remove.busy} onPress={remove.run} />}
      {report && choice && (
        <Sheet
          title="Import history"
          onClose={preview.reset}
          footer={
            !report.needsUnit && (
              <Button
                kind="primary"
                label={report.added > 0 ? `Import ${countOf(report.added, 'workout')}` : 'Nothing new to import'}
                disabled={report.added === 0}
                busy={run.busy}
                onPress={() => run.run(choice)}
              />
            )
          }
        >
          {report.needsUnit ? (
            <>
              <Text>This file does not say what its weights are in. Which did you use?</Text>
              <Button label="Pounds" onPress={() => preview.mutate({ ...choice, unit: 'lb' })} />
              <Button label="Kilograms" onPress={() => preview.mutate({ ...choice, unit: 'kg' })} />
            </>
          ) : (
            <>
              <Text>
                {countOf(report.added, 'new workout')} with {countOf(report.sets, 'set')}.
                {report.known > 0 && ` ${countOf(report.known, 'workout')} already here.`}
              </Text>
              <Group>
                {report.sample.map(({ date, title, durationMin, exercises }) => (
                  <ListRow
                    key={date + title}
                    title={[title, formatDate(date), durationMin && formatDuration(durationMin)]
                      .filter(Boolean)
                      .join(' · ')}
                    detail={exercises
                      .map(({ name, sets }) => `${name}: ${sets.map((set) => describeSet(set, shownUnit)).join(', ')}`)
                      .join('\n')}
                  />
                ))}
              </Group>
              {report.rejected.length > 0 && (
                <Banner
                  tone="warning"
                  text={[
                    `${countOf(report.rejectedCount, 'row')} will be left out:`,
                    ...report.rejected.map(({ line, reason }) => `Line ${line}: ${reason}`),
                  ].join('\n')}
                />
              )}
            </>
          )}
        </Sheet>
      )}
    </>
  );
}
