import CalendarPlusIcon from 'lucide-react-native/icons/calendar-plus';
import CreditCardIcon from 'lucide-react-native/icons/credit-card';
import DumbbellIcon from 'lucide-react-native/icons/dumbbell';
import HistoryIcon from 'lucide-react-native/icons/history';
import IdCardIcon from 'lucide-react-native/icons/id-card';
import KeyRoundIcon from 'lucide-react-native/icons/key-round';
import MegaphoneIcon from 'lucide-react-native/icons/megaphone';
import ReceiptIcon from 'lucide-react-native/icons/receipt';
import ShieldIcon from 'lucide-react-native/icons/shield';
import SlidersHorizontalIcon from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useSignedIn } from '@/core/signed-in';
import { SignOutButton } from '@/features/accounts/sign-out-button';
import { MyHousehold } from '@/features/households/household-section';
import { MemberProfile } from '@/features/members/member-profile';
import { Group } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';

export function AccountScreen(): ReactElement {
  return (
    <Screen title="Account">
      <MemberProfile member={useSignedIn().me} own />
      <Group>
        <ListRow
          title="My membership"
          detail="Plan, next bill, freeze or cancel"
          icon={IdCardIcon}
          href="/account/membership"
        />
        <ListRow title="Card and balance" icon={CreditCardIcon} href="/account/billing" />
        <ListRow title="Transactions" icon={ReceiptIcon} href="/account/transactions" />
        <ListRow title="Packs and lessons" icon={DumbbellIcon} href="/packs" />
        <ListRow title="Check-in history" icon={HistoryIcon} href="/account/check-ins" />
      </Group>
      <Group>
        <ListRow title="Sign-in and devices" icon={KeyRoundIcon} href="/account/security" />
        <ListRow title="My data and privacy" icon={ShieldIcon} href="/account/data" />
        <ListRow title="Communication preferences" icon={SlidersHorizontalIcon} href="/account/preferences" />
        <ListRow title="Calendar feed" icon={CalendarPlusIcon} href="/account/calendar" />
        <ListRow title="Announcements" icon={MegaphoneIcon} href="/announcements" />
      </Group>
      <MyHousehold />
      <SignOutButton />
    </Screen>
  );
}
