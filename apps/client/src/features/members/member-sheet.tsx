import { line } from '@club/domain/common/schemas';
import { fullName } from '@club/domain/format/names';
import { ROLES, type Role, STAFF_LEVELS } from '@club/domain/members/roles';
import { type NewMember, newMember } from '@club/domain/members/schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { api, dataOf, http, type Schemas } from '@/core/api/client';
import { useMay } from '@/core/signed-in';
import { withId } from '@/core/url-state';
import { choicesOf } from '@/ui/choices';
import { SelectField } from '@/ui/form/choice-fields';
import { Pair } from '@/ui/form/field';
import { Form, useFormValue } from '@/ui/form/form';
import { EmailField, TextField } from '@/ui/form/text-fields';
import { DateField } from '@/ui/form/time-fields';
import { toast } from '@/ui/overlay-store';
import { Sheet } from '@/ui/sheet';

const formSchema = newMember.extend({ lastName: line(100) });

function RoleFields(): ReactElement {
  const [role] = useFormValue<Role>('role');
  return (
    <>
      <SelectField name="role" label="Role" choices={choicesOf(ROLES)} />
      {role === 'staff' && (
        <SelectField
          name="staffLevel"
          label="Staff level"
          hint="Managers also run the timetable, courts, settings and roles."
          choices={choicesOf(STAFF_LEVELS)}
        />
      )}
    </>
  );
}

/** Adds a member, or edits this one. */
export function MemberSheet({ member, onClose }: { member?: Schemas['Member']; onClose(): void }): ReactElement {
  const manager = useMay('manager');
  const trainers = (api.useQuery('get', '/api/team').data?.items ?? []).filter(
    ({ role, id }) => role === 'trainer' && id !== member?.id,
  );
  const lockedEmail = member?.activated === true && !manager;
  async function save(body: NewMember): Promise<void> {
    const saved = dataOf(
      await (member
        ? http.PATCH('/api/members/{id}', { ...withId(member.id), body })
        : http.POST('/api/members', { body })),
    );
    onClose();
    if (member) toast('Saved');
    else router.push(`/manage/members/${saved.id}`);
  }
  return (
    <Sheet title={member ? `Edit ${member.firstName}` : 'Add a member'} onClose={onClose}>
      <Form
        schema={member ? formSchema : newMember}
        initial={{
          firstName: '',
          lastName: '',
          role: 'member',
          trainerId: null,
          ...member,
          staffLevel: member?.staffLevel ?? 'desk',
        }}
        submit={member ? 'Save' : 'Add member'}
        onSubmit={save}
      >
        <Pair>
          <TextField name="firstName" label="First name" autoComplete="off" />
          <TextField name="lastName" label="Last name" autoComplete="off" />
        </Pair>
        <EmailField
          autoComplete="off"
          readOnly={lockedEmail}
          hint={lockedEmail ? 'They sign in with this, so only a manager can change it.' : 'Optional.'}
        />
        <TextField name="phone" label="Phone" inputMode="tel" autoComplete="off" />
        <TextField name="emergencyContact" label="Emergency contact" autoComplete="off" />
        <Pair>
          <TextField name="membershipType" label="Membership" />
          <TextField name="keyTag" label="Key tag" autoCapitalize="characters" />
        </Pair>
        <DateField name="birthDate" label="Date of birth" />
        <DateField name="joinedOn" label="Member since" hint={member ? undefined : 'Left empty, today.'} />
        <DateField
          name="endsOn"
          label="Last day of membership"
          hint="No dues are billed after it, and the membership expires."
        />
        {trainers.length > 0 && (
          <SelectField
            name="trainerId"
            label="Trainer"
            choices={[
              { value: null, label: 'None' },
              ...trainers.map((trainer) => ({ value: trainer.id, label: fullName(trainer) })),
            ]}
          />
        )}
        {manager && <RoleFields />}
      </Form>
    </Sheet>
  );
}
