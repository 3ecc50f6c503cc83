import { isJoinable } from '@club/domain/challenges/kinds';
import { formatMonth, formatMonthDay } from '@club/domain/format/time';
import { type ReactElement, useState } from 'react';
import { api, http, type Schemas } from '@/core/api/client';
import { useMay, useSignedIn } from '@/core/signed-in';
import { useRouteId, withId } from '@/core/url-state';
import { Button } from '@/ui/button';
import { Column, Split } from '@/ui/layout';
import { askFirst } from '@/ui/overlay-store';
import { Screen } from '@/ui/screen';
import { QueryView } from '@/ui/states';
import { useIsDesktop } from '@/ui/theme';
import { Toggle } from '@/ui/toggle';
import { useAction } from '@/ui/use-action';
import { isCompeting } from './challenge-row';
import { ChallengeSheet } from './challenge-sheet';
import { ChallengeSummary } from './challenge-summary';
import { ConfirmWinners, Disqualified } from './judging';
import { Leaderboard } from './leaderboard';

type Challenge = Schemas['ChallengeDetail'];

async function leave({ id, state, joinBy }: Challenge): Promise<void> {
  const message = isJoinable(state)
    ? `You can join again until ${formatMonthDay(joinBy)}, with all your progress.`
    : 'Joining has closed, so you cannot come back.';
  if (await askFirst({ title: 'Leave this challenge?', message, confirm: 'Leave', danger: true }))
    await http.DELETE('/api/challenges/{id}/entry', withId(id));
}

function whyNotJoin({ state }: Challenge, status: string): string | undefined {
  if (!isJoinable(state)) return 'Joining has closed';
  return status === 'active' ? undefined : `Your membership is ${status}`;
}

export function ChallengeScreen(): ReactElement {
  const [challengeId, { me }, manager, desktop] = [useRouteId(), useSignedIn(), useMay('manager'), useIsDesktop()];
  const query = api.useQuery('get', '/api/challenges/{id}', withId(challengeId));
  const challenge = query.data;
  const [editing, setEditing] = useState(false);
  const [hidden, setHidden] = useState(false);
  const leaving = useAction(leave);
  const enter = useAction((anonymous: boolean) =>
    http.PUT('/api/challenges/{id}/entry', { ...withId(challengeId), body: { anonymous } }),
  );
  function mainAction(shown: Challenge): ReactElement | undefined {
    if (shown.winnersToBe !== null) return <ConfirmWinners challenge={shown} />;
    if (shown.mine || !(isJoinable(shown.state) || shown.state === 'running')) return undefined;
    const reason = whyNotJoin(shown, me.status);
    return (
      <Button
        kind="primary"
        label={reason ?? 'Join'}
        disabled={reason !== undefined}
        busy={enter.busy}
        onPress={() => enter.run(hidden)}
      />
    );
  }
  const own =
    challenge?.mine && challenge.myRank
      ? { ...challenge.mine, rank: challenge.myRank, name: 'You', me: true, memberId: null }
      : undefined;
  return (
    <Screen
      title={challenge?.title ?? 'Challenge'}
      eyebrow={challenge && formatMonth(challenge.month)}
      back="/challenges"
      footer={!desktop && challenge && mainAction(challenge)}
      wide
      actions={
        challenge && (
          <>
            {(isCompeting(challenge) || (own && challenge.state === 'upcoming')) && (
              <Button kind="quiet" label="Leave" onPress={() => leaving.run(challenge)} />
            )}
            {manager && challenge.state !== 'final' && (
              <Button kind="quiet" label="Edit" onPress={() => setEditing(true)} />
            )}
          </>
        )
      }
    >
      <Split>
        <Column gap={24}>
          <QueryView query={query}>
            {(shown) => (
              <>
                <ChallengeSummary challenge={shown}>
                  {(shown.mine || isJoinable(shown.state)) && (
                    <Toggle
                      label="Show me as Anonymous"
                      value={shown.mine?.anonymous ?? hidden}
                      onChange={shown.mine ? enter.run : setHidden}
                    />
                  )}
                  {desktop && mainAction(shown)}
                </ChallengeSummary>
                <Disqualified challenge={shown} />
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
