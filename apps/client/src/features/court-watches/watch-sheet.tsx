import { type WatchInput, watchInput } from '@club/domain/court-watches/schemas';
import type { ReactElement } from 'react';
import { http } from '@/core/api/client';
import { useSignedIn } from '@/core/signed-in';
import { useSubject } from '@/core/subject';
import { lengthChoices, useSports } from '@/features/courts/public';
import { EnablePush } from '@/features/notifications/public';
import { choicesOf } from '@/ui/choices';
import { SelectField } from '@/ui/form/choice-fields';
import { Pair } from '@/ui/form/field';
import { Form } from '@/ui/form/form';
import { DateField, TimeField } from '@/ui/form/time-fields';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

export function WatchSheet({
  initial,
  onSaved,
  onClose,
}: {
  initial: Partial<WatchInput>;
  onSaved?(watch: WatchInput): void;
  onClose(): void;
}): ReactElement {
  const [{ courtLengths }, { memberId }] = [useSignedIn().club.settings, useSubject()];
  async function save(body: WatchInput): Promise<void> {
    await http.POST('/api/court-watches', { body });
    onClose();
    onSaved?.(body);
  }
  return (
    <Sheet title="Tell me if it frees up" onClose={onClose}>
      <Text kind="detail" tone="muted">
        We tell you when any court fits. The first to book gets it.
      </Text>
      <Form
        schema={watchInput}
        initial={{ durationMin: courtLengths[0], memberId, ...initial }}
        submit="Tell me"
        onSubmit={save}
      >
        <SelectField name="sport" label="Sport" choices={choicesOf(useSports())} />
        <DateField name="date" label="Day" />
        <Pair>
          <TimeField name="earliest" label="Earliest start" />
          <TimeField name="latest" label="Latest start" closing />
        </Pair>
        <SelectField name="durationMin" label="Length" choices={lengthChoices(courtLengths)} />
      </Form>
      <EnablePush />
    </Sheet>
  );
}
