import { ownDetails } from '@club/domain/members/schemas';
import type { ReactElement } from 'react';
import { http, type Schemas } from '@/core/api/client';
import { Pair } from '@/ui/form/field';
import { Form } from '@/ui/form/form';
import { TextField } from '@/ui/form/text-fields';
import { Sheet } from '@/ui/sheet';

export function OwnDetailsSheet({ member, onClose }: { member: Schemas['Member']; onClose(): void }): ReactElement {
  return (
    <Sheet title="My details" onClose={onClose}>
      <Form
        schema={ownDetails}
        initial={member}
        submit="Save"
        onSubmit={(body) => http.PATCH('/api/me', { body }).then(onClose)}
      >
        <Pair>
          <TextField name="firstName" label="First name" autoComplete="given-name" />
          <TextField name="lastName" label="Last name" autoComplete="family-name" />
        </Pair>
        <TextField name="phone" label="Phone" inputMode="tel" autoComplete="tel" />
        <TextField name="emergencyContact" label="Emergency contact" hint="A name and a phone number." />
      </Form>
    </Sheet>
  );
}
