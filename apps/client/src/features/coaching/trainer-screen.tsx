import { fullName, type Named } from '@club/domain/format/names';
import { router } from 'expo-router';
import DumbbellIcon from 'lucide-react-native/icons/dumbbell';
import PlayIcon from 'lucide-react-native/icons/play';
import { type ReactElement, useState } from 'react';
import { http } from '@/core/api/client';
import { useToday } from '@/core/clock';
import { useSignedIn } from '@/core/signed-in';
import { switchTo } from '@/core/switch-to';
import { useLogs, type WorkoutDraft, WorkoutSheet } from '@/features/tracking/public';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Card, Column, Section, Split } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { EmptyState, QueryView } from '@/ui/states';
import { Toggle } from '@/ui/toggle';
import { useAction } from '@/ui/use-action';
import { ChatLink } from './chat-link';
import { PlanWeeks, type Session, SessionCard } from './plan-view';
import { type Coaching, useCoaching, useUnreadMessages } from './queries';
import { Results } from './results';

function workoutFrom({ id, name, exercises }: Session): WorkoutDraft {
  return {
    title: name,
    planSessionId: id,
    exercises: exercises.map(({ sets, reps, weightKg, ...exercise }) => ({
      name: exercise.name,
      note: exercise.notes,
      sets: Array.from({ length: sets }, () => ({ reps, weightKg })),
    })),
  };
}

function Coached({ coaching, trainer }: { coaching: Coaching; trainer: Named }): ReactElement {
  const { member, plan, unit, performed, sharesLogs } = coaching;
  const today = useToday();
  const [workout, setWorkout] = useState<WorkoutDraft>();
  const share = useAction((shareWithTrainer: boolean) =>
    http.PATCH('/api/me/progress/profile', { body: { shareWithTrainer } }),
  );
  const done = new Map(
    [...performed, ...useLogs('workout').items].map(({ planSessionId, date }) => [planSessionId, date]),
  );
  const next = plan?.weeks.flatMap(({ sessions }) => sessions).find(({ id }) => !done.has(id));
  const start = (session: Session): void => setWorkout(workoutFrom(session));
  return (
    <>
      <Split>
        <Column gap={24}>
          {next && (
            <Section title={[...done].some(([id, date]) => id && date === today) ? 'Next session' : 'Today’s session'}>
              <SessionCard session={next} unit={unit} doneOn={undefined} />
              <Button kind="primary" label="Start session" onPress={() => start(next)} />
            </Section>
          )}
          {!next && (
            <Banner
              tone={plan ? 'brand' : 'muted'}
              text={
                plan
                  ? 'You have done every session of this plan.'
                  : `${trainer.firstName} has not written your plan yet. Say hello meanwhile.`
              }
            />
          )}
          <ChatLink
            memberId={member.id}
            title={`Message ${fullName(trainer)}`}
            unread={useUnreadMessages().fromTrainer}
          />
          {plan && (
            <Section title={plan.title}>
              <PlanWeeks
                plan={plan}
                unit={unit}
                done={done}
                actionFor={(session) => (
                  <Button kind="quiet" label="Start" name={`Start ${session.name}`} onPress={() => start(session)} />
                )}
              />
            </Section>
          )}
        </Column>
        <Column gap={24}>
          <Results coaching={coaching} />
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
  return (
    <Screen
      title="Trainer"
      wide={Boolean(query.data?.trainer)}
      actions={<Button kind="quiet" label="Videos" icon={PlayIcon} onPress={() => router.push('/videos')} />}
    >
      <QueryView query={query}>
        {(coaching) =>
          coaching.trainer ? (
            <Coached coaching={coaching} trainer={coaching.trainer} />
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
