import { byId } from '@club/domain/common/collections';
import { fullName } from '@club/domain/format/names';
import { formatDay, formatDuration, formatMonthDay } from '@club/domain/format/time';
import { describeSet } from '@club/domain/tracking/rules';
import { formatWeight } from '@club/domain/tracking/units';
import ClipboardListIcon from 'lucide-react-native/icons/clipboard-list';
import { type ReactElement, useState } from 'react';
import { codeOf } from '@/core/api/api-error';
import { api, PAGED, type Schemas } from '@/core/api/client';
import { useToday } from '@/core/clock';
import { useRouteId, withId } from '@/core/url-state';
import { Button } from '@/ui/button';
import { Card, Column, Section, Split } from '@/ui/layout';
import { PagedGroup } from '@/ui/paged-group';
import { Screen } from '@/ui/screen';
import { EmptyState, QueryView } from '@/ui/states';
import { Text } from '@/ui/text';
import { ChatLink } from './chat-link';
import { PlanSheet } from './plan-sheet';
import { describePlanned, PlanWeeks } from './plan-view';
import { type Coaching, useCoaching } from './queries';
import { Results } from './results';

function SharedWorkouts({
  memberId,
  coaching,
}: {
  memberId: string;
  coaching: Coaching | undefined;
}): ReactElement | null {
  const today = useToday();
  const query = api.useInfiniteQuery('get', '/api/coaching/{id}/workouts', withId(memberId), { ...PAGED, gcTime: 0 });
  if (!coaching) return null;
  const { member, plan, unit, sharesLogs, latestWeight } = coaching;
  const sessions = byId(plan?.weeks.flatMap((week) => week.sessions) ?? []);
  function row({ id, title, date, exercises, planSessionId, durationMin }: Schemas['Workout']): ReactElement {
    const planned = sessions.get(planSessionId ?? '')?.exercises ?? [];
    const names = new Set([...planned, ...exercises].map(({ name }) => name));
    return (
      <Card key={id} gap={4}>
        <Text kind="strong">
          {[title, formatDay(date, today), durationMin && formatDuration(durationMin)].filter(Boolean).join(' · ')}
        </Text>
        {[...names].map((name) => {
          const wanted = planned.find((exercise) => exercise.name === name);
          const sets = exercises.filter((exercise) => exercise.name === name).flatMap((exercise) => exercise.sets);
          return (
            <Text key={name} kind="detail">
              {name}: {sets.map((set) => describeSet(set, unit)).join(', ') || 'skipped'}
              {wanted && (
                <Text kind="detail" tone="muted">
                  {` (planned ${describePlanned(wanted, unit)})`}
                </Text>
              )}
            </Text>
          );
        })}
      </Card>
    );
  }
  return (
    <Section title="Their logs">
      {latestWeight && (
        <Text>
          Weighed {formatWeight(latestWeight.weightKg, unit)} on {formatMonthDay(latestWeight.date)}
        </Text>
      )}
      <PagedGroup
        query={query}
        row={row}
        empty={
          sharesLogs
            ? 'No workouts yet.'
            : `${member.firstName} does not share their logs. They can turn that on in their Trainer tab.`
        }
      />
    </Section>
  );
}

export function ClientScreen(): ReactElement {
  const memberId = useRouteId();
  const query = useCoaching(memberId);
  const unread = api.useQuery('get', '/api/clients').data?.items.find(({ id }) => id === memberId)?.unread ?? 0;
  const [editing, setEditing] = useState(false);
  const found = codeOf(query.error) === 'forbidden' ? undefined : query.data;
  return (
    <Screen title={found ? fullName(found.member) : 'Client'} back="/clients" wide>
      <Split>
        <Column gap={24}>
          <QueryView query={query}>
            {(coaching) => (
              <>
                <ChatLink memberId={memberId} title="Chat" unread={unread} />
                {coaching.plan ? (
                  <Section
                    title={coaching.plan.title}
                    action={<Button kind="quiet" label="Edit plan" onPress={() => setEditing(true)} />}
                  >
                    <PlanWeeks
                      plan={coaching.plan}
                      unit={coaching.unit}
                      done={new Map(coaching.performed.map(({ planSessionId, date }) => [planSessionId, date]))}
                    />
                  </Section>
                ) : (
                  <EmptyState icon={ClipboardListIcon} title="No plan yet">
                    <Button kind="primary" label="Write a plan" onPress={() => setEditing(true)} />
                  </EmptyState>
                )}
                {editing && <PlanSheet coaching={coaching} onClose={() => setEditing(false)} />}
              </>
            )}
          </QueryView>
        </Column>
        <Column gap={24}>
          {found && <Results coaching={found} editable />}
          <SharedWorkouts memberId={memberId} coaching={found} />
        </Column>
      </Split>
    </Screen>
  );
}
