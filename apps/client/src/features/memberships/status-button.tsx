import { MEMBER_STATUSES, type MemberStatus } from '@club/domain/members/roles';
import { type StatusChange, statusChange } from '@club/domain/members/schemas';
import { type ReactElement, useState } from 'react';
import { http, type Schemas } from '@/core/api/client';
import { previewThenSave } from '@/features/bookings/public';
import { Button } from '@/ui/button';
import { choicesOf } from '@/ui/choices';
import { SelectField } from '@/ui/form/choice-fields';
import { Form, useFormValue } from '@/ui/form/form';
import { DateField } from '@/ui/form/time-fields';
import { Sheet } from '@/ui/sheet';

function FreezeEnd(): ReactElement | null {
  const [status] = useFormValue<MemberStatus>('status');
  return status === 'frozen' ? (
    <>
      <DateField
        name="frozenFrom"
        label="Frozen from"
        hint="Left empty, now. A later freeze releases bookings on the day that it begins."
      />
      <DateField name="frozenUntil" label="Active again on" hint="Left empty, the freeze lasts until you lift it." />
    </>
  ) : null;
}

export function StatusButton({ member }: { member: Schemas['Member'] }): ReactElement {
  const [open, setOpen] = useState(false);
  async function save(body: StatusChange): Promise<void> {
    const saved = await previewThenSave('Change status', (query) =>
      http.PATCH('/api/members/{id}', { params: { path: member, query }, body }),
    );
    if (saved) setOpen(false);
  }
  return (
    <>
      <Button label="Change status" onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={`${member.firstName}’s status`} onClose={() => setOpen(false)}>
          <Form
            schema={statusChange}
            initial={member.frozenFrom ? { ...member, status: 'frozen' } : member}
            submit="Save status"
            onSubmit={save}
          >
            <SelectField
              name="status"
              label="Status"
              hint="Only an active member can check in and book."
              choices={choicesOf(MEMBER_STATUSES)}
            />
            <FreezeEnd />
          </Form>
        </Sheet>
      )}
    </>
  );
}
