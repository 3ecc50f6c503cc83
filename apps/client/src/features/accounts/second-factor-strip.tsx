import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { api } from '@/core/api/client';
import { useSignedIn } from '@/core/signed-in';
import { Button } from '@/ui/button';
import { NoticeStrip } from '@/ui/notice-strip';

export function SecondFactorStrip(): ReactElement | null {
  const { me, club } = useSignedIn();
  const required = me.role === 'staff' && club.settings.staffSecondFactor;
  const factor = api.useQuery('get', '/api/me/second-factor', {}, { enabled: required }).data;
  if (!required || !factor || factor.on) return null;
  return (
    <NoticeStrip
      tone="warning"
      text="Staff need two-step sign-in at this club."
      action={<Button kind="quiet" label="Set it up" onPress={() => router.push('/account/security')} />}
    />
  );
}
