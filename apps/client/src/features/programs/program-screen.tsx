import type { PaymentInput } from '@club/domain/billing/schemas';
import { formatMoney } from '@club/domain/format/money';
import { capitalise } from '@club/domain/format/names';
import { formatWhen } from '@club/domain/format/time';
import ClockIcon from 'lucide-react-native/icons/clock';
import InfoIcon from 'lucide-react-native/icons/info';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import UserRoundIcon from 'lucide-react-native/icons/user-round';
import UsersIcon from 'lucide-react-native/icons/users';
import { type ReactElement, type ReactNode, useState } from 'react';
import { api, dataOf, http, type Schemas } from '@/core/api/client';
import { useNow, useToday } from '@/core/clock';
import { newId } from '@/core/new-id';
import { useSignedIn } from '@/core/signed-in';
import { useSubject, withIdFor } from '@/core/subject';
import { useRouteId, withId } from '@/core/url-state';
import { PaySheet } from '@/features/billing/public';
import { describeBlock, useCourtChoices } from '@/features/courts/public';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Card } from '@/ui/layout';
import { Fact } from '@/ui/list-row';
import { askFirst } from '@/ui/overlay-store';
import { Screen } from '@/ui/screen';
import { QueryView } from '@/ui/states';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';
import { ProgramAdmin } from './program-admin';
import { describeDates, priceText } from './program-list';
import { ProgramRoster } from './program-roster';

export function useCancelProgramPlace(): { run(programId: string): void; busy: boolean } {
  const { memberId } = useSubject();
  return useAction(async (programId: string) => {
    const { title, mine, priceCents, hasFixtures } = dataOf(
      await http.GET('/api/programs/{id}', withIdFor(programId, memberId)),
    );
    if (!mine) return;
    const refund =
      mine.refundCents > 0
        ? `You will be refunded ${formatMoney(mine.refundCents)}.`
        : priceCents > 0
          ? 'Nothing is refunded.'
          : undefined;
    const message = [refund, hasFixtures && 'Your unplayed matches become walkovers.'].filter(Boolean).join(' ');
    if (
      await askFirst({
        title: `Cancel ${title}?`,
        message: message || undefined,
        confirm: 'Cancel registration',
        dismiss: 'Keep my place',
        danger: true,
      })
    )
      await http.DELETE('/api/registrations/{id}', withId(mine.id));
  });
}

export function ProgramScreen({ forLeague }: { forLeague(program: Schemas['Program']): ReactNode }): ReactElement {
  const { me } = useSignedIn();
  const path = withId(useRouteId());
  const [now, today, courts] = [useNow(), useToday(), useCourtChoices()];
  const { subject } = useSubject();
  const query = api.useQuery('get', '/api/programs/{id}', withIdFor(path.params.path.id, subject.id));
  const program = query.data;
  const [buyer, setBuyer] = useState<{ memberId?: string }>();
  const cancel = useCancelProgramPlace();
  const enrol = (input: PaymentInput, memberId = subject.id) =>
    http
      .POST('/api/programs/{id}/registrations', {
        ...path,
        body: { ...input, memberId, priceCents: program?.priceCents },
      })
      .then(dataOf);
  const start = useAction(async (memberId?: string) =>
    program?.priceCents ? setBuyer({ memberId }) : enrol({ id: newId() }, memberId),
  );

  function action({
    id,
    mine,
    pack,
    cancelled,
    endsAt,
    hasFixtures,
    registeredCount,
    capacity,
    priceCents,
  }: Schemas['Program']): ReactElement {
    const over = now >= Date.parse(endsAt);
    const whyNot = [
      cancelled && 'This was cancelled',
      mine?.status === 'held' && 'Checking your payment',
      over && 'This has ended',
      hasFixtures && 'Closed: the fixtures are out',
      subject.status !== 'active' && `Your membership is ${subject.status}`,
      !mine && registeredCount >= capacity && 'Full',
    ].find(Boolean);
    return (
      <>
        {(mine?.status !== 'booked' || pack) && (
          <Button
            kind="primary"
            label={whyNot || `${mine ? 'Buy again' : 'Register'} · ${priceText(priceCents)}`}
            disabled={Boolean(whyNot)}
            busy={start.busy}
            onPress={() => start.run(undefined)}
          />
        )}
        {mine?.status === 'booked' && (pack || !over) && (
          <Button kind="danger" label="Cancel registration" busy={cancel.busy} onPress={() => cancel.run(id)} />
        )}
      </>
    );
  }
  return (
    <Screen
      title={program?.title ?? 'Program'}
      eyebrow={program && capitalise(program.kind)}
      back="/book?what=programs"
      footer={program && action(program)}
    >
      <QueryView query={query}>
        {(shown) => (
          <>
            {shown.mine?.status === 'booked' && (
              <Banner
                tone="brand"
                text={
                  shown.pack
                    ? 'You have this pack. Your trainer or the desk schedules each session.'
                    : 'You’re registered.'
                }
              />
            )}
            <Card gap={16}>
              <Fact icon={ClockIcon} text={describeDates(shown)} />
              {shown.hold && <Fact icon={MapPinIcon} text={describeBlock(shown.hold, courts, today)} />}
              {shown.trainerName && <Fact icon={UserRoundIcon} text={shown.trainerName} />}
              <Fact icon={UsersIcon} text={`${shown.registeredCount} of ${shown.capacity} places taken`} />
              {shown.priceCents > 0 && (
                <Fact
                  icon={InfoIcon}
                  text={`${shown.pack ? 'Unused sessions are' : 'It is'} refunded if you cancel before ${formatWhen(shown.refundUntil)}`}
                />
              )}
            </Card>
            {shown.description !== '' && <Text>{shown.description}</Text>}
            {shown.kind === 'league' && !shown.cancelled && forLeague(shown)}
            {me.role === 'staff' && !shown.cancelled && <ProgramAdmin program={shown} onRegister={start.run} />}
            {buyer && (
              <PaySheet
                title={shown.title}
                amountCents={shown.priceCents}
                memberId={buyer.memberId}
                pay={(input) => enrol(input, buyer.memberId)}
                onClose={() => setBuyer(undefined)}
              />
            )}
          </>
        )}
      </QueryView>
      {me.role === 'staff' && <ProgramRoster programId={path.params.path.id} program={program} />}
    </Screen>
  );
}
