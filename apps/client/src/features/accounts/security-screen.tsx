import { emailChange, passwordChange } from '@club/domain/accounts/schemas';
import KeyRoundIcon from 'lucide-react-native/icons/key-round';
import MailIcon from 'lucide-react-native/icons/mail';
import { type ReactElement, useState } from 'react';
import { http } from '@/core/api/client';
import { useSignedIn } from '@/core/signed-in';
import { Button } from '@/ui/button';
import { Form } from '@/ui/form/form';
import { CurrentPasswordField, EmailField, PasswordField } from '@/ui/form/text-fields';
import { Group } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { toast } from '@/ui/overlay-store';
import { Screen } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { DevicesSection } from './devices-section';
import { SecondFactorSection } from './second-factor';

export function SecurityScreen(): ReactElement {
  const { me } = useSignedIn();
  const [sheet, setSheet] = useState<'password' | 'email'>();
  const close = (): void => setSheet(undefined);
  const saved = (text: string) => (): void => {
    close();
    toast(text);
  };
  return (
    <Screen title="Sign-in and devices" back="/account">
      <Group>
        <ListRow
          icon={MailIcon}
          title="E-mail"
          detail={me.email ?? undefined}
          action={<Button kind="quiet" label="Change" name="Change e-mail" onPress={() => setSheet('email')} />}
        />
        <ListRow
          icon={KeyRoundIcon}
          title="Password"
          detail="A new one signs out your other devices."
          action={<Button kind="quiet" label="Change" name="Change password" onPress={() => setSheet('password')} />}
        />
      </Group>
      <SecondFactorSection />
      <DevicesSection />
      {sheet === 'password' && (
        <Sheet title="Change password" onClose={close}>
          <Form
            schema={passwordChange}
            initial={{ current: '', password: '' }}
            submit="Save password"
            onSubmit={(body) =>
              http.PUT('/api/me/password', { body }).then(saved('Saved. Your other devices are signed out.'))
            }
          >
            <CurrentPasswordField />
            <PasswordField isNew />
          </Form>
        </Sheet>
      )}
      {sheet === 'email' && (
        <Sheet title="Change e-mail" onClose={close}>
          <Form
            schema={emailChange}
            initial={{ current: '', email: '' }}
            submit="Save e-mail"
            onSubmit={(body) => http.PUT('/api/me/email', { body }).then(saved(`You now sign in with ${body.email}.`))}
          >
            <EmailField label="New e-mail" hint="You will sign in with it, and the club’s mail will go there." />
            <CurrentPasswordField />
          </Form>
        </Sheet>
      )}
    </Screen>
  );
}
