import { countOf } from '@club/domain/format/names';
import { formatDate } from '@club/domain/format/time';
import HistoryIcon from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { Card, Group, Section } from '@/ui/layout';
import { Fact } from '@/ui/list-row';
import { QueryView } from '@/ui/states';
import { MembershipFacts, useMembership } from './membership-facts';
import { RequestCard } from './requests-screen';

/** For the staff's page of a member. */
export function MembershipSection({ memberId, editable }: { memberId: string; editable: boolean }): ReactElement {
  return (
    <Section title="Membership">
      <QueryView query={useMembership(memberId)}>
        {(membership) => (
          <>
            <Card>
              <MembershipFacts membership={membership} ownerId={memberId} />
              {membership.lastVisitAt && (
                <Fact
                  icon={HistoryIcon}
                  text={`${countOf(membership.visitsIn30Days, 'visit')} in 30 days · last on ${formatDate(membership.lastVisitAt)}`}
                />
              )}
            </Card>
            {editable && membership.request && (
              <Group>
                <RequestCard request={membership.request} />
              </Group>
            )}
          </>
        )}
      </QueryView>
    </Section>
  );
}
