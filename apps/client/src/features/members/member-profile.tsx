import { formatMemberNumber, fullName } from '@club/domain/format/names';
import { formatDate } from '@club/domain/format/time';
import { formatPhone } from '@club/domain/members/format-phone';
import CameraIcon from 'lucide-react-native/icons/camera';
import PencilIcon from 'lucide-react-native/icons/pencil';
import UploadIcon from 'lucide-react-native/icons/upload';
import { type ReactElement, type ReactNode, useState } from 'react';
import { api, http, type Schemas, upload } from '@/core/api/client';
import { useMay } from '@/core/signed-in';
import { withId } from '@/core/url-state';
import { pickPhoto } from '@/platform/pick-photo';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { Card, Column, Row } from '@/ui/layout';
import { toast } from '@/ui/overlay-store';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useIsCramped } from '@/ui/text-size';
import { useAction } from '@/ui/use-action';
import { MemberSheet } from './member-sheet';
import { OwnDetailsSheet } from './own-details-sheet';
import { describeStanding, StatusBadge } from './status-badge';

function PhotoSheet({ member, onClose }: { member: Schemas['Member']; onClose(): void }): ReactElement {
  const change = useAction(async (from: 'camera' | 'library' | 'none') => {
    const photo = from === 'none' ? null : await pickPhoto(from);
    if (photo === undefined) return;
    if (photo === 'denied') return toast('The camera is turned off for this app. Choose a photo instead.');
    await (photo
      ? upload('PUT', `/api/members/${member.id}/photo`, photo)
      : http.DELETE('/api/members/{id}/photo', withId(member.id)));
    onClose();
  });
  return (
    <Sheet title="Photo" onClose={onClose}>
      <Text tone="muted">The desk sees this at every check-in.</Text>
      <Button kind="primary" label="Take a photo" icon={CameraIcon} onPress={() => change.run('camera')} />
      <Button label="Choose a photo" icon={UploadIcon} onPress={() => change.run('library')} />
      {member.photoUrl && <Button kind="danger" label="Remove the photo" onPress={() => change.run('none')} />}
    </Sheet>
  );
}

/** A member's details, which they can edit if these are their `own`, and staff can if there are `actions`. */
export function MemberProfile({
  member,
  own,
  actions,
}: {
  member: Schemas['Member'];
  own?: boolean;
  actions?: ReactNode;
}): ReactElement {
  const [editing, setEditing] = useState<'details' | 'photo'>();
  const trainer = api
    .useQuery('get', '/api/team', {}, { enabled: useMay('staff') })
    .data?.items.find(({ id }) => id === member.trainerId);
  const cramped = useIsCramped();
  const DetailsSheet = own ? OwnDetailsSheet : MemberSheet;
  const facts = Object.entries({
    'E-mail': member.email,
    Phone: member.phone && formatPhone(member.phone),
    Emergency: member.emergencyContact,
    'Member since': member.joinedOn && formatDate(member.joinedOn),
    Born: member.birthDate && formatDate(member.birthDate),
    'Key tag': member.keyTag,
    Trainer: trainer && fullName(trainer),
  }).filter(([, value]) => value);
  return (
    <Card gap={16}>
      <Row gap={16}>
        <Avatar person={member} size={72} />
        <Column grow gap={4}>
          <Text kind="heading">{fullName(member)}</Text>
          <Row wrap>
            <StatusBadge status={member.status} />
            <Text kind="detail" tone="muted" digits>
              {formatMemberNumber(member.memberNumber)} · {describeStanding(member)}
            </Text>
          </Row>
        </Column>
      </Row>
      <Column gap={8}>
        {facts.map(([label, value]) => (
          <Row key={label} top wrap={cramped} style={{ rowGap: 0 }}>
            <Text kind="detail" tone="muted" style={{ width: cramped ? '100%' : 112, flexShrink: 0 }}>
              {label}
            </Text>
            <Text kind="detail" selectable style={{ flex: 1 }}>
              {value}
            </Text>
          </Row>
        ))}
      </Column>
      {(own || actions) && (
        <Row wrap>
          <Button label="Edit" icon={PencilIcon} onPress={() => setEditing('details')} />
          <Button label="Photo" icon={CameraIcon} onPress={() => setEditing('photo')} />
          {actions}
        </Row>
      )}
      {editing === 'details' && <DetailsSheet member={member} onClose={() => setEditing(undefined)} />}
      {editing === 'photo' && <PhotoSheet member={member} onClose={() => setEditing(undefined)} />}
    </Card>
  );
}
