import { describeRequest } from '@club/domain/memberships/describe-request';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { api, http, PAGED, type Schemas } from '@/core/api/client';
import { previewThenSave } from '@/features/bookings/public';
import { Button } from '@/ui/button';
import { Card, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { ask, toast } from '@/ui/overlay-store';
import { PagedList } from '@/ui/paged-list';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';
import { useAction } from '@/ui/use-action';

export function RequestCard({ request }: { request: Schemas['MembershipRequest'] }): ReactElement {
  const decide = useAction(async (confirm: boolean) => {
    const send = (query: { preview?: string }, note = '') =>
      http.PUT('/api/membership-requests/{id}', { params: { path: request, query }, body: { confirm, note } });
    if (confirm) return (await previewThenSave('Confirm the request', send)) && toast('Confirmed. The member is told.');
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
