import type { ReactElement } from 'react';
import { http, type Schemas } from '@/core/api/client';
import { withId } from '@/core/url-state';
import { Button } from '@/ui/button';
import { askFirst, toast } from '@/ui/overlay-store';
import { useAction } from '@/ui/use-action';

export function ResetSignInButton({ member }: { member: Schemas['Member'] }): ReactElement {
  const reset = useAction(async () => {
    const message = 'For a lost phone. It also turns off their two-step sign-in, so be sure who is asking.';
    if (
      await askFirst({
        title: `Sign ${member.firstName} out everywhere?`,
        message,
        confirm: 'Sign them out',
        danger: true,
      })
    )
      await http.DELETE('/api/members/{id}/sessions', withId(member.id)).then(() => toast('Signed out everywhere'));
  });
  return <Button label="Sign out everywhere" busy={reset.busy} onPress={reset.run} />;
}
