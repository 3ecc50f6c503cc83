import type { ReactElement } from 'react';
import { api } from '@/core/api/client';
import { SelectField } from '@/ui/form/choice-fields';
import { useFormValue } from '@/ui/form/form';

export function TimeZoneField(): ReactElement {
  const [current] = useFormValue<string>('timeZone');
  const zones = api.useQuery('get', '/api/time-zones').data?.items ?? [];
  const choices = [...new Set([current, ...zones])].map((value) => ({ value, label: value.replaceAll('_', ' ') }));
  return (
    <SelectField
      name="timeZone"
      label="Time zone"
      hint="Every time in the app is shown in this zone."
      choices={choices}
    />
  );
}
