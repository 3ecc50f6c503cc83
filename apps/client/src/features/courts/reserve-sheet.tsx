import { countOf, fullName, type Named } from '@club/domain/format/names';
import { formatTime, formatWhen } from '@club/domain/format/time';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import ClockIcon from 'lucide-react-native/icons/clock';
import { type ReactElement, useRef, useState } from 'react';
import { codeOf } from '@/core/api/api-error';
import { http } from '@/core/api/client';
import { useToday } from '@/core/clock';
import { newId } from '@/core/new-id';
import { useSignedIn } from '@/core/signed-in';
import { useSubject } from '@/core/subject';
import { withOverride } from '@/features/bookings/public';
import { MemberPicker } from '@/features/members/public';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Chips } from '@/ui/choices';
import { Group } from '@/ui/layout';
import { Fact, ListRow } from '@/ui/list-row';
import { toast } from '@/ui/overlay-store';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { lengthChoices } from './choices';
import type { Slot } from './court-column';
import type { Grid } from './court-grid';
import { type Guest, GuestPicker, guestNumbers } from './guest-picker';

const SUGGESTIONS = 4;

function nearbySlots(grid: Grid, taken: Slot): (Slot & { label: string })[] {
  const distance = ({ startsAt }: Slot): number => Math.abs(Date.parse(startsAt) - Date.parse(taken.startsAt));
  return grid.courts
    .flatMap(({ id, name, free }) =>
      free.map(({ startsAt }) => ({ courtId: id, startsAt, label: `${name} · ${formatTime(startsAt)}` })),
    )
    .sort((a, b) => distance(a) - distance(b))
    .slice(0, SUGGESTIONS);
}

/** With `onBehalf`, staff choose the host and can override a limit. */
export function ReserveSheet({
  grid,
  picked,
  onBehalf,
  onClose,
}: {
  grid: Grid;
  picked: Slot;
  onBehalf?: boolean;
  onClose(): void;
}): ReactElement {
  const { club } = useSignedIn();
  const { subject } = useSubject();
  const today = useToday();
  const [slot, setSlot] = useState(picked);
  const [host, setHost] = useState<(Named & { id: string }) | undefined>(onBehalf ? undefined : subject);
  const [guests, setGuests] = useState<Guest[]>([]);
  const [draft, setDraft] = useState('');
  const [wanted, setWanted] = useState(60);
  const court = grid.courts.find(({ id }) => id === slot.courtId);
  const free = court?.free.find(({ startsAt }) => startsAt === slot.startsAt)?.lengths;
  // When the slot goes, the choice stays on screen: Confirm then learns whether it went to this very request.
  const [lastFree, setLastFree] = useState(free ?? []);
  if (free && free !== lastFree) setLastFree(free);
  const durationMin = lastFree.includes(wanted) ? wanted : (lastFree[0] ?? wanted);
  // One id for each distinct request, so that a retry after a lost reply finds its own booking.
  const ids = useRef<Record<string, string>>({});

  const reserve = useMutation({
    async mutationFn() {
      const request = { ...slot, durationMin, sport: grid.sport ?? undefined, memberId: host?.id };
      ids.current[JSON.stringify(request)] ??= newId();
      const body = {
        ...request,
        id: ids.current[JSON.stringify(request)] as string,
        guestMemberNumbers: guestNumbers(guests, draft),
      };
      const send = (overrideReason?: string) =>
        http.POST('/api/court-reservations', { body: { ...body, overrideReason } });
      if (!(await (onBehalf ? withOverride(send) : send()))) return;
      onClose();
      if (onBehalf) toast('Court booked');
      else router.push(`/reservations/${body.id}`);
    },
  });
  function tryInstead({ courtId, startsAt }: Slot): void {
    reserve.reset();
    setSlot({ courtId, startsAt });
  }

  return (
    <Sheet title={court?.name ?? 'Court'} onClose={onClose}>
      <Fact icon={ClockIcon} text={formatWhen(slot.startsAt, today)} />
      {onBehalf &&
        (host ? (
          <Group>
            <ListRow
              title={fullName(host)}
              detail="Host"
              action={<Button kind="quiet" label="Change" onPress={() => setHost(undefined)} />}
            />
          </Group>
        ) : (
          <MemberPicker label="Host’s name or number" onPick={setHost} />
        ))}
      <Chips label="Length" choices={lengthChoices(lastFree)} value={durationMin} onChange={setWanted} />
      {host && <GuestPicker hostId={host.id} guests={guests} onChange={setGuests} draft={draft} onDraft={setDraft} />}
      {reserve.error && (
        <Banner tone="danger" text={reserve.error.message}>
          {codeOf(reserve.error) === 'slot_taken' &&
            !free &&
            nearbySlots(grid, slot).map((nearby) => (
              <Button key={nearby.label} label={nearby.label} onPress={() => tryInstead(nearby)} />
            ))}
        </Banner>
      )}
      <Text kind="detail" tone="muted">
        Cancelling is free until {countOf(club.settings.courtLateCancelHours, 'hour')} before the start.
      </Text>
      <Button
        kind="primary"
        label={host ? 'Confirm' : 'Choose the host first'}
        disabled={!host}
        busy={reserve.isPending}
        onPress={reserve.mutate}
      />
    </Sheet>
  );
}
