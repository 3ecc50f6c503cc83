import MailIcon from 'lucide-react-native/icons/mail';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import { type ReactElement, useState } from 'react';
import { dataOf, http, type Schemas } from '@/core/api/client';
import { withId } from '@/core/url-state';
import { Button } from '@/ui/button';
import { Card, Row } from '@/ui/layout';
import { toast } from '@/ui/overlay-store';
import { QrCode } from '@/ui/qr-code';
import { CopyLink } from '@/ui/share-link';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';

export function ActivationSection({ member }: { member: Schemas['Member'] }): ReactElement {
  const [url, setUrl] = useState<string>();
  const issue = useAction(async (send: boolean) => {
    const link = dataOf(await http.POST('/api/members/{id}/activation', { ...withId(member.id), body: { send } }));
    if (send) toast(`Link sent to ${member.email}`);
    else setUrl(link.url);
  });
  return (
    <Card>
      <Text kind="strong" level={2}>
        Not activated yet
      </Text>
      <Text kind="detail" tone="muted">
        {member.firstName} needs a link to choose a password. Each new link ends the one before.
      </Text>
      <Row wrap>
        <Button
          kind="primary"
          label="Show activation QR code"
          icon={QrCodeIcon}
          busy={issue.busy}
          onPress={() => issue.run(false)}
        />
        {member.email && <Button label="E-mail the link" icon={MailIcon} onPress={() => issue.run(true)} />}
      </Row>
      {url && (
        <Sheet title={`Activate ${member.firstName}`} onClose={() => setUrl(undefined)}>
          <Text tone="muted">
            Ask {member.firstName} to point their phone’s camera at this. It works once, for 7 days.
          </Text>
          <QrCode label="Activation QR code" value={url} />
          <CopyLink url={url} />
        </Sheet>
      )}
    </Card>
  );
}
