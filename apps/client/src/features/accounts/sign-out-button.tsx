import LogOutIcon from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { http } from '@/core/api/client';
import { setSession } from '@/core/session';
import { Button } from '@/ui/button';
import { useAction } from '@/ui/use-action';

export function SignOutButton(): ReactElement {
  const signOut = useAction(async () => {
    await http.DELETE('/api/sessions/current');
    await setSession(null);
  });
  return <Button label="Sign out" icon={LogOutIcon} busy={signOut.busy} onPress={signOut.run} />;
}
