import { countIn } from '@club/domain/challenges/kinds';
import { countOf } from '@club/domain/format/names';
import { formatNumber } from '@club/domain/format/numbers';
import { formatMonth } from '@club/domain/format/time';
import ClockIcon from 'lucide-react-native/icons/clock';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import GiftIcon from 'lucide-react-native/icons/gift';
import UsersIcon from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { api, http } from '@/core/api/client';
import { useToday } from '@/core/clock';
import { useMay } from '@/core/signed-in';
import { useRouteId, withId } from '@/core/url-state';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Card, Column, Group, Split } from '@/ui/layout';
import { Fact, ListRow } from '@/ui/list-row';
import { askFirst } from '@/ui/overlay-store';
import { ProgressBar } from '@/ui/progress-bar';
import { Screen } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { QueryView } from '@/ui/states';
import { Text } from '@/ui/text';
import { Toggle } from '@/ui/toggle';
import { useAction } from '@/ui/use-action';
import { describeTime } from './challenge-row';
import { ChallengeSheet } from './challenge-sheet';
import { Leaderboard } from './leaderboard';

export function ChallengeScreen(): ReactElement {
  const [challengeId, today, manager] = [useRouteId(), useToday(), useMay('manager')];
  const query = api.useQuery('get', '/api/challenges/{id}', withId(challengeId));
  const challenge = query.data;
  const [editing, setEditing] = useState(false);
  const [reading, setReading] = useState(false);
  const [hidden, setHidden] = useState(false);
  const enter = useAction((anonymous: boolean) =>
    http.PUT('/api/challenges/{id}/entry', { ...withId(challengeId), body: { anonymous } }),
  );
  const confirm = useAction(async () => {
    if (
      await askFirst({
        title: 'Confirm the winners?',
        message: 'They are told, and the results can no longer change.',
        confirm: 'Confirm winners',
      })
    )
      await http.POST('/api/challenges/{id}/winners', withId(challengeId));
  });
  const joinable = challenge?.state === 'open' || challenge?.state === 'upcoming';
  const footer =
    manager && challenge?.state === 'judging' ? (
      <Button kind="primary" label="Confirm winners" busy={confirm.busy} onPress={confirm.run} />
    ) : (
      challenge &&
      !challenge.mine && (
        <Button
          kind="primary"
          label={joinable ? 'Join' : 'Joining has closed'}
          disabled={!joinable}
          busy={enter.busy}
          onPress={() => enter.run(hidden)}
        />
      )
    );
  const own =
    challenge?.mine && challenge.myRank
      ? { ...challenge.mine, rank: challenge.myRank, name: 'You', me: true, memberId: null }
      : undefined;
  return (
    <Screen
      title={challenge?.title ?? 'Challenge'}
      eyebrow={challenge && formatMonth(challenge.month)}
      back="/challenges"
      footer={footer}
      wide
      actions={
        manager &&
        challenge &&
        challenge.state !== 'final' && <Button kind="quiet" label="Edit" onPress={() => setEditing(true)} />
      }
    >
      <Split>
        <Column gap={24}>
          <QueryView query={query}>
            {({ mine, metric, target, prize, entrants, ...shown }) => (
              <>
                {mine?.won && <Banner tone="brand" text={`You won: ${prize}. Collect it at the front desk.`} />}
                {mine?.disqualifiedFor && (
                  <Banner tone="danger" text={`You were disqualified: ${mine.disqualifiedFor}`} />
                )}
                <Card>
                  <Text kind="title" digits>
                    {mine && `${formatNumber(mine.progress)} of `}
                    {countIn(metric, target)}
                  </Text>
                  {mine && <ProgressBar label="Your progress" fraction={Math.min(1, mine.progress / target)} />}
                  <Fact icon={ClockIcon} text={describeTime(shown, today)} />
                  <Fact icon={GiftIcon} text={prize} />
                  <Fact icon={UsersIcon} text={`${countOf(entrants, 'member')} joined`} />
                  {(mine || joinable) && (
                    <Toggle
                      label="Show me as Anonymous"
                      value={mine?.anonymous ?? hidden}
                      onChange={mine ? enter.run : setHidden}
                    />
                  )}
                </Card>
                <Group>
                  <ListRow
                    icon={FileTextIcon}
                    title="Rules"
                    detail={
                      shown.prizeCount ? countOf(shown.prizeCount, 'prize') : 'Everyone who reaches the target wins'
                    }
                    onPress={() => setReading(true)}
                  />
                </Group>
                {reading && (
                  <Sheet title="Rules" onClose={() => setReading(false)}>
                    <Text>{shown.rules.join('\n\n')}</Text>
                  </Sheet>
                )}
              </>
            )}
          </QueryView>
        </Column>
        <Leaderboard challengeId={challengeId} own={own} frozen={challenge?.state === 'final'} />
      </Split>
      {editing && <ChallengeSheet challenge={challenge} onClose={() => setEditing(false)} />}
    </Screen>
  );
}
