import { formatMoney } from '@club/domain/format/money';
import { formatDate } from '@club/domain/format/time';
import { describeRequest } from '@club/domain/memberships/describe-request';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import CreditCardIcon from 'lucide-react-native/icons/credit-card';
import type { ReactElement } from 'react';
import { api, http, PAGED, type Schemas } from '@/core/api/client';
import { previewThenSave } from '@/features/bookings/public';
import { Button } from '@/ui/button';
import { Card, Group, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { ask } from '@/ui/overlay-store';
import { PagedList } from '@/ui/paged-list';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';
import { useAction } from '@/ui/use-action';

function RequestCard({ request }: { request: Schemas['MembershipRequest'] }): ReactElement {
  const decide = useAction(async (confirm: boolean) => {
    const send = (query: { preview?: string }, note = '') =>
      http.PUT('/api/membership-requests/{id}', { params: { path: request, query }, body: { confirm, note } });
    if (confirm) return previewThenSave('Confirm the request', send);
    const note = await ask({
      title: 'Decline the request?',
      message: 'The member is told the reason.',
      input: 'Reason',
      confirm: 'Decline',
      danger: true,
    });
    return note && send({}, note);
  });
  return (
    <Card gap={0} style={{ padding: 0, borderRadius: 0 }}>
      <ListRow
        title={request.member}
        detail={[describeRequest(request), request.reason].filter(Boolean).join(' · ')}
        href={`/manage/members/${request.memberId}`}
      />
      <Row style={{ paddingHorizontal: 16, paddingBottom: 12 }}>
        <Button kind="primary" label="Confirm" busy={decide.busy} onPress={() => decide.run(true)} />
        <Button kind="quiet" label="Decline" onPress={() => decide.run(false)} />
      </Row>
    </Card>
  );
}

export function RequestsScreen(): ReactElement {
  return (
    <Screen title="Requests" back="/manage" inSidebar fill>
      <PagedList
        query={api.useInfiniteQuery('get', '/api/membership-requests', {}, PAGED)}
        keyOf={({ id }) => id}
        row={(request) => <RequestCard request={request} />}
        empty={
          <EmptyState
            icon={CircleCheckIcon}
            title="No requests are waiting"
            detail="Members’ freezes and cancellations appear here."
          />
        }
      />
    </Screen>
  );
}

/** For the staff's page of a member. */
export function MembershipSection({ memberId }: { memberId: string }): ReactElement | null {
  const { nextBill, request } = api.useQuery('get', '/api/membership', { params: { query: { memberId } } }).data ?? {};
  if (!nextBill && !request) return null;
  return (
    <Group>
      {nextBill && (
        <ListRow
          icon={CreditCardIcon}
          title={`Next bill: ${formatMoney(nextBill.amountCents)}`}
          detail={formatDate(nextBill.on)}
        />
      )}
      {request && <RequestCard request={request} />}
    </Group>
  );
}
