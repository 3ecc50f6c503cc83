import { codeInput, passwordProof } from '@club/domain/accounts/schemas';
import { countOf } from '@club/domain/format/names';
import LifeBuoyIcon from 'lucide-react-native/icons/life-buoy';
import ShieldIcon from 'lucide-react-native/icons/shield';
import { type ReactElement, useState } from 'react';
import { Linking } from 'react-native';
import { api, dataOf, http } from '@/core/api/client';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Form } from '@/ui/form/form';
import { CurrentPasswordField, TextField } from '@/ui/form/text-fields';
import { Card, Column, Group, Row, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { toast } from '@/ui/overlay-store';
import { QrCode } from '@/ui/qr-code';
import { CopyButton } from '@/ui/share-link';
import { Sheet } from '@/ui/sheet';
import { QueryView } from '@/ui/states';
import { Text } from '@/ui/text';
import { useIsDesktop } from '@/ui/theme';

interface Setup {
  secret: string;
  uri: string;
}

type Step = { at: 'turn-on' | 'renew' | 'turn-off' } | ({ at: 'scan' } & Setup) | { at: 'save'; codes: string[] };

const TITLES: Record<Step['at'], string> = {
  'turn-on': 'Turn on two-step sign-in',
  scan: 'Turn on two-step sign-in',
  save: 'Your recovery codes',
  renew: 'New recovery codes',
  'turn-off': 'Turn off two-step sign-in',
};

function PasswordStep({
  text,
  ...form
}: {
  text: string;
  submit: string;
  onSubmit(body: { current: string }): Promise<unknown>;
}): ReactElement {
  return (
    <Form schema={passwordProof} initial={{ current: '' }} {...form}>
      <Text>{text}</Text>
      <CurrentPasswordField />
    </Form>
  );
}

function ScanStep({ secret, uri, onDone }: Setup & { onDone(codes: string[]): void }): ReactElement {
  const desktop = useIsDesktop();
  const openApp = (): Promise<void> =>
    Linking.openURL(uri).catch(() => toast('No authenticator app was found. Install one first.'));
  return (
    <Form
      schema={codeInput}
      initial={{ code: '' }}
      submit="Turn it on"
      onSubmit={async (body) => onDone(dataOf(await http.PUT('/api/me/second-factor', { body })).codes)}
    >
      <Text>Scan this with your authenticator app, or give it the key below.</Text>
      <Card>
        <QrCode label="Set-up code" value={uri} size={160} />
        <Text selectable center digits kind="label">
          {secret.replace(/(.{16})\B/, '$1\n').replace(/(.{4})\B/g, '$1 ')}
        </Text>
        <Row wrap style={{ justifyContent: 'center' }}>
          <CopyButton what="key" text={secret} />
          {!desktop && <Button label="Open the app" onPress={openApp} />}
        </Row>
      </Card>
      <TextField name="code" label="The 6-digit code that it shows" inputMode="numeric" autoComplete="one-time-code" />
    </Form>
  );
}

function SaveStep({ codes, onDone }: { codes: string[]; onDone(): void }): ReactElement {
  return (
    <>
      <Text>Keep these somewhere safe. Each signs you in once without your phone, and they are not shown again.</Text>
      <Card>
        <Text selectable digits style={{ alignSelf: 'center' }}>
          {codes.join('\n')}
        </Text>
      </Card>
      <Column gap={8}>
        <CopyButton what="codes" text={codes.join('\n')} />
        <Button kind="primary" label="I have saved them" onPress={onDone} />
      </Column>
    </>
  );
}

function StepView({ step, go }: { step: Step; go(next?: Step): void }): ReactElement {
  switch (step.at) {
    case 'turn-on':
      return (
        <PasswordStep
          text="You need an authenticator app, or a password manager that makes codes. Your other devices will be signed out."
          submit="Continue"
          onSubmit={async (body) => go({ at: 'scan', ...dataOf(await http.POST('/api/me/second-factor', { body })) })}
        />
      );
    case 'scan':
      return <ScanStep {...step} onDone={(codes) => go({ at: 'save', codes })} />;
    case 'save':
      return <SaveStep codes={step.codes} onDone={() => go()} />;
    case 'renew':
      return (
        <PasswordStep
          text="The codes that you have now will stop working."
          submit="Make new codes"
          onSubmit={async (body) =>
            go({ at: 'save', ...dataOf(await http.POST('/api/me/second-factor/recovery-codes', { body })) })
          }
        />
      );
    case 'turn-off':
      return (
        <PasswordStep
          text="Your password alone will sign you in."
          submit="Turn it off"
          onSubmit={(body) => http.POST('/api/me/second-factor/removal', { body }).then(() => go())}
        />
      );
  }
}

export function SecondFactorSection(): ReactElement {
  const query = api.useQuery('get', '/api/me/second-factor');
  const [step, go] = useState<Step>();
  return (
    <Section title="Two-step sign-in">
      <QueryView query={query}>
        {({ on, required, recoveryCodesLeft }) => (
          <Group>
            <ListRow
              icon={ShieldIcon}
              title={on ? 'On' : required ? 'Off, and required for staff' : 'Off'}
              detail={
                on
                  ? 'Signing in needs a code from your authenticator app.'
                  : 'Ask for a code from your phone as well as your password.'
              }
              action={
                <Button
                  kind="quiet"
                  label={on ? 'Turn off' : 'Turn on'}
                  onPress={() => go({ at: on ? 'turn-off' : 'turn-on' })}
                />
              }
            />
            {on && (
              <ListRow
                icon={LifeBuoyIcon}
                title="Recovery codes"
                detail={`${countOf(recoveryCodesLeft, 'code')} left`}
                action={<Button kind="quiet" label="Replace" onPress={() => go({ at: 'renew' })} />}
              />
            )}
          </Group>
        )}
      </QueryView>
      {step && (
        <Sheet title={TITLES[step.at]} onClose={() => go(undefined)}>
          {step.at === 'turn-off' && query.data?.required && (
            <Banner
              tone="warning"
              text="This club requires it. Staff screens will be closed to you until it is on again."
            />
          )}
          <StepView step={step} go={go} />
        </Sheet>
      )}
    </Section>
  );
}
