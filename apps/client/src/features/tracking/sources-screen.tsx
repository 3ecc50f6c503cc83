import { formatWhen } from '@club/domain/format/time';
import { SYNC_DAYS } from '@club/domain/tracking/kinds';
import type { Unit } from '@club/domain/tracking/units';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import DownloadIcon from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { http, type Schemas } from '@/core/api/client';
import { useToday } from '@/core/clock';
import { useSignedIn } from '@/core/signed-in';
import { healthStore } from '@/platform/health';
import { clubUrl } from '@/platform/host';
import { openPage } from '@/platform/outside-page';
import { Badge, type BadgeProps } from '@/ui/badge';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Segmented } from '@/ui/choices';
import { Card, Row, Section } from '@/ui/layout';
import { toast } from '@/ui/overlay-store';
import { Screen } from '@/ui/screen';
import { QueryView } from '@/ui/states';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';
import { HistoryImport } from './history-import';
import { useProfile } from './queries';
import { isLinkedHere, linkHealth, syncHealth, unlinkHealth } from './sync-health';

const EVERY_SOURCE = 'Apple Watch, Garmin, Fitbit, Strava, Oura, WHOOP and Samsung Health';

const LINKS: Record<Schemas['TrackingProfile']['link'], BadgeProps> = {
  not_linked: { label: 'Not linked' },
  no_data: { label: 'Linked, no data found', tone: 'warning' },
  linked: { label: 'Linked', tone: 'brand' },
};

function HealthLink({ profile: { link, lastSyncAt } }: { profile: Schemas['TrackingProfile'] }): ReactElement {
  const [{ me }, today] = [useSignedIn(), useToday()];
  const here =
    useQuery({ queryKey: ['health-link', me.id], queryFn: () => isLinkedHere(me.id) }).data && link !== 'not_linked';
  const connect = useAction(async () => {
    const outcome = await linkHealth(me.id);
    if (outcome !== 'ok')
      toast(
        outcome === 'denied'
          ? 'Permission was not given, so nothing is linked.'
          : `Install or update ${healthStore?.name} first.`,
      );
  });
  const sync = useAction(() => syncHealth(me.id));
  const disconnect = useAction(() => unlinkHealth(me.id));
  return (
    <Card>
      <Row wrap style={{ justifyContent: 'space-between' }}>
        <Text kind="strong">{healthStore?.name ?? 'Apple Health and Health Connect'}</Text>
        <Badge {...LINKS[link]} />
      </Row>
      <Text kind="detail">
        This brings in workouts from {healthStore?.sources ?? EVERY_SOURCE}. Turn sharing on in their own app first.
      </Text>
      <Text kind="detail" tone="muted">
        The last {SYNC_DAYS} days are read whenever you open the app. Steps are read only while you have a steps goal or
        challenge. This app is not a medical device.
      </Text>
      {lastSyncAt && <Text kind="detail">Last sync: {formatWhen(lastSyncAt, today)}</Text>}
      {link === 'no_data' && (
        <Banner text="If you expected workouts, check that this app is allowed to read them in your phone’s health settings." />
      )}
      {!healthStore ? (
        <Banner text="Available in the phone app" />
      ) : here ? (
        <Button label="Sync now" busy={sync.busy} onPress={sync.run} />
      ) : (
        <Button kind="primary" label="Connect" busy={connect.busy} onPress={connect.run} />
      )}
      {link !== 'not_linked' && (
        <Button kind="danger" label="Disconnect" busy={disconnect.busy} onPress={disconnect.run} />
      )}
      <Button kind="quiet" label="Privacy policy" onPress={() => router.push('/legal/privacy')} />
    </Card>
  );
}

export function SourcesScreen(): ReactElement {
  const setUnit = useAction((unit: Unit) => http.PATCH('/api/me/progress/profile', { body: { unit } }));
  return (
    <Screen title="Linked sources" back="/progress">
      <QueryView query={useProfile()}>
        {(profile) => (
          <>
            <HealthLink profile={profile} />
            <Section title="Units">
              <Segmented<Unit>
                label="Unit"
                choices={[
                  { value: 'lb', label: 'Pounds, miles' },
                  { value: 'kg', label: 'Kilograms, km' },
                ]}
                value={profile.unit}
                onChange={setUnit.run}
              />
            </Section>
            <Section title="Your history">
              <Button
                label="Export all logs as CSV"
                icon={DownloadIcon}
                onPress={() => openPage(clubUrl + profile.exportUrl)}
              />
              <HistoryImport hasImports={profile.hasImports} />
            </Section>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
