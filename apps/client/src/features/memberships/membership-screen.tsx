import { formatMoney } from '@club/domain/format/money';
import { formatDate } from '@club/domain/format/time';
import { describeRequest } from '@club/domain/memberships/describe-request';
import { type RequestInput, requestInput } from '@club/domain/memberships/schemas';
import CircleXIcon from 'lucide-react-native/icons/circle-x';
import ClockIcon from 'lucide-react-native/icons/clock';
import CreditCardIcon from 'lucide-react-native/icons/credit-card';
import SnowflakeIcon from 'lucide-react-native/icons/snowflake';
import { type ReactElement, useState } from 'react';
import { api, http } from '@/core/api/client';
import { useToday } from '@/core/clock';
import { useSignedIn } from '@/core/signed-in';
import { useSubject } from '@/core/subject';
import { StatusBadge } from '@/features/members/public';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Form } from '@/ui/form/form';
import { TextField } from '@/ui/form/text-fields';
import { DateField } from '@/ui/form/time-fields';
import { Card, Group, Row } from '@/ui/layout';
import { Fact, ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { QueryView } from '@/ui/states';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';

function RequestSheet({ kind, onClose }: { kind: RequestInput['kind']; onClose(): void }): ReactElement {
  const [today, { memberId }] = [useToday(), useSubject()];
  const freeze = kind === 'freeze';
  return (
    <Sheet title={freeze ? 'Freeze the membership' : 'Cancel the membership'} onClose={onClose}>
      <Text tone="muted">
        {freeze
          ? 'No dues are billed for periods that begin during a freeze, and its bookings are released.'
          : 'No dues are billed after the last day.'}{' '}
        The desk confirms it, and you are told.
      </Text>
      <Form
        schema={requestInput}
        initial={{ kind, effectiveOn: today, reason: '' }}
        submit="Send request"
        onSubmit={(body) =>
          http.PUT('/api/membership/request', { params: { query: { memberId } }, body }).then(onClose)
        }
      >
        <DateField name="effectiveOn" label={freeze ? 'First day' : 'Last day'} />
        {freeze && <DateField name="until" label="Back on" hint="Left empty, until you tell the desk." />}
        <TextField name="reason" label="Reason" hint="Optional." />
      </Form>
    </Sheet>
  );
}

export function MembershipScreen(): ReactElement {
  const [{ me }, { subject, memberId }] = [useSignedIn(), useSubject()];
  const params = { query: { memberId } };
  const [asking, setAsking] = useState<RequestInput['kind']>();
  const withdraw = useAction(() => http.DELETE('/api/membership/request', { params }));
  const own = memberId ? undefined : me;
  return (
    <Screen title={memberId ? `${subject.firstName}’s membership` : 'My membership'} back="/account">
      <QueryView query={api.useQuery('get', '/api/membership', { params })}>
        {({ nextBill, request }) => (
          <>
            <Card gap={16}>
              <Row wrap gap={12}>
                <Text kind="heading">{subject.membershipType ?? 'Membership'}</Text>
                <StatusBadge status={subject.status} />
              </Row>
              <Fact
                icon={CreditCardIcon}
                text={
                  nextBill
                    ? `Next bill: ${formatMoney(nextBill.amountCents)} on ${formatDate(nextBill.on)}${nextBill.paidByMe ? '' : ', to the household’s payer'}`
                    : 'No bill is scheduled.'
                }
              />
              {own?.frozenFrom && <Fact icon={SnowflakeIcon} text={`Frozen from ${formatDate(own.frozenFrom)}`} />}
              {own?.frozenUntil && <Fact icon={ClockIcon} text={`Active again on ${formatDate(own.frozenUntil)}`} />}
              {own?.endsOn && <Fact icon={ClockIcon} text={`Last day: ${formatDate(own.endsOn)}`} />}
            </Card>
            {request ? (
              <Banner text={`Waiting for the desk: ${describeRequest(request)}.`}>
                <Button label="Withdraw the request" busy={withdraw.busy} onPress={withdraw.run} />
              </Banner>
            ) : (
              subject.status !== 'expired' && (
                <Group>
                  <ListRow icon={SnowflakeIcon} title="Ask for a freeze" onPress={() => setAsking('freeze')} />
                  <ListRow icon={CircleXIcon} title="Ask to cancel" onPress={() => setAsking('cancel')} />
                </Group>
              )
            )}
          </>
        )}
      </QueryView>
      {asking && <RequestSheet kind={asking} onClose={() => setAsking(undefined)} />}
    </Screen>
  );
}
