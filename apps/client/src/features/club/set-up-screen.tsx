import { setUpInput } from '@club/domain/club/schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { z } from 'zod';
import { dataOf, http } from '@/core/api/client';
import { setSession } from '@/core/session';
import { useUrlState } from '@/core/url-state';
import { Pair } from '@/ui/form/field';
import { Form } from '@/ui/form/form';
import { EmailField, PasswordField, TextField } from '@/ui/form/text-fields';
import { Text } from '@/ui/text';
import { WelcomeScreen } from '@/ui/welcome-screen';
import { TimeZoneField } from './time-zone-field';

export function SetUpScreen(): ReactElement {
  const [token = ''] = useUrlState('token');
  const initial = {
    token,
    name: '',
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    firstName: '',
    lastName: '',
    email: '',
    password: '',
  };
  async function setUp(body: z.infer<typeof setUpInput>): Promise<void> {
    await setSession(dataOf(await http.POST('/api/club', { body })).token);
    router.replace('/');
  }
  return (
    <WelcomeScreen title="Set up your club">
      <Form schema={setUpInput} initial={initial} submit="Open the club" onSubmit={setUp}>
        <TextField name="name" label="Club name" />
        <TimeZoneField />
        <Text kind="strong" level={2}>
          You, its first manager
        </Text>
        <Pair>
          <TextField name="firstName" label="First name" autoComplete="given-name" />
          <TextField name="lastName" label="Last name" autoComplete="family-name" />
        </Pair>
        <EmailField />
        <PasswordField isNew />
      </Form>
    </WelcomeScreen>
  );
}
