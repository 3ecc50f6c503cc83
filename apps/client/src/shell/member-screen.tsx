import { type ReactElement, useState } from 'react';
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
import { MembershipSection } from '@/features/memberships/membership-section';
import { Notes } from '@/features/memberships/notes';
import { StaffHistory } from '@/features/memberships/staff-history';
import { StatusButton } from '@/features/memberships/status-button';
import { EraseMemberButton } from '@/features/privacy/data-screen';
import { MemberPacks } from '@/features/programs/packs';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Column, Row, Section, Split } from '@/ui/layout';
import { PagedGroup } from '@/ui/paged-group';
import { Screen } from '@/ui/screen';
import { QueryView } from '@/ui/states';

function MemberBookings({ memberId }: { memberId: string }): ReactElement {
  const [past, setPast] = useState(false);
  return (
    <Section
      title={past ? 'Past bookings' : 'Upcoming bookings'}
      action={<Button kind="quiet" label={past ? 'Show upcoming' : 'Show past'} onPress={() => setPast(!past)} />}
    >
      <PagedGroup
        query={useBookings(past ? 'past' : 'upcoming', memberId)}
        empty={past ? 'No past bookings.' : 'None. Book for them from the timetable or the court sheet.'}
        more="Show more"
        row={(booking) => (
          <BookingRow
            key={booking.id}
            booking={booking}
            href={booking.kind === 'class' ? `/rosters/${booking.id}` : undefined}
          />
        )}
      />
    </Section>
  );
}

/** One member, for staff. Its parts load side by side. */
export function MemberScreen(): ReactElement {
  const memberId = useRouteId();
  const manager = useMay('manager');
  const query = api.useQuery('get', '/api/members/{id}', withId(memberId));
  api.useQuery('get', '/api/team');
  const deleted = query.data?.deleted === true;
  const editable = query.data !== undefined && !deleted && (manager || query.data.role === 'member');
  return (
    <Screen title="Member" back="/manage/members" wide>
      <Split>
        <Column gap={24}>
          {deleted && <Banner text="This account was deleted. Its payments and visits stay in the club’s books." />}
          <QueryView query={query}>
            {(member) => (
              <>
                <MemberProfile member={member} actions={editable && <StatusButton member={member} />} />
                {editable && !member.activated && <ActivationSection member={member} />}
              </>
            )}
          </QueryView>
          {!deleted && (
            <>
              <Waivers memberId={memberId} />
              <MembershipSection memberId={memberId} editable={editable} />
              <Notes memberId={memberId} />
              <HouseholdSection memberId={memberId} editable={editable} />
            </>
          )}
          <MemberBookings memberId={memberId} />
          <MemberPacks memberId={memberId} />
          <Marks memberId={memberId} />
        </Column>
        <Column gap={24}>
          <MemberLedger memberId={memberId} />
          <MemberVisits memberId={memberId} />
          <StaffHistory memberId={memberId} />
          {manager && editable && (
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
