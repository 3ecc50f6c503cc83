import type { LeagueRow } from '@club/domain/leagues/schemas';
import { TIE_BREAKS } from '@club/domain/leagues/standings';
import { type ReactElement, useState } from 'react';
import { api, http } from '@/core/api/client';
import { withId } from '@/core/url-state';
import { Button } from '@/ui/button';
import { Group, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { askFirst } from '@/ui/overlay-store';
import { Sheet } from '@/ui/sheet';
import { QueryView } from '@/ui/states';
import { Table, type TableCell } from '@/ui/table';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';

const COLUMNS = [
  { title: '#', numeric: false, width: 30 },
  { title: 'Player', numeric: false, width: 160 },
  ...['P', 'W', 'L'].map((title) => ({ title, numeric: true, width: 32 })),
  { title: '+/−', numeric: true, width: 42 },
];

function cellsOf({ name, withdrawn, played, won, lost, setDifference }: LeagueRow, index: number): TableCell[] {
  const player = `${name}${withdrawn ? ' (withdrew)' : ''}`;
  const difference = setDifference > 0 ? `+${setDifference}` : String(setDifference).replace('-', '−');
  return [index + 1, player, played, won, lost, difference].map((value) => ({ text: String(value) }));
}

function WithdrawSheet({ teams, onClose }: { teams: LeagueRow[]; onClose(): void }): ReactElement {
  const withdraw = useAction(async ({ id, name }: LeagueRow) => {
    const message = 'Their results stay, and their unplayed matches become walkovers. Nothing is refunded.';
    if (await askFirst({ title: `Withdraw ${name}?`, message, confirm: 'Withdraw', danger: true }))
      await http.DELETE('/api/league-teams/{id}', withId(id)).then(onClose);
  });
  return (
    <Sheet title="Withdraw someone" onClose={onClose}>
      <Group>
        {teams.map((team) => (
          <ListRow key={team.id} title={team.name} onPress={() => withdraw.run(team)} />
        ))}
      </Group>
    </Sheet>
  );
}

export function Standings({
  leagueId,
  final,
  mayWithdraw,
}: {
  leagueId: string;
  final: boolean;
  mayWithdraw: boolean;
}): ReactElement {
  const query = api.useQuery('get', '/api/leagues/{id}/standings', withId(leagueId));
  const [withdrawing, setWithdrawing] = useState(false);
  return (
    <Section
      title={final ? 'Final table' : 'Standings'}
      action={mayWithdraw && <Button kind="quiet" label="Withdraw someone" onPress={() => setWithdrawing(true)} />}
    >
      <QueryView query={query}>
        {({ items }) => (
          <>
            <Table
              label="Standings"
              columns={COLUMNS}
              rows={items.map(cellsOf)}
              marked={items.findIndex(({ mine }) => mine)}
            />
            <Text kind="detail" tone="muted">
              {TIE_BREAKS}
            </Text>
            {withdrawing && (
              <WithdrawSheet
                teams={items.filter(({ withdrawn }) => !withdrawn)}
                onClose={() => setWithdrawing(false)}
              />
            )}
          </>
        )}
      </QueryView>
    </Section>
  );
}
