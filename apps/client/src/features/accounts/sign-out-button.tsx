import { countOf } from '@club/domain/format/names';
import LogOutIcon from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { forgetAccount } from '@/core/account-storage';
import { http } from '@/core/api/client';
import { setSession } from '@/core/session';
import { useSignedIn } from '@/core/signed-in';
import { useQueuedLogs } from '@/core/use-log-queue';
import { Button } from '@/ui/button';
import { askFirst } from '@/ui/overlay-store';
import { useAction } from '@/ui/use-action';

export function SignOutButton(): ReactElement {
  const { me } = useSignedIn();
  const unsent = useQueuedLogs().length;
  const signOut = useAction(async () => {
    const message = `${countOf(unsent, 'log entry', 'log entries')} on this device did not reach the club yet, and will be lost.`;
    if (
      unsent > 0 &&
      !(await askFirst({ title: 'Sign out and discard?', message, confirm: 'Discard and sign out', danger: true }))
    )
      return;
    await http.DELETE('/api/sessions/current');
    await forgetAccount(me.id);
    await setSession(null);
  });
  return <Button label="Sign out" icon={LogOutIcon} busy={signOut.busy} onPress={signOut.run} />;
}
