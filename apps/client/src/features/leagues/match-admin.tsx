import { isUnplayed } from '@club/domain/leagues/match-state';
import { matchTimeInput, SIDES, type Side } from '@club/domain/leagues/schemas';
import type { MatchFormat } from '@club/domain/leagues/scoring';
import { type ReactElement, useState } from 'react';
import { http } from '@/core/api/client';
import { withId } from '@/core/url-state';
import { useCourtChoices } from '@/features/courts/public';
import { Button } from '@/ui/button';
import { SelectField } from '@/ui/form/choice-fields';
import { Form } from '@/ui/form/form';
import { DateTimeField } from '@/ui/form/time-fields';
import { Row, Section } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { useAction } from '@/ui/use-action';
import type { Match } from './match-rows';
import { ScoreSheet } from './score-sheet';

/** What staff see below a match. */
export function MatchAdmin({ match }: { match: Match & MatchFormat }): ReactElement {
  const [path, courts] = [withId(match.id), useCourtChoices(match.sport)];
  const [sheet, setSheet] = useState<'settle' | 'move'>();
  const close = (): void => setSheet(undefined);
  const walkover = useAction((to: Side | 'neither') =>
    http.PUT('/api/matches/{id}/result', { ...path, body: { walkover: to } }).then(close),
  );
  return (
    <Section title="For staff">
      <Row wrap>
        <Button label="Settle this match" onPress={() => setSheet('settle')} />
        {isUnplayed(match) && <Button label="Reschedule" onPress={() => setSheet('move')} />}
      </Row>
      {sheet === 'settle' && (
        <ScoreSheet
          title="Settle this match"
          match={match}
          save={(body) => http.PUT('/api/matches/{id}/result', { ...path, body })}
          onClose={close}
        >
          <Section title="If it was not played">
            {SIDES.map((side) => (
              <Button key={side} label={`Walkover to ${match[side]}`} onPress={() => walkover.run(side)} />
            ))}
            <Button label="Neither came" onPress={() => walkover.run('neither')} />
          </Section>
        </ScoreSheet>
      )}
      {sheet === 'move' && (
        <Sheet title="Reschedule" onClose={close}>
          <Form
            schema={matchTimeInput}
            initial={{ courtId: match.courtId ?? courts[0]?.value, startsAt: match.startsAt }}
            submit="Move and tell the players"
            onSubmit={(body) => http.PUT('/api/matches/{id}/time', { ...path, body }).then(close)}
          >
            <SelectField name="courtId" label="Court" choices={courts} />
            <DateTimeField name="startsAt" label="Starts" />
          </Form>
        </Sheet>
      )}
    </Section>
  );
}
