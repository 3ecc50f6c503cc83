import { line } from '@club/domain/common/schemas';
import { squash } from '@club/domain/common/sheet';
import { describePrice } from '@club/domain/dues/describe-price';
import { fullName } from '@club/domain/format/names';
import { ROLES, type Role, STAFF_LEVELS } from '@club/domain/members/roles';
import { type NewMember, newMember } from '@club/domain/members/schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { api, dataOf, http, type Schemas } from '@/core/api/client';
import { useMay } from '@/core/signed-in';
import { previewThenSave } from '@/features/bookings/public';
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

/** A club that has priced no plan types its memberships freely. */
function MembershipField({ current }: { current: string | null | undefined }): ReactElement {
  const plans = api.useQuery('get', '/api/plans').data?.items ?? [];
  const [chosen] = useFormValue<string | null>('membershipType');
  if (plans.length === 0) return <TextField name="membershipType" label="Membership" />;
  const same = (a: string, b: string | null | undefined): boolean => squash(a) === squash(b ?? '');
  const names = plans.map(({ name }) => name).filter((name) => !same(name, current));
  const plan = plans.find(({ name }) => same(name, chosen));
  return (
    <SelectField
      name="membershipType"
      label="Membership"
      hint={plan?.priceCents ? describePrice(plan) : 'No dues are billed.'}
      choices={[null, ...(current ? [current] : []), ...names].map((value) => ({ value, label: value ?? 'None' }))}
    />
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
    if (member) {
      const send = (query: { preview?: string }) =>
        http.PATCH('/api/members/{id}', { params: { path: member, query }, body });
      // Of these details, only a last day can release bookings.
      if (!(await (body.endsOn === member.endsOn ? send({}) : previewThenSave('Save', send)))) return;
      toast('Saved');
      return onClose();
    }
    const { id } = dataOf(await http.POST('/api/members', { body }));
    onClose();
    router.push(`/manage/members/${id}`);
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
          membershipType: null,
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
        <MembershipField current={member?.membershipType} />
        <TextField name="keyTag" label="Key tag" autoCapitalize="characters" />
        <DateField name="birthDate" label="Date of birth" />
        <DateField name="joinedOn" label="Member since" hint={member ? undefined : 'Left empty, today.'} />
        <DateField
          name="nextPaymentOn"
          label="Dues counted from"
          hint="Left empty, the start date. It sets the billing day."
        />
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
