import { nextSession, workoutOf } from '@club/domain/coaching/rules';
import type { PlanContent, PlannedSession } from '@club/domain/coaching/schemas';
import { countOf, type Named } from '@club/domain/format/names';
import type { Unit } from '@club/domain/tracking/units';
import { router } from 'expo-router';
import DumbbellIcon from 'lucide-react-native/icons/dumbbell';
import PlayIcon from 'lucide-react-native/icons/play';
import { type ReactElement, useState } from 'react';
import { http } from '@/core/api/client';
import { useToday } from '@/core/clock';
import { useSignedIn } from '@/core/signed-in';
import { switchTo } from '@/core/switch-to';
import { useLogs, type WorkoutDraft, WorkoutSheet } from '@/features/tracking/public';
import { useVideos } from '@/features/videos/public';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Card, Column, Section, Split } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { EmptyState, QueryView } from '@/ui/states';
import { Text } from '@/ui/text';
import { fixed } from '@/ui/theme';
import { Toggle } from '@/ui/toggle';
import { useAction } from '@/ui/use-action';
import { ChatLink } from './chat-link';
import { type DoneDates, doneDates, PlanWeeks, SessionCard } from './plan-view';
import { type Coaching, useCoaching } from './queries';
import { Results } from './results';

interface NextProps {
  plan: PlanContent;
  unit: Unit;
  done: DoneDates;
  onStart(session: PlannedSession): void;
}

function NextSession({ plan, unit, done, onStart }: NextProps): ReactElement {
  const today = useToday();
  const next = nextSession(plan, done);
  if (!next)
    return <Banner tone="brand" text="You have reached the end of this plan. Ask your trainer what comes next." />;
  const { session, week } = next;
  const trainedToday = [...done].some(([id, date]) => id && date === today);
  const heading = (
    <Column gap={4} style={{ padding: 16, backgroundColor: fixed.green }}>
      <Text kind="caption" level={2} style={{ color: fixed.accent }}>
        {trainedToday ? 'Next session' : 'Today’s session'}
      </Text>
      <Text kind="heading" style={{ color: fixed.onGreen }}>
        {session.name}
      </Text>
      <Text kind="detail" style={{ color: fixed.onGreen }}>
        Week {week + 1} of {plan.weeks.length} · {countOf(session.exercises.length, 'exercise')}
      </Text>
    </Column>
  );
  return (
    <Column gap={8}>
      {trainedToday && <Banner tone="brand" text="You have trained today. Well done." />}
      <SessionCard session={session} unit={unit} heading={heading} />
      <Button kind="primary" label="Start session" onPress={() => onStart(session)} />
    </Column>
  );
}

function Coached({ coaching, trainer, done }: { coaching: Coaching; trainer: Named; done: DoneDates }): ReactElement {
  const { plan, unit, sharesLogs } = coaching;
  const [workout, setWorkout] = useState<WorkoutDraft>();
  const share = useAction((shareWithTrainer: boolean) =>
    http.PATCH('/api/me/progress/profile', { body: { shareWithTrainer } }),
  );
  const planned = plan && { plan, unit, done, onStart: (session: PlannedSession) => setWorkout(workoutOf(session)) };
  return (
    <>
      <Split>
        <Column gap={24}>
          {planned ? (
            <NextSession {...planned} />
          ) : (
            <Banner text={`${trainer.firstName} has not written your plan yet. Say hello meanwhile.`} />
          )}
          <ChatLink always />
          {planned && <PlanWeeks {...planned} />}
        </Column>
        <Column gap={24}>
          <Section title="Progress results">
            <Results coaching={coaching} />
          </Section>
          <Card>
            <Toggle
              label={`Share my logs with ${trainer.firstName}`}
              detail="Your workouts and your latest weight. Never your meals."
              value={sharesLogs}
              onChange={share.run}
            />
          </Card>
        </Column>
      </Split>
      {workout && <WorkoutSheet workout={workout} onClose={() => setWorkout(undefined)} />}
    </>
  );
}

export function TrainerScreen(): ReactElement {
  const query = useCoaching(useSignedIn().me.id);
  // These include the workouts that are still queued on this device.
  const logs = useLogs('workout').items;
  // The tutorials are asked for beside the plan, not after it.
  useVideos();
  return (
    <Screen
      title="Trainer"
      wide={Boolean(query.data?.trainer)}
      actions={<Button kind="quiet" label="Videos" icon={PlayIcon} onPress={() => router.push('/videos')} />}
    >
      <QueryView query={query}>
        {(coaching) =>
          coaching.trainer ? (
            <Coached
              coaching={coaching}
              trainer={coaching.trainer}
              done={doneDates([...coaching.performed, ...logs])}
            />
          ) : (
            <EmptyState
              icon={DumbbellIcon}
              title="No trainer assigned — book personal training"
              detail="Buying a training package assigns your trainer."
            >
              <Button
                kind="primary"
                label="See programs"
                onPress={() => switchTo('/book?what=programs&kind=training')}
              />
            </EmptyState>
          )
        }
      </QueryView>
    </Screen>
  );
}
