import { type RequestInput, requestInput } from '@club/domain/memberships/schemas';
import { addDays } from '@club/domain/time/plain-date';
import type { ReactElement } from 'react';
import { http, type Schemas } from '@/core/api/client';
import { useToday } from '@/core/clock';
import { useSubject } from '@/core/subject';
import { Banner } from '@/ui/banner';
import { Form } from '@/ui/form/form';
import { TextField } from '@/ui/form/text-fields';
import { DateField } from '@/ui/form/time-fields';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

interface Props {
  title: string;
  kind: RequestInput['kind'];
  membership: Schemas['Membership'];
  onClose(): void;
}

const EFFECTS: Record<RequestInput['kind'], string> = {
  freeze: 'No dues are billed for periods that begin during a freeze, and its bookings are released.',
  cancel: 'No dues are billed after the last day.',
};

function HouseholdNote({ membership: { plan, alsoCovers } }: Pick<Props, 'membership'>): ReactElement | null {
  if (alsoCovers.length > 0) return <Banner tone="warning" text={`This is also for ${alsoCovers.join(' and ')}.`} />;
  return plan?.perHousehold ? <Banner text="A household’s dues go on while anyone on its plan is active." /> : null;
}

export function RequestSheet({ title, kind, membership, onClose }: Props): ReactElement {
  const [today, { subject, memberId }] = [useToday(), useSubject()];
  const { nextBill, frozenFrom, frozenUntil, endsOn } = membership;
  const paidThrough = nextBill && nextBill.on > today ? addDays(nextBill.on, -1) : today;
  const dates =
    kind === 'freeze'
      ? { effectiveOn: frozenFrom ?? today, until: frozenUntil }
      : { effectiveOn: endsOn ?? paidThrough };
  return (
    <Sheet title={title} onClose={onClose}>
      <Text tone="muted">{EFFECTS[kind]} The desk confirms it, and you are told.</Text>
      <HouseholdNote membership={membership} />
      <Form
        schema={requestInput}
        initial={{ kind, reason: '', ...dates }}
        submit="Send request"
        onSubmit={(body) =>
          http.PUT('/api/membership/request', { params: { query: { memberId } }, body }).then(onClose)
        }
      >
        {(kind === 'cancel' || subject.status !== 'frozen') && (
          <DateField name="effectiveOn" label={kind === 'freeze' ? 'First day' : 'Last day'} />
        )}
        {kind === 'freeze' && <DateField name="until" label="Back on" hint="Left empty, until you tell the desk." />}
        <TextField name="reason" label="Reason" hint="Optional." />
      </Form>
    </Sheet>
  );
}
