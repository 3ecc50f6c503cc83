import { formatWhen } from '@club/domain/format/time';
import { type Score, SIDES, type Side, score } from '@club/domain/leagues/schemas';
import { describeFormat, type MatchFormat, partName } from '@club/domain/leagues/scoring';
import { router } from 'expo-router';
import ClockIcon from 'lucide-react-native/icons/clock';
import TrophyIcon from 'lucide-react-native/icons/trophy';
import { type ReactElement, type ReactNode, useState } from 'react';
import { z } from 'zod';
import { api, http } from '@/core/api/client';
import { useNow, useToday } from '@/core/clock';
import { useMay } from '@/core/signed-in';
import { useRouteId, withId } from '@/core/url-state';
import { Button } from '@/ui/button';
import { Pair } from '@/ui/form/field';
import { Form } from '@/ui/form/form';
import { NumberField } from '@/ui/form/text-fields';
import { Card, Column, Row } from '@/ui/layout';
import { Fact } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { QueryView } from '@/ui/states';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';
import { describeResult, type Match, matchTitle } from './match-row';

// Rows that are left empty were not played.
const typedScore = z.object({
  score: z
    .array(z.object({ home: z.unknown(), away: z.unknown() }))
    .transform((rows): unknown[] => rows.filter(({ home, away }) => (home ?? away ?? null) !== null))
    .pipe(score),
});

function ScoreSheet({
  match,
  save,
  onClose,
  children,
}: {
  match: Match & MatchFormat;
  save(body: { score: Score }): Promise<unknown>;
  onClose(): void;
  children?: ReactNode;
}): ReactElement {
  const parts = [...Array(match.bestOf).keys()];
  const rows = parts.map((index) => match.score[index] ?? { home: null, away: null });
  return (
    <Sheet title="Score" onClose={onClose}>
      <Text kind="detail" tone="muted">
        {describeFormat(match)}
      </Text>
      <Form
        schema={typedScore}
        initial={{ score: rows }}
        submit="Save score"
        onSubmit={(body) => save(body).then(onClose)}
      >
        {parts.map((index) => (
          <Row key={index} gap={12} style={{ alignItems: 'flex-end' }}>
            {SIDES.map((side) => (
              <Column key={side} grow>
                <NumberField
                  name={`score.${index}.${side}`}
                  label={`${partName(match.sport)} ${index + 1}: ${match[side]}`}
                />
              </Column>
            ))}
          </Row>
        ))}
      </Form>
      {children}
    </Sheet>
  );
}

export function MatchScreen(): ReactElement {
  const [path, today, now, staff] = [withId(useRouteId()), useToday(), useNow(), useMay('staff')];
  const query = api.useQuery('get', '/api/matches/{id}', path);
  const [sheet, setSheet] = useState<'score' | 'ruling'>();
  const close = (): void => setSheet(undefined);
  const answer = useAction((body: { agree: boolean; score: Score }) =>
    http.PUT('/api/matches/{id}/answer', { ...path, body }),
  );
  const walkover = useAction((to: Side | 'neither') =>
    http.PUT('/api/matches/{id}/result', { ...path, body: { walkover: to } }).then(close),
  );
  return (
    <Screen title={query.data ? `Round ${query.data.round}` : 'Match'} eyebrow={query.data?.title} back="/bookings">
      <QueryView query={query}>
        {(match) => {
          const { state, mySide, reporter, startsAt } = match;
          const begun = now >= Date.parse(startsAt);
          return (
            <>
              <Card gap={16}>
                <Text kind="heading">{matchTitle(match)}</Text>
                <Fact icon={ClockIcon} text={`${formatWhen(startsAt, today)} · ${match.place}`} />
                {state !== 'scheduled' && <Fact icon={TrophyIcon} text={describeResult(match)} />}
              </Card>
              <Column gap={8}>
                {mySide && (state === 'scheduled' || (state === 'reported' && reporter === mySide)) && (
                  <Button
                    kind="primary"
                    label={begun ? `${reporter ? 'Correct' : 'Enter'} the score` : 'Enter the score after the match'}
                    disabled={!begun}
                    onPress={() => setSheet('score')}
                  />
                )}
                {mySide && state === 'reported' && reporter !== mySide && (
                  <Pair>
                    <Button
                      kind="primary"
                      label="Confirm the score"
                      busy={answer.busy}
                      onPress={() => answer.run({ agree: true, score: match.score })}
                    />
                    <Button
                      kind="danger"
                      label="Dispute it"
                      onPress={() => answer.run({ agree: false, score: match.score })}
                    />
                  </Pair>
                )}
                {staff && <Button label="Settle this match" onPress={() => setSheet('ruling')} />}
                <Button
                  kind="quiet"
                  label="Standings and fixtures"
                  onPress={() => router.push(`/leagues/${match.leagueId}`)}
                />
              </Column>
              {sheet === 'score' && (
                <ScoreSheet
                  match={match}
                  save={(body) => http.PUT('/api/matches/{id}/score', { ...path, body })}
                  onClose={close}
                />
              )}
              {sheet === 'ruling' && (
                <ScoreSheet
                  match={match}
                  save={(body) => http.PUT('/api/matches/{id}/result', { ...path, body })}
                  onClose={close}
                >
                  {SIDES.map((side) => (
                    <Button key={side} label={`Walkover to ${match[side]}`} onPress={() => walkover.run(side)} />
                  ))}
                  <Button label="Neither came" onPress={() => walkover.run('neither')} />
                </ScoreSheet>
              )}
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}
