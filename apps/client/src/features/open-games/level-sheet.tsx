import type { Sport } from '@club/domain/courts/sports';
import { LEVEL_NAMES } from '@club/domain/open-games/levels';
import { levelInput } from '@club/domain/open-games/schemas';
import type { ReactElement } from 'react';
import type { z } from 'zod';
import { api, http } from '@/core/api/client';
import type { Choice } from '@/ui/choices';
import { SelectField, ToggleField } from '@/ui/form/choice-fields';
import { Form, useFormValue } from '@/ui/form/form';
import { Sheet } from '@/ui/sheet';

export const LEVEL_CHOICES: Choice<number>[] = LEVEL_NAMES.map((label, index) => ({ value: index + 1, label }));

export function useLevels(): Map<Sport, { level: number; listed: boolean }> {
  return new Map(api.useQuery('get', '/api/me/levels').data?.items.map((own) => [own.sport, own]));
}

const LEVEL_HINTS = [
  'New to the game, and learning the strokes and the rules.',
  'You can serve, score and keep a gentle rally going.',
  'You rally steadily, place the ball and play matches.',
  'You choose spin and pace, and do well in club leagues.',
  'You play tournaments, or for the club’s first team.',
];

function LevelField(): ReactElement {
  const [level] = useFormValue<number | null>('level');
  return (
    <SelectField<number | null>
      name="level"
      label="Level"
      hint={level ? LEVEL_HINTS[level - 1] : 'Your level is removed, and you are not listed.'}
      choices={[...LEVEL_CHOICES, { value: null, label: 'I do not play' }]}
    />
  );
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
        <LevelField />
        <ToggleField
          name="listed"
          label="List me in the partner directory"
          hint="Members see your first name, initial and level, and can invite you to a game."
        />
      </Form>
    </Sheet>
  );
}
