import { formatDay, formatTimeRange } from '@club/domain/format/time';
import { mayEnterScore } from '@club/domain/leagues/match-state';
import { describeFormat, otherSide } from '@club/domain/leagues/scoring';
import ClockIcon from 'lucide-react-native/icons/clock';
import InfoIcon from 'lucide-react-native/icons/info';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import TrophyIcon from 'lucide-react-native/icons/trophy';
import { type ReactElement, useState } from 'react';
import { api, http } from '@/core/api/client';
import { useNow, useToday } from '@/core/clock';
import { useMay } from '@/core/signed-in';
import { useRouteId, withId } from '@/core/url-state';
import { AddToCalendar } from '@/features/bookings/public';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Card, Column, Group } from '@/ui/layout';
import { Fact, ListRow } from '@/ui/list-row';
import { askFirst } from '@/ui/overlay-store';
import { Screen } from '@/ui/screen';
import { QueryView } from '@/ui/states';
import { useAction } from '@/ui/use-action';
import { MatchAdmin } from './match-admin';
import { awaitsMyAnswer, describeOutcome, type Match } from './match-rows';
import { ScoreSheet } from './score-sheet';
import { Scoreboard } from './scoreboard';

function Status({ match }: { match: Match & { cancelled: boolean } }): ReactElement | null {
  const { state, reporter, cancelled } = match;
  if (cancelled) return <Banner tone="warning" text="This league was cancelled." />;
  if (state === 'postponed')
    return <Banner tone="warning" text="Postponed. Staff can set a new time, or the players can agree on their own." />;
  if (state === 'disputed') return <Banner tone="warning" text="This score is disputed. Staff will settle it." />;
  if (state === 'reported' && reporter) {
    const next = awaitsMyAnswer(match) ? 'Is it right?' : `It counts once confirmed by ${match[otherSide(reporter)]}.`;
    return <Banner text={`${match[reporter]} entered this score. ${next}`} />;
  }
  return describeOutcome(match) ? <Banner tone="brand" text={describeOutcome(match)} /> : null;
}

function Answers({ match: { id, score } }: { match: Match }): ReactElement {
  const answer = (agree: boolean): Promise<unknown> =>
    http.PUT('/api/matches/{id}/answer', { ...withId(id), body: { agree, score } });
  const confirm = useAction(() => answer(true));
  const dispute = useAction(async () => {
    const message =
      'Staff are told, and they set the result. If it is only a slip, your opponent can still correct it.';
    if (await askFirst({ title: 'Dispute this score?', message, confirm: 'Dispute', danger: true }))
      await answer(false);
  });
  return (
    <>
      <Button kind="primary" label="Confirm the score" busy={confirm.busy} onPress={confirm.run} />
      <Button kind="danger" label="Dispute it" busy={dispute.busy} onPress={dispute.run} />
    </>
  );
}

export function MatchScreen(): ReactElement {
  const [path, today, now, staff] = [withId(useRouteId()), useToday(), useNow(), useMay('staff')];
  const query = api.useQuery('get', '/api/matches/{id}', path);
  const [scoring, setScoring] = useState(false);
  const isToCome = ({ courtId, startsAt }: Match): boolean => courtId !== null && now < Date.parse(startsAt);
  function action(match: Match): ReactElement | null {
    if (awaitsMyAnswer(match)) return <Answers match={match} />;
    if (!match.mySide || !mayEnterScore(match, match.mySide)) return null;
    return (
      <Button
        kind="primary"
        label={
          isToCome(match) ? 'Enter the score after the match' : `${match.reporter ? 'Correct' : 'Enter'} the score`
        }
        disabled={isToCome(match)}
        onPress={() => setScoring(true)}
      />
    );
  }
  return (
    <Screen
      title={query.data ? `Round ${query.data.round}` : 'Match'}
      eyebrow={query.data?.title}
      back="/bookings"
      footer={query.data && !query.data.cancelled && action(query.data)}
    >
      <QueryView query={query}>
        {(match) => (
          <>
            <Column gap={8}>
              <Scoreboard match={match} />
              <Status match={match} />
              {match.mySide && isToCome(match) && (
                <AddToCalendar booking={{ ...match, title: `${match.title}, round ${match.round}`, state: 'booked' }} />
              )}
            </Column>
            <Card gap={16}>
              {match.courtId && (
                <>
                  <Fact
                    icon={ClockIcon}
                    text={`${formatDay(match.startsAt, today)}, ${formatTimeRange(match.startsAt, match.endsAt)}`}
                  />
                  <Fact icon={MapPinIcon} text={match.place} />
                </>
              )}
              <Fact icon={InfoIcon} text={describeFormat(match)} />
            </Card>
            <Group>
              <ListRow icon={TrophyIcon} title="Standings and fixtures" href={`/leagues/${match.leagueId}`} />
            </Group>
            {staff && !match.cancelled && <MatchAdmin match={match} />}
            {scoring && (
              <ScoreSheet
                title="Score"
                match={match}
                save={(body) => http.PUT('/api/matches/{id}/score', { ...path, body })}
                onClose={() => setScoring(false)}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
