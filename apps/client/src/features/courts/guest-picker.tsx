import { formatMemberNumber, fullName } from '@club/domain/format/names';
import { toMemberNumber } from '@club/domain/members/member-number';
import XIcon from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { api } from '@/core/api/client';
import { useSignedIn } from '@/core/signed-in';
import { Button, IconButton } from '@/ui/button';
import { Chip } from '@/ui/choices';
import { Input } from '@/ui/input';
import { Column, Group, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { toast } from '@/ui/overlay-store';
import { Text } from '@/ui/text';

interface Props {
  hostId: string;
  guests: Guest[];
  onChange(guests: Guest[]): void;
  /** A number that has been typed but not yet added. It is sent too, so that it is not lost. */
  draft: string;
  onDraft(text: string): void;
}

export interface Guest {
  memberNumber: string;
  name: string;
}

export function guestNumbers(guests: Guest[], draft: string): string[] {
  return [...guests.map(({ memberNumber }) => memberNumber), draft.trim()].filter(Boolean);
}

export function GuestPicker({ hostId, guests, onChange, draft, onDraft }: Props): ReactElement | null {
  const limit = useSignedIn().club.settings.courtGuestLimit;
  const partners = api.useQuery('get', '/api/partners', { params: { query: { memberId: hostId } } }).data?.items ?? [];
  if (limit === 0 && guests.length === 0) return null;
  const chosen = (memberNumber: string): boolean => guests.some((guest) => guest.memberNumber === memberNumber);
  const room = guests.length < limit;
  const recent = partners.filter(({ memberNumber }) => room && !chosen(memberNumber));
  function addTyped(): void {
    const memberNumber = toMemberNumber(draft.trim());
    if (!memberNumber) {
      toast('A member number has up to 8 digits.');
      return;
    }
    if (!chosen(memberNumber)) onChange([...guests, { memberNumber, name: formatMemberNumber(memberNumber) }]);
    onDraft('');
  }
  return (
    <Column gap={8}>
      <Text kind="label">Guests · up to {limit}</Text>
      {guests.length > 0 && (
        <Group>
          {guests.map((guest, index) => (
            <ListRow
              key={guest.memberNumber}
              title={guest.name}
              detail={`Guest ${index + 1}`}
              action={
                <IconButton
                  label={`Remove ${guest.name}`}
                  icon={XIcon}
                  onPress={() => onChange(guests.filter((other) => other !== guest))}
                />
              }
            />
          ))}
        </Group>
      )}
      {room && (
        <Row>
          <Input
            label="Guest’s member number"
            placeholder="Member number"
            inputMode="numeric"
            maxLength={20}
            value={draft}
            onChangeText={onDraft}
            onSubmitEditing={addTyped}
            style={{ flex: 1 }}
          />
          <Button label="Add" name="Add guest" onPress={addTyped} />
        </Row>
      )}
      {recent.length > 0 && (
        <Row wrap role="group" aria-label="Recent partners" style={{ rowGap: 0 }}>
          {recent.map((partner) => (
            <Chip
              key={partner.id}
              label={`+ ${fullName(partner)}`}
              selected={false}
              onPress={() => onChange([...guests, { memberNumber: partner.memberNumber, name: fullName(partner) }])}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}
