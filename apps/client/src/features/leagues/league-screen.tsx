import { capitalise } from '@club/domain/format/names';
import { describeFormat, type MatchFormat } from '@club/domain/leagues/scoring';
import { type ReactElement, useState } from 'react';
import { api } from '@/core/api/client';
import { useNow } from '@/core/clock';
import { useMay } from '@/core/signed-in';
import { useRouteId, withId } from '@/core/url-state';
import { Banner } from '@/ui/banner';
import { Stepper } from '@/ui/day-choices';
import { Column, Section, Split } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { QueryView } from '@/ui/states';
import { Text } from '@/ui/text';
import { holdUpOf, type Match, MatchRows } from './match-rows';
import { Standings } from './standings';

/** Opens at the round that is played next. */
function Fixtures({ league }: { league: MatchFormat & { matches: Match[] } }): ReactElement {
  const [{ matches }, now] = [league, useNow()];
  const rounds = matches.at(-1)?.round ?? 1;
  const [round, setRound] = useState(matches.find(({ endsAt }) => Date.parse(endsAt) > now)?.round ?? rounds);
  return (
    <Section title="Fixtures">
      <Column style={{ alignItems: 'center' }}>
        <Stepper
          label={`Round ${round} of ${rounds}`}
          unit="round"
          onStep={(direction) => setRound(((round - 1 + direction + rounds) % rounds) + 1)}
        />
      </Column>
      <MatchRows matches={matches.filter((match) => match.round === round)} />
      <Text kind="detail" tone="muted">
        {describeFormat(league)}
      </Text>
    </Section>
  );
}

/** A player's next match and those of theirs that wait for something. For staff, all that wait. */
function ToDo({ matches }: { matches: Match[] }): ReactElement | null {
  const [now, staff] = [useNow(), useMay('staff')];
  const next = matches.find((match) => match.mySide && match.state === 'scheduled' && !holdUpOf(match, now));
  const shown = matches.filter((match) => match === next || (holdUpOf(match, now) && (staff || match.mySide)));
  return shown.length === 0 ? null : (
    <Section title={shown.every(({ mySide }) => mySide) ? 'Your matches' : 'Waiting for a result'}>
      <MatchRows matches={shown} />
    </Section>
  );
}

export function LeagueScreen(): ReactElement {
  const [leagueId, staff] = [useRouteId(), useMay('staff')];
  const query = api.useQuery('get', '/api/leagues/{id}', withId(leagueId));
  const league = query.data;
  const underWay = league !== undefined && !league.cancelled && !league.finished;
  return (
    <Screen title={league?.title ?? 'League'} eyebrow={league && capitalise(league.sport)} back="/book?what=play" wide>
      {league?.cancelled && <Banner tone="warning" text="This league was cancelled." />}
      <Split>
        <Column gap={24}>
          {underWay && <ToDo matches={league.matches} />}
          <Standings
            leagueId={leagueId}
            final={Boolean(league?.finished && !league.cancelled)}
            mayWithdraw={staff && underWay}
          />
        </Column>
        <QueryView query={query}>{(shown) => !shown.cancelled && <Fixtures league={shown} />}</QueryView>
      </Split>
    </Screen>
  );
}
