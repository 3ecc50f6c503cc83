import { activationInput } from '@club/domain/accounts/schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { z } from 'zod';
import { api, dataOf, http } from '@/core/api/client';
import { setSession } from '@/core/session';
import { useUrlState } from '@/core/url-state';
import { Button } from '@/ui/button';
import { Form } from '@/ui/form/form';
import { EmailField, PasswordField } from '@/ui/form/text-fields';
import { QueryView } from '@/ui/states';
import { WelcomeScreen } from '@/ui/welcome-screen';

export function ActivateScreen(): ReactElement {
  const [token = ''] = useUrlState('token');
  const link = api.useQuery('get', '/api/activations', { params: { query: { token } } });
  async function activate(body: z.infer<typeof activationInput>): Promise<void> {
    await setSession(dataOf(await http.POST('/api/activations', { body })).token);
    router.replace('/');
  }
  return (
    <WelcomeScreen title={link.data ? `Welcome, ${link.data.firstName}` : 'Activate your account'}>
      <QueryView query={link}>
        {({ email }) => (
          <Form
            schema={activationInput}
            initial={{ token, email: email ?? '', password: '' }}
            submit="Activate my account"
            onSubmit={activate}
          >
            <EmailField
              hint={email ? 'You will sign in with this.' : 'You need an address of your own to sign in with.'}
            />
            <PasswordField isNew />
          </Form>
        )}
      </QueryView>
      {link.isError && <Button kind="quiet" label="Go to sign in" onPress={() => router.replace('/sign-in')} />}
    </WelcomeScreen>
  );
}
