import { resetRequest, signInInput } from '@club/domain/accounts/schemas';
import { Redirect, router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { codeOf } from '@/core/api/api-error';
import { api, dataOf, http } from '@/core/api/client';
import { setSession, useSession } from '@/core/session';
import { useUrlState } from '@/core/url-state';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Form } from '@/ui/form/form';
import { EmailField, PasswordField, TextField } from '@/ui/form/text-fields';
import { Row } from '@/ui/layout';
import { WelcomeScreen } from '@/ui/welcome-screen';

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
  const [needsCode, setNeedsCode] = useState(false);
  const club = api.useQuery('get', '/api/club').data;
  if (signedIn) return <Redirect href={next && /^\/\w/.test(next) ? next : '/start'} />;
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
          http
            .POST('/api/sessions', { body })
            .then(dataOf)
            .then(
              ({ token }) => setSession(token),
              (error) => (codeOf(error) === 'code_required' && !needsCode ? setNeedsCode(true) : Promise.reject(error)),
            )
        }
      >
        <EmailField autoComplete="username" />
        <PasswordField />
        {needsCode && (
          <TextField
            name="code"
            label="Code"
            hint="From your authenticator app, or a recovery code."
            autoComplete="one-time-code"
            autoCapitalize="none"
            autoFocus
          />
        )}
      </Form>
      <Button kind="quiet" label="Forgot your password?" onPress={() => setForgot(true)} />
      <Row wrap style={{ justifyContent: 'center' }}>
        <Button kind="quiet" label="Privacy policy" onPress={() => router.push('/legal/privacy')} />
        <Button kind="quiet" label="Terms of use" onPress={() => router.push('/legal/terms')} />
      </Row>
    </WelcomeScreen>
  );
}
