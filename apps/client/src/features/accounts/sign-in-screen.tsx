import { codeInput, resetRequest, signInInput } from '@club/domain/accounts/schemas';
import { Redirect, router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import type { z } from 'zod';
import { codeOf } from '@/core/api/api-error';
import { api, dataOf, http } from '@/core/api/client';
import { setSession, useSession } from '@/core/session';
import { useUrlState } from '@/core/url-state';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Form } from '@/ui/form/form';
import { EmailField, PasswordField, TextField } from '@/ui/form/text-fields';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { WelcomeScreen } from '@/ui/welcome-screen';

type Credentials = z.infer<typeof signInInput>;

async function signIn(body: Credentials): Promise<void> {
  await setSession(dataOf(await http.POST('/api/sessions', { body })).token);
}

function CodeStep({ credentials, onBack }: { credentials: Credentials; onBack(): void }): ReactElement {
  const [recovering, setRecovering] = useState(false);
  return (
    <WelcomeScreen title="One more step">
      <Text tone="muted">
        {recovering
          ? 'Enter one of the codes that you saved. If you have none, a manager can turn two-step sign-in off for you.'
          : 'Enter the 6-digit code from your authenticator app.'}
      </Text>
      <Form
        key={String(recovering)}
        schema={codeInput}
        initial={{ code: '' }}
        submit="Sign in"
        onSubmit={({ code }) => signIn({ ...credentials, code })}
      >
        <TextField
          name="code"
          label={recovering ? 'Recovery code' : 'Code'}
          inputMode={recovering ? 'text' : 'numeric'}
          autoComplete="one-time-code"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
        />
      </Form>
      <Row wrap style={{ justifyContent: 'center' }}>
        <Button
          kind="quiet"
          label={recovering ? 'Use the authenticator app' : 'Use a recovery code'}
          onPress={() => setRecovering(!recovering)}
        />
        <Button kind="quiet" label="Back" onPress={onBack} />
      </Row>
    </WelcomeScreen>
  );
}

function ResetRequest({ onBack }: { onBack(): void }): ReactElement {
  const [sentTo, setSentTo] = useState<string>();
  return (
    <WelcomeScreen title="Reset your password">
      {sentTo ? (
        <Banner tone="brand" text={`If ${sentTo} has an account, a link is on its way. It works for 30 minutes.`} />
      ) : (
        <Form
          schema={resetRequest}
          initial={{ email: '' }}
          submit="Send the link"
          onSubmit={(body) => http.POST('/api/password-resets', { body }).then(() => setSentTo(body.email))}
        >
          <EmailField />
        </Form>
      )}
      <Button kind="quiet" label="Back to sign in" onPress={onBack} />
    </WelcomeScreen>
  );
}

export function SignInScreen(): ReactElement {
  const signedIn = useSession((state) => state.session !== null);
  const [next] = useUrlState('next');
  const [forgot, setForgot] = useState(false);
  const [proven, setProven] = useState<Credentials>();
  const club = api.useQuery('get', '/api/club').data;
  if (signedIn) return <Redirect href={next && /^\/\w/.test(next) ? next : '/start'} />;
  if (proven) return <CodeStep credentials={proven} onBack={() => setProven(undefined)} />;
  if (forgot) return <ResetRequest onBack={() => setForgot(false)} />;
  return (
    <WelcomeScreen title="Sign in">
      {club?.setUp === false && (
        <Banner text="This club is not set up yet. Open the link that the server printed when it started." />
      )}
      {club?.demo && (
        <Banner text="This is a demo, and everyone in it is invented. The logins were printed when it started." />
      )}
      <Form
        schema={signInInput}
        initial={{ email: '', password: '' }}
        submit="Sign in"
        onSubmit={(body) =>
          signIn(body).catch((error) => (codeOf(error) === 'code_required' ? setProven(body) : Promise.reject(error)))
        }
      >
        <EmailField autoComplete="username" />
        <PasswordField />
      </Form>
      <Button kind="quiet" label="Forgot your password?" onPress={() => setForgot(true)} />
      <Row wrap style={{ justifyContent: 'center' }}>
        <Button kind="quiet" label="Privacy policy" onPress={() => router.push('/legal/privacy')} />
        <Button kind="quiet" label="Terms of use" onPress={() => router.push('/legal/terms')} />
      </Row>
    </WelcomeScreen>
  );
}
