import { emailChange, passwordChange } from '@club/domain/accounts/schemas';
import { formatDay } from '@club/domain/format/time';
import KeyRoundIcon from 'lucide-react-native/icons/key-round';
import MailIcon from 'lucide-react-native/icons/mail';
import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import { type ReactElement, useState } from 'react';
import { api, http } from '@/core/api/client';
import { useToday } from '@/core/clock';
import { useSignedIn } from '@/core/signed-in';
import { withId } from '@/core/url-state';
import { Button } from '@/ui/button';
import { Form } from '@/ui/form/form';
import { CurrentPasswordField, EmailField, PasswordField } from '@/ui/form/text-fields';
import { Group, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { toast } from '@/ui/overlay-store';
import { PagedGroup } from '@/ui/paged-group';
import { onePage } from '@/ui/paged-list';
import { Screen } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { useAction } from '@/ui/use-action';
import { SecondFactorRow } from './second-factor';

function Devices(): ReactElement {
  const today = useToday();
  const query = api.useQuery('get', '/api/me/sessions');
  const signOut = useAction((sessionId: string) => http.DELETE('/api/me/sessions/{id}', withId(sessionId)));
  return (
    <Section title="Signed-in devices">
      <PagedGroup
        query={onePage(query, query.data?.items)}
        empty="None."
        row={({ id, device, current, lastSeenAt }) => (
          <ListRow
            key={id}
            icon={SmartphoneIcon}
            title={device || 'A device'}
            detail={current ? 'This device' : `Last used: ${formatDay(lastSeenAt, today)}`}
            action={
              !current && (
                <Button kind="quiet" label="Sign out" name={`Sign out ${device}`} onPress={() => signOut.run(id)} />
              )
            }
          />
        )}
      />
    </Section>
  );
}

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
        <ListRow icon={KeyRoundIcon} title="Change password" onPress={() => setSheet('password')} />
        <ListRow
          icon={MailIcon}
          title="Change e-mail"
          detail={me.email ?? undefined}
          onPress={() => setSheet('email')}
        />
        <SecondFactorRow />
      </Group>
      <Devices />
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
            <EmailField label="New e-mail" />
            <CurrentPasswordField />
          </Form>
        </Sheet>
      )}
    </Screen>
  );
}
