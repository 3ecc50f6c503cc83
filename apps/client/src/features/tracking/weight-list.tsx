import { formatDay } from '@club/domain/format/time';
import { weightInput } from '@club/domain/tracking/schemas';
import { formatWeight } from '@club/domain/tracking/units';
import PlusIcon from 'lucide-react-native/icons/plus';
import ScaleIcon from 'lucide-react-native/icons/scale';
import { type ReactElement, useState } from 'react';
import { useToday } from '@/core/clock';
import { Button } from '@/ui/button';
import { NumberField, weightIn } from '@/ui/form/text-fields';
import { DateField } from '@/ui/form/time-fields';
import { PagedList } from '@/ui/paged-list';
import { EmptyState } from '@/ui/states';
import { LogRow, LogSheet } from './log-list';
import { type Log, useLogs, useUnit } from './queries';

export function WeightList(): ReactElement {
  const [today, unit, logs] = [useToday(), useUnit(), useLogs('weight')];
  const [editing, setEditing] = useState<Partial<Log<'weight'>>>();
  return (
    <>
      <Button
        kind="primary"
        label="Log weight"
        icon={PlusIcon}
        onPress={() => setEditing({ date: today, weightKg: logs.items[0]?.weightKg })}
      />
      <PagedList
        query={logs}
        keyOf={({ id }) => id}
        row={(log) => (
          <LogRow
            log={log}
            title={formatWeight(log.weightKg, unit)}
            detail={formatDay(log.date, today)}
            onEdit={() => setEditing(log)}
          />
        )}
        empty={<EmptyState icon={ScaleIcon} title="No weights yet" detail="Staff never see your weight." />}
      />
      {editing && (
        <LogSheet kind="weight" noun="weight" schema={weightInput} log={editing} onClose={() => setEditing(undefined)}>
          <NumberField name="weightKg" label={`Weight (${unit})`} as={weightIn(unit)} />
          <DateField name="date" label="Day" />
        </LogSheet>
      )}
    </>
  );
}
