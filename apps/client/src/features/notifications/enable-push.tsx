import BellIcon from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { usePushPermission } from './use-push';

/** Offered where a push would help, and only while the device has not been asked. */
export function EnablePush({ explainDenied }: { explainDenied?: boolean }): ReactElement | null {
  const { outcome, ask } = usePushPermission();
  if (outcome === 'denied' && explainDenied)
    return <Banner text="Notifications are turned off for this app in your device’s settings." />;
  return outcome === 'unasked' ? (
    <Button label="Turn on notifications on this device" icon={BellIcon} onPress={ask} />
  ) : null;
}
