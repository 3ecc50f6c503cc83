import { groupBy } from '@club/domain/common/collections';
import { describeFormat } from '@club/domain/leagues/scoring';
import { TIE_BREAKS } from '@club/domain/leagues/standings';
import { type ReactElement, useState } from 'react';
import { api, http } from '@/core/api/client';
import { useNow } from '@/core/clock';
import { useMay } from '@/core/signed-in';
import { useRouteId, withId } from '@/core/url-state';
import { Button } from '@/ui/button';
import { Chips } from '@/ui/choices';
import { Group, Section, Split } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { askFirst } from '@/ui/overlay-store';
import { Screen } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { QueryView } from '@/ui/states';
import { Table } from '@/ui/table';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';
import { MatchRow } from './match-row';

const FIGURES = { P: 'played', W: 'won', L: 'lost', '+/−': 'setDifference' } as const;

function Standings({ leagueId, finished }: { leagueId: string; finished: boolean | undefined }): ReactElement {
  const query = api.useQuery('get', '/api/leagues/{id}/standings', withId(leagueId));
  const [withdrawing, setWithdrawing] = useState(false);
  const withdraw = useAction(async ({ id, name }: { id: string; name: string }) => {
    if (
      !(await askFirst({
        title: `Withdraw ${name}?`,
        message: 'Their results stay, and their unplayed matches become walkovers. Nothing is refunded.',
        confirm: 'Withdraw',
        danger: true,
      }))
    )
      return;
    await http.DELETE('/api/league-teams/{id}', withId(id));
    setWithdrawing(false);
  });
  return (
    <Section
      title={finished ? 'Final table' : 'Standings'}
      action={
        useMay('staff') &&
        !finished && <Button kind="quiet" label="Withdraw someone" onPress={() => setWithdrawing(true)} />
      }
    >
      <QueryView query={query}>
        {({ items }) => (
          <Table
            label="Standings"
            columns={[
              { title: 'Player', numeric: false, width: 170 },
              ...Object.keys(FIGURES).map((title) => ({ title, numeric: true, width: 38 })),
            ]}
            rows={items.map((team, index) => [
              { text: `${index + 1}. ${team.name}${team.withdrawn ? ' (withdrew)' : ''}` },
              ...Object.values(FIGURES).map((figure) => ({ text: String(team[figure]) })),
            ])}
          />
        )}
      </QueryView>
      <Text kind="detail" tone="muted">
        {TIE_BREAKS}
      </Text>
      {withdrawing && (
        <Sheet title="Withdraw someone" onClose={() => setWithdrawing(false)}>
          <Group>
            {query.data?.items
              .filter(({ withdrawn }) => !withdrawn)
              .map((team) => (
                <ListRow key={team.id} title={team.name} onPress={() => withdraw.run(team)} />
              ))}
          </Group>
        </Sheet>
      )}
    </Section>
  );
}

export function LeagueScreen(): ReactElement {
  const [leagueId, now] = [useRouteId(), useNow()];
  const query = api.useQuery('get', '/api/leagues/{id}', withId(leagueId));
  const [chosen, setChosen] = useState<number>();
  return (
    <Screen title={query.data?.title ?? 'League'} back="/book?what=play" wide>
      <Split>
        <Standings leagueId={leagueId} finished={query.data?.finished} />
        <QueryView query={query}>
          {({ matches, ...format }) => {
            const rounds = groupBy(matches, (match) => match.round);
            const waiting = matches.find(
              ({ state, startsAt }) =>
                state === 'disputed' ||
                state === 'reported' ||
                state === 'scheduled' ||
                (state === 'bye' && Date.parse(startsAt) > now),
            );
            const round = chosen ?? waiting?.round ?? rounds.size;
            return (
              <Section title="Fixtures">
                <Chips
                  label="Round"
                  scroll
                  choices={[...rounds.keys()].map((value) => ({ value, label: `Round ${value}` }))}
                  value={round}
                  onChange={setChosen}
                />
                <Group>
                  {rounds.get(round)?.map((match) => (
                    <MatchRow key={match.id} match={match} />
                  ))}
                </Group>
                <Text kind="detail" tone="muted">
                  {describeFormat(format)}
                </Text>
              </Section>
            );
          }}
        </QueryView>
      </Split>
    </Screen>
  );
}
