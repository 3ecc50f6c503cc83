import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import BellIcon from 'lucide-react-native/icons/bell';
import DumbbellIcon from 'lucide-react-native/icons/dumbbell';
import LayoutGridIcon from 'lucide-react-native/icons/layout-grid';
import MedalIcon from 'lucide-react-native/icons/medal';
import PlayIcon from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useSignedIn } from '@/core/signed-in';
import { useSubject } from '@/core/subject';
import { LatestAnnouncement } from '@/features/announcements/latest-announcement';
import { BalanceLink } from '@/features/billing/balance';
import { BookingRow } from '@/features/bookings/booking-row';
import { useBookings } from '@/features/bookings/use-bookings';
import { ActiveChallenges } from '@/features/challenges/challenge-row';
import { CardShortcut } from '@/features/check-in/card-shortcut';
import { Marks } from '@/features/classes/marks';
import { Checklist } from '@/features/club/checklist';
import { UnreadMessages } from '@/features/coaching/chat-link';
import { WaiverLink } from '@/features/documents/waiver-link';
import { FamilySwitcher } from '@/features/households/switcher';
import { useUnreadCount } from '@/features/notifications/use-push';
import { Button, IconButton } from '@/ui/button';
import { Column, Group, Row, Section, Split } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Press } from '@/ui/press';
import { Screen } from '@/ui/screen';
import { QueryView } from '@/ui/states';
import { Text } from '@/ui/text';
import { useTextScale } from '@/ui/text-size';
import { radius, useColors, useIsDesktop } from '@/ui/theme';

const NEXT_SHOWN = 3;

function Shortcut({ title, icon: Icon, href }: { title: string; icon: LucideIcon; href: string }): ReactElement {
  const colors = useColors();
  return (
    <Press
      role="link"
      onPress={() => router.push(href)}
      style={{
        flexGrow: 1,
        flexBasis: 120 * useTextScale(),
        gap: 12,
        padding: 16,
        borderRadius: radius.card,
        backgroundColor: colors.surface,
      }}
    >
      <Icon size={24} color={colors.brand} />
      <Text kind="strong">{title}</Text>
    </Press>
  );
}

function NextBookings(): ReactElement {
  return (
    <Section
      title="Up next"
      action={<Button kind="quiet" label="My bookings" onPress={() => router.push('/bookings')} />}
    >
      <QueryView query={useBookings('upcoming', useSubject().memberId)}>
        {({ pages }) => {
          const next = pages[0]?.items.slice(0, NEXT_SHOWN) ?? [];
          return (
            <Group>
              {next.length === 0 ? (
                <ListRow title="No bookings yet — find a class" href="/book" />
              ) : (
                next.map((booking) => <BookingRow key={booking.id} booking={booking} />)
              )}
            </Group>
          );
        }}
      </QueryView>
    </Section>
  );
}

export function HomeScreen(): ReactElement {
  const { me, club } = useSignedIn();
  const [unread, desktop] = [useUnreadCount(), useIsDesktop()];
  const inbox = (
    <IconButton
      label={unread > 0 ? `Inbox, ${unread} unread` : 'Inbox'}
      icon={BellIcon}
      count={unread}
      onPress={() => router.push('/inbox')}
    />
  );
  return (
    <Screen title={`Hello, ${me.firstName}`} eyebrow={club.name} actions={inbox} wide>
      <Checklist />
      <Split>
        <Column gap={12}>
          <FamilySwitcher />
          <CardShortcut />
          <Row gap={12} wrap style={{ alignItems: 'stretch' }}>
            <Shortcut title="Book a class" icon={DumbbellIcon} href="/book" />
            <Shortcut title="Book a court" icon={LayoutGridIcon} href="/book?what=courts" />
          </Row>
          <Row gap={12} wrap style={{ alignItems: 'stretch' }}>
            <Shortcut title="Videos" icon={PlayIcon} href="/videos" />
            <Shortcut title="Challenges" icon={MedalIcon} href="/challenges" />
          </Row>
          {desktop && <LatestAnnouncement />}
        </Column>
        <Column gap={24}>
          <NextBookings />
          <ActiveChallenges />
          <UnreadMessages />
          <WaiverLink />
          <BalanceLink />
          {!desktop && <LatestAnnouncement />}
          <Marks />
        </Column>
      </Split>
    </Screen>
  );
}
