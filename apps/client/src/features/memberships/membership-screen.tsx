import { formatDate } from '@club/domain/format/time';
import { describeRequest } from '@club/domain/memberships/describe-request';
import { denyRequest } from '@club/domain/memberships/rules';
import type { RequestInput } from '@club/domain/memberships/schemas';
import CircleXIcon from 'lucide-react-native/icons/circle-x';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import SnowflakeIcon from 'lucide-react-native/icons/snowflake';
import { type ReactElement, useState } from 'react';
import { http, type Schemas } from '@/core/api/client';
import { useToday } from '@/core/clock';
import { useSignedIn } from '@/core/signed-in';
import { useSubject } from '@/core/subject';
import { FamilySwitcher } from '@/features/households/public';
import { StatusBadge } from '@/features/members/public';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Card, Column, Group, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { QueryView } from '@/ui/states';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';
import { MembershipFacts, useMembership } from './membership-facts';
import { RequestSheet } from './request-sheet';

function Requests({ membership }: { membership: Schemas['Membership'] }): ReactElement {
  const [today, { subject, memberId }] = [useToday(), useSubject()];
  const [asking, setAsking] = useState<RequestInput['kind']>();
  const withdraw = useAction(() => http.DELETE('/api/membership/request', { params: { query: { memberId } } }));
  const { request, frozenFrom, frozenUntil, endsOn } = membership;
  if (request)
    return (
      <Banner text={`Waiting for the desk: ${describeRequest(request)}.`}>
        <Button label="Withdraw the request" busy={withdraw.busy} onPress={withdraw.run} />
      </Banner>
    );
  const denial = (kind: RequestInput['kind']) =>
    denyRequest({ status: subject.status, frozenUntil }, { kind, effectiveOn: today });
  const noFreeze = denial('freeze');
  const titles = {
    freeze: subject.status === 'frozen' || frozenFrom ? 'Ask to change the freeze' : 'Ask for a freeze',
    cancel: endsOn ? 'Ask to change the last day' : 'Ask to cancel',
  };
  return (
    <>
      {noFreeze && <Banner tone="warning" text={noFreeze.message} />}
      {!denial('cancel') && (
        <Group>
          {!noFreeze && <ListRow icon={SnowflakeIcon} title={titles.freeze} onPress={() => setAsking('freeze')} />}
          <ListRow icon={CircleXIcon} title={titles.cancel} onPress={() => setAsking('cancel')} />
        </Group>
      )}
      {asking && (
        <RequestSheet
          title={titles[asking]}
          kind={asking}
          membership={membership}
          onClose={() => setAsking(undefined)}
        />
      )}
    </>
  );
}

export function MembershipScreen(): ReactElement {
  const [{ me }, { subject, memberId }] = [useSignedIn(), useSubject()];
  return (
    <Screen title={memberId ? `${subject.firstName}’s membership` : 'My membership'} back="/account">
      <FamilySwitcher />
      <QueryView query={useMembership(memberId)}>
        {(membership) => (
          <>
            <Card gap={16}>
              <Column gap={4}>
                <Row wrap gap={12}>
                  <Text kind="heading">{subject.membershipType ?? 'Membership'}</Text>
                  <StatusBadge status={subject.status} />
                </Row>
                {membership.joinedOn && (
                  <Text kind="detail" tone="muted">
                    Member since {formatDate(membership.joinedOn)}
                  </Text>
                )}
              </Column>
              <MembershipFacts membership={membership} ownerId={me.id} />
            </Card>
            <Requests membership={membership} />
          </>
        )}
      </QueryView>
      <Group>
        <ListRow icon={FileTextIcon} title="Waiver" href="/waivers" />
      </Group>
    </Screen>
  );
}
