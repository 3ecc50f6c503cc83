import { formatDate, formatDay } from '@club/domain/format/time';
import MonitorIcon from 'lucide-react-native/icons/monitor';
import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { api, http } from '@/core/api/client';
import { useToday } from '@/core/clock';
import { withId } from '@/core/url-state';
import { Button } from '@/ui/button';
import { Row, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { askFirst, toast } from '@/ui/overlay-store';
import { PagedGroup } from '@/ui/paged-group';
import { onePage } from '@/ui/paged-list';
import { useAction } from '@/ui/use-action';

export function DevicesSection(): ReactElement {
  const today = useToday();
  const query = api.useQuery('get', '/api/me/sessions');
  const signOut = useAction((sessionId: string) =>
    http.DELETE('/api/me/sessions/{id}', withId(sessionId)).then(() => toast('That device is signed out.')),
  );
  const signOutOthers = useAction(async () => {
    const message = 'The membership card on each stops working until you sign in there again.';
    if (await askFirst({ title: 'Sign out all other devices?', message, confirm: 'Sign them out', danger: true }))
      await http.DELETE('/api/me/sessions').then(() => toast('Your other devices are signed out.'));
  });
  return (
    <Section title="Signed-in devices">
      <PagedGroup
        query={onePage(query, query.data?.items)}
        empty="None."
        row={({ id, device, current, createdAt, lastSeenAt }) => (
          <ListRow
            key={id}
            icon={/iPhone|iPad|Android/.test(device) ? SmartphoneIcon : MonitorIcon}
            title={device || 'A device'}
            detail={`${current ? 'This device' : `Last used: ${formatDay(lastSeenAt, today)}`}\nSigned in ${formatDate(createdAt)}`}
            action={
              !current && (
                <Button kind="quiet" label="Sign out" name={`Sign out ${device}`} onPress={() => signOut.run(id)} />
              )
            }
          />
        )}
      />
      {query.data && query.data.items.length > 2 && (
        <Row>
          <Button
            kind="danger"
            label="Sign out all other devices"
            busy={signOutOthers.busy}
            onPress={signOutOthers.run}
          />
        </Row>
      )}
    </Section>
  );
}
