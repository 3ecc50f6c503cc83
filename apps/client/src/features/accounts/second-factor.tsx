import { codeInput, passwordProof } from '@club/domain/accounts/schemas';
import { countOf } from '@club/domain/format/names';
import ShieldIcon from 'lucide-react-native/icons/shield';
import { type ReactElement, useState } from 'react';
import { api, dataOf, http } from '@/core/api/client';
import { Button } from '@/ui/button';
import { Form } from '@/ui/form/form';
import { CurrentPasswordField, TextField } from '@/ui/form/text-fields';
import { Input } from '@/ui/input';
import { Card } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { QrCode } from '@/ui/qr-code';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

function SetUpSheet({ onClose }: { onClose(): void }): ReactElement {
  const [setup, setSetup] = useState<{ secret: string; uri: string }>();
  const [codes, setCodes] = useState<string[]>();
  if (codes)
    return (
      <Sheet title="Your recovery codes" onClose={onClose}>
        <Text>Keep these somewhere safe. Each signs you in once without your phone, and they are not shown again.</Text>
        <Card>
          <Text selectable kind="detail" digits>
            {codes.join('\n')}
          </Text>
        </Card>
        <Button kind="primary" label="I have saved them" onPress={onClose} />
      </Sheet>
    );
  return (
    <Sheet title="Two-step sign-in" onClose={onClose}>
      {setup ? (
        <Form
          key="code"
          schema={codeInput}
          initial={{ code: '' }}
          submit="Turn it on"
          onSubmit={async (body) => setCodes(dataOf(await http.PUT('/api/me/second-factor', { body })).codes)}
        >
          <Text>Scan this with an authenticator app, or type the key into it.</Text>
          <QrCode label="Set-up code" value={setup.uri} size={200} />
          <Input label="Key" value={setup.secret} readOnly selectTextOnFocus />
          <TextField name="code" label="The code that it shows" inputMode="numeric" autoComplete="one-time-code" />
        </Form>
      ) : (
        <Form
          key="password"
          schema={passwordProof}
          initial={{ current: '' }}
          submit="Continue"
          onSubmit={async (body) => setSetup(dataOf(await http.POST('/api/me/second-factor', { body })))}
        >
          <CurrentPasswordField />
        </Form>
      )}
    </Sheet>
  );
}

export function SecondFactorRow(): ReactElement {
  const { on, recoveryCodesLeft = 0 } = api.useQuery('get', '/api/me/second-factor').data ?? {};
  const [sheet, setSheet] = useState<'on' | 'off'>();
  const close = (): void => setSheet(undefined);
  return (
    <>
      <ListRow
        icon={ShieldIcon}
        title="Two-step sign-in"
        detail={on ? `On, with ${countOf(recoveryCodesLeft, 'recovery code')} left` : 'Off'}
        onPress={() => setSheet(on ? 'off' : 'on')}
      />
      {sheet === 'on' && <SetUpSheet onClose={close} />}
      {sheet === 'off' && (
        <Sheet title="Two-step sign-in" onClose={close}>
          <Form
            schema={passwordProof}
            initial={{ current: '' }}
            submit="Turn it off"
            onSubmit={(body) => http.POST('/api/me/second-factor/removal', { body }).then(close)}
          >
            <CurrentPasswordField />
          </Form>
        </Sheet>
      )}
    </>
  );
}
