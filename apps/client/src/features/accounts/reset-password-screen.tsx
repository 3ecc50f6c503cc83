import { resetInput } from '@club/domain/accounts/schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { z } from 'zod';
import { http } from '@/core/api/client';
import { useUrlState } from '@/core/url-state';
import { Button } from '@/ui/button';
import { Form } from '@/ui/form/form';
import { PasswordField } from '@/ui/form/text-fields';
import { toast } from '@/ui/overlay-store';
import { WelcomeScreen } from '@/ui/welcome-screen';

export function ResetPasswordScreen(): ReactElement {
  const [token = ''] = useUrlState('token');
  async function reset(body: z.infer<typeof resetInput>): Promise<void> {
    await http.PUT('/api/password', { body });
    toast('Password changed. Sign in with the new one.');
    router.replace('/sign-in');
  }
  return (
    <WelcomeScreen title="Choose a new password">
      <Form schema={resetInput} initial={{ token, password: '' }} submit="Change password" onSubmit={reset}>
        <PasswordField isNew />
      </Form>
      <Button kind="quiet" label="Go to sign in" onPress={() => router.replace('/sign-in')} />
    </WelcomeScreen>
  );
}
