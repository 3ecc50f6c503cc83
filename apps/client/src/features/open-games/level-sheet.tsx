import type { Sport } from '@club/domain/courts/sports';
import { LEVEL_NAMES } from '@club/domain/open-games/levels';
import { levelInput } from '@club/domain/open-games/schemas';
import type { ReactElement } from 'react';
import type { z } from 'zod';
import { api, http } from '@/core/api/client';
import type { Choice } from '@/ui/choices';
import { SelectField, ToggleField } from '@/ui/form/choice-fields';
import { Form } from '@/ui/form/form';
import { Sheet } from '@/ui/sheet';

export const LEVEL_CHOICES: Choice<number>[] = LEVEL_NAMES.map((label, index) => ({ value: index + 1, label }));

export function useLevels(): Map<Sport, { level: number; listed: boolean }> {
  return new Map(api.useQuery('get', '/api/me/levels').data?.items.map((own) => [own.sport, own]));
}

export function LevelSheet({
  sport,
  onSaved,
  onClose,
}: {
  sport: Sport;
  onSaved?(): void;
  onClose(): void;
}): ReactElement {
  const own = useLevels().get(sport);
  async function save(body: z.infer<typeof levelInput>): Promise<void> {
    await http.PUT('/api/me/levels/{sport}', { params: { path: { sport } }, body });
    onClose();
    onSaved?.();
  }
  return (
    <Sheet title={`My ${sport} level`} onClose={onClose}>
      <Form schema={levelInput} initial={own ?? { level: 3, listed: false }} submit="Save level" onSubmit={save}>
        <SelectField<number | null>
          name="level"
          label="Level"
          choices={[...LEVEL_CHOICES, { value: null, label: 'I do not play' }]}
        />
        <ToggleField
          name="listed"
          label="List me in the partner directory"
          hint="Members see your first name, initial and level, and can invite you to a game."
        />
      </Form>
    </Sheet>
  );
}
