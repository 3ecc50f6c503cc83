import { type Comparison, compareWithPlan, describePlanned, sessionsOf } from '@club/domain/coaching/rules';
import { formatDay, formatDuration, formatMonthDay } from '@club/domain/format/time';
import { describeSet } from '@club/domain/tracking/rules';
import { formatWeight } from '@club/domain/tracking/units';
import LockIcon from 'lucide-react-native/icons/lock';
import WeightIcon from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';
import type { Schemas } from '@/core/api/client';
import { useToday } from '@/core/clock';
import { Badge, type BadgeProps } from '@/ui/badge';
import { Card, Column, Group, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { PagedGroup } from '@/ui/paged-group';
import type { PagedQuery } from '@/ui/paged-list';
import { EmptyState } from '@/ui/states';
import { Text } from '@/ui/text';
import type { Coaching } from './queries';

type Workout = Schemas['Workout'];

const OUTCOMES: Record<Comparison['outcome'], BadgeProps> = {
  met: { label: 'Met', tone: 'brand' },
  short: { label: 'Short', tone: 'warning' },
  skipped: { label: 'Skipped', tone: 'danger' },
  added: { label: 'Added' },
};

function WorkoutCard({ workout, coaching: { plan, unit } }: { workout: Workout; coaching: Coaching }): ReactElement {
  const { title, date, durationMin, notes, exercises, planSessionId } = workout;
  const session = sessionsOf(plan).find(({ id }) => id === planSessionId);
  const week =
    session && plan && plan.weeks.findIndex(({ sessions }) => sessions.some(({ id }) => id === session.id)) + 1;
  const facts = [
    formatDay(date, useToday()),
    durationMin && formatDuration(durationMin),
    week && `Week ${week} of the plan`,
  ];
  return (
    <Card>
      <Column>
        <Text kind="strong">{title}</Text>
        <Text kind="detail" tone="muted">
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </Column>
      {[...compareWithPlan(session?.exercises ?? [], exercises).entries()].map(
        ([at, { name, planned, sets, outcome }]) => (
          <Row key={at} top>
            <Column grow>
              <Text kind="label">{name}</Text>
              {sets.length > 0 && (
                <Text kind="detail">{sets.map((set) => describeSet(set, unit) || 'done').join(', ')}</Text>
              )}
              {planned && (
                <Text kind="detail" tone="muted">
                  Planned: {describePlanned(planned, unit)}
                </Text>
              )}
            </Column>
            {session && <Badge {...OUTCOMES[outcome]} />}
          </Row>
        ),
      )}
      {notes ? <Text kind="detail">“{notes}”</Text> : null}
    </Card>
  );
}

export function SharedLogs({
  coaching,
  workouts,
}: {
  coaching: Coaching;
  workouts: PagedQuery<Workout>;
}): ReactElement {
  const { member, unit, sharesLogs, latestWeight } = coaching;
  if (!sharesLogs)
    return (
      <EmptyState
        icon={LockIcon}
        title={`${member.firstName} does not share their logs`}
        detail="They can turn that on in their Trainer tab. You then see each workout beside what you planned."
      />
    );
  return (
    <Column gap={12}>
      {latestWeight && (
        <Group>
          <ListRow
            icon={WeightIcon}
            title={formatWeight(latestWeight.weightKg, unit)}
            detail={`Their own weigh-in, ${formatMonthDay(latestWeight.date)}`}
          />
        </Group>
      )}
      <PagedGroup
        query={workouts}
        row={(workout) => <WorkoutCard key={workout.id} workout={workout} coaching={coaching} />}
        empty="No workouts yet."
      />
    </Column>
  );
}
