import { passwordProof } from '@club/domain/accounts/schemas';
import { fullName } from '@club/domain/format/names';
import DownloadIcon from 'lucide-react-native/icons/download';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import ShieldIcon from 'lucide-react-native/icons/shield';
import { type ReactElement, useState } from 'react';
import { forgetAccount } from '@/core/account-storage';
import { dataOf, http, type Schemas } from '@/core/api/client';
import { setSession } from '@/core/session';
import { useSignedIn } from '@/core/signed-in';
import { withId } from '@/core/url-state';
import { clubUrl } from '@/platform/host';
import { openPage } from '@/platform/outside-page';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Form } from '@/ui/form/form';
import { CurrentPasswordField } from '@/ui/form/text-fields';
import { Group, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { askFirst, toast } from '@/ui/overlay-store';
import { goBack, Screen } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';

const WHAT_GOES =
  'Deleting ends the membership, cancels its bookings, and removes its personal details, health data and chats at once. Payments and past visits stay in the club’s books, without a name. It cannot be undone.';

export function DataScreen(): ReactElement {
  const { me } = useSignedIn();
  const [deleting, setDeleting] = useState(false);
  const download = useAction(async () => openPage(clubUrl + dataOf(await http.GET('/api/me/data')).url));
  async function erase(body: { current: string }): Promise<void> {
    await http.POST('/api/me/deletion', { body });
    await forgetAccount(me.id);
    await setSession(null);
    toast('Your account is deleted.');
  }
  return (
    <Screen title="My data" back="/account">
      <Group>
        <ListRow
          icon={DownloadIcon}
          title="Download everything"
          detail="All that the club holds about you, in one JSON file."
          onPress={download.run}
        />
        <ListRow icon={ShieldIcon} title="Privacy policy" href="/legal/privacy" />
        <ListRow icon={FileTextIcon} title="Terms of use" href="/legal/terms" />
      </Group>
      <Section title="Delete my account">
        <Text tone="muted">{WHAT_GOES}</Text>
        <Button kind="danger" label="Delete my account" onPress={() => setDeleting(true)} />
      </Section>
      {deleting && (
        <Sheet title="Delete my account" onClose={() => setDeleting(false)}>
          <Banner tone="warning" text="This also ends your membership, today. It cannot be undone." />
          <Form schema={passwordProof} initial={{ current: '' }} submit="Delete it for good" onSubmit={erase}>
            <CurrentPasswordField />
          </Form>
        </Sheet>
      )}
    </Screen>
  );
}

/** For a manager, when someone who cannot sign in asks to be forgotten. */
export function EraseMemberButton({ member }: { member: Schemas['Member'] }): ReactElement {
  const erase = useAction(async () => {
    if (
      !(await askFirst({
        title: `Delete ${fullName(member)}’s account?`,
        message: WHAT_GOES,
        confirm: 'Delete it for good',
        danger: true,
      }))
    )
      return;
    await http.DELETE('/api/members/{id}', withId(member.id));
    goBack('/manage/members');
  });
  return <Button kind="danger" label="Delete account" busy={erase.busy} onPress={erase.run} />;
}
