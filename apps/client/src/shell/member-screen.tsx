import type { ReactElement } from 'react';
import { api } from '@/core/api/client';
import { useMay } from '@/core/signed-in';
import { useRouteId, withId } from '@/core/url-state';
import { ActivationSection } from '@/features/accounts/activation-section';
import { ResetSignInButton } from '@/features/accounts/reset-sign-in-button';
import { MemberLedger } from '@/features/billing/account-sections';
import { BookingRow } from '@/features/bookings/booking-row';
import { useBookings } from '@/features/bookings/use-bookings';
import { MemberVisits } from '@/features/check-in/check-in-history';
import { Marks } from '@/features/classes/marks';
import { Waivers } from '@/features/documents/waivers';
import { HouseholdSection } from '@/features/households/household-section';
import { MemberProfile } from '@/features/members/member-profile';
import { Notes } from '@/features/memberships/notes';
import { MembershipSection } from '@/features/memberships/requests-screen';
import { StaffHistory } from '@/features/memberships/staff-history';
import { StatusButton } from '@/features/memberships/status-button';
import { EraseMemberButton } from '@/features/privacy/data-screen';
import { MemberPacks } from '@/features/programs/packs';
import { Column, Group, Row, Section, Split } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { QueryView } from '@/ui/states';
import { Text } from '@/ui/text';

function MemberBookings({ memberId }: { memberId: string }): ReactElement {
  return (
    <Section title="Upcoming bookings">
      <QueryView query={useBookings('upcoming', memberId)}>
        {({ pages }) => {
          const bookings = pages.flatMap(({ items }) => items);
          if (bookings.length === 0)
            return <Text tone="muted">None. Book for them from the timetable or the court sheet.</Text>;
          return (
            <Group>
              {bookings.map((booking) => (
                <BookingRow
                  key={booking.id}
                  booking={booking}
                  href={booking.kind === 'class' ? `/rosters/${booking.id}` : undefined}
                />
              ))}
            </Group>
          );
        }}
      </QueryView>
    </Section>
  );
}

/** One member, for staff. Its parts load side by side. */
export function MemberScreen(): ReactElement {
  const memberId = useRouteId();
  const manager = useMay('manager');
  const query = api.useQuery('get', '/api/members/{id}', withId(memberId));
  return (
    <Screen title="Member" back="/manage/members" wide>
      <Split>
        <Column gap={24}>
          <QueryView query={query}>
            {(member) => {
              const editable = manager || member.role === 'member';
              return (
                <>
                  <MemberProfile member={member} actions={editable && <StatusButton member={member} />} />
                  {editable && !member.activated && <ActivationSection member={member} />}
                </>
              );
            }}
          </QueryView>
          <Waivers memberId={memberId} />
          <MembershipSection memberId={memberId} />
          <Notes memberId={memberId} />
          <HouseholdSection memberId={memberId} />
          <MemberBookings memberId={memberId} />
          <MemberPacks memberId={memberId} />
          <Marks memberId={memberId} />
        </Column>
        <Column gap={24}>
          <MemberLedger memberId={memberId} />
          <MemberVisits memberId={memberId} />
          <StaffHistory memberId={memberId} />
          {manager && query.data && (
            <Row wrap>
              {query.data.activated && <ResetSignInButton member={query.data} />}
              <EraseMemberButton member={query.data} />
            </Row>
          )}
        </Column>
      </Split>
    </Screen>
  );
}
