import { countOf } from '@club/domain/format/names';
import type { ReactElement } from 'react';
import { http, type Schemas } from '@/core/api/client';
import { withId } from '@/core/url-state';
import { Button } from '@/ui/button';
import { Group, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { askFirst } from '@/ui/overlay-store';
import { useAction } from '@/ui/use-action';

interface Props {
  challenge: Schemas['ChallengeDetail'];
}

export function ConfirmWinners({ challenge: { id, prize, winnersToBe } }: Props): ReactElement {
  const confirm = useAction(async () => {
    const outcome = winnersToBe
      ? `${countOf(winnersToBe, 'member')} will be told that they won: ${prize}.`
      : 'Nobody reached the target.';
    const message = `${outcome} The results can then no longer change.`;
    if (await askFirst({ title: 'Confirm the winners?', message, confirm: 'Confirm winners' }))
      await http.POST('/api/challenges/{id}/winners', withId(id));
  });
  return <Button kind="primary" label="Confirm winners" busy={confirm.busy} onPress={confirm.run} />;
}

export function Disqualified({ challenge: { id, state, disqualified } }: Props): ReactElement | null {
  const reinstate = useAction((memberId: string) =>
    http.DELETE('/api/challenges/{id}/disqualifications/{memberId}', { params: { path: { id, memberId } } }),
  );
  if (disqualified.length === 0) return null;
  return (
    <Section title="Disqualified">
      <Group>
        {disqualified.map(({ memberId, name, reason }) => (
          <ListRow
            key={memberId}
            title={name}
            detail={reason}
            action={
              state !== 'final' && (
                <Button
                  kind="quiet"
                  label="Reinstate"
                  name={`Reinstate ${name}`}
                  onPress={() => reinstate.run(memberId)}
                />
              )
            }
          />
        ))}
      </Group>
    </Section>
  );
}
