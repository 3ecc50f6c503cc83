import { countOf, fullName } from '@club/domain/format/names';
import { formatWhen } from '@club/domain/format/time';
import { lessonInput } from '@club/domain/programs/schemas';
import { addDays } from '@club/domain/time/plain-date';
import { router } from 'expo-router';
import ClockIcon from 'lucide-react-native/icons/clock';
import DumbbellIcon from 'lucide-react-native/icons/dumbbell';
import { type ReactElement, useState } from 'react';
import { api, http, type Schemas } from '@/core/api/client';
import { useNow, useToday } from '@/core/clock';
import { newId } from '@/core/new-id';
import { useSignedIn } from '@/core/signed-in';
import { useSubject } from '@/core/subject';
import { withId } from '@/core/url-state';
import { useCourtChoices } from '@/features/courts/public';
import { Button } from '@/ui/button';
import { SelectField } from '@/ui/form/choice-fields';
import { Form } from '@/ui/form/form';
import { NumberField } from '@/ui/form/text-fields';
import { DateTimeField } from '@/ui/form/time-fields';
import { Group, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { askFirst } from '@/ui/overlay-store';
import { Screen } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { EmptyState, QueryView } from '@/ui/states';
import { useAction } from '@/ui/use-action';

type Pack = Schemas['Pack'];

function LessonSheet({ pack, onClose }: { pack: Pack; onClose(): void }): ReactElement {
  const [id] = useState(newId);
  const courts = useCourtChoices();
  const initial = { id, startsAt: `${addDays(useToday(), 1)}T10:00`, durationMin: 60, courtId: null };
  return (
    <Sheet title={`Lesson for ${pack.member.firstName}`} onClose={onClose}>
      <Form
        schema={lessonInput}
        initial={initial}
        submit="Schedule lesson"
        onSubmit={(body) => http.POST('/api/packs/{id}/lessons', { ...withId(pack.id), body }).then(onClose)}
      >
        <DateTimeField name="startsAt" label="Starts" />
        <NumberField name="durationMin" label="Minutes" />
        <SelectField name="courtId" label="Court" choices={[{ value: null, label: 'No court' }, ...courts]} />
      </Form>
    </Sheet>
  );
}

function PackCard({ pack }: { pack: Pack }): ReactElement {
  const { me } = useSignedIn();
  const [today, now] = [useToday(), useNow()];
  const [scheduling, setScheduling] = useState(false);
  const own = pack.member.id === useSubject().subject.id;
  const cancel = useAction(async ({ id, freeCancelUntil: deadline }: Pack['lessons'][number]) => {
    const returned = (me.role === 'trainer' && !own) || now <= Date.parse(deadline);
    const mayReturn = !returned && me.role === 'staff';
    const message = returned
      ? 'The session goes back into the pack.'
      : `The deadline was ${formatWhen(deadline)}, so the session is used${mayReturn ? ' unless you give it back' : ''}.`;
    if (
      !(await askFirst({
        title: 'Cancel this lesson?',
        message,
        confirm: 'Cancel lesson',
        dismiss: 'Keep it',
        danger: true,
      }))
    )
      return;
    const giveBack =
      mayReturn &&
      (await askFirst({ title: 'Give the session back?', confirm: 'Give it back', dismiss: 'Count it as used' }));
    await http.DELETE('/api/lessons/{id}', { params: { path: { id }, query: { returnSession: String(giveBack) } } });
  });
  return (
    <Group>
      <ListRow
        title={own ? pack.title : `${fullName(pack.member)} · ${pack.title}`}
        detail={[`${pack.left} of ${countOf(pack.sessions, 'session')} left`, pack.trainerName]
          .filter(Boolean)
          .join(' · ')}
        action={
          (me.role === 'staff' || !own) &&
          pack.left > 0 && <Button kind="quiet" label="Schedule" onPress={() => setScheduling(true)} />
        }
      />
      {pack.lessons.map((lesson) => (
        <ListRow
          key={lesson.id}
          icon={ClockIcon}
          title={formatWhen(lesson.startsAt, today)}
          detail={lesson.place}
          action={
            <Button
              kind="quiet"
              label="Cancel"
              name={`Cancel the lesson of ${formatWhen(lesson.startsAt)}`}
              onPress={() => cancel.run(lesson)}
            />
          }
        />
      ))}
      {scheduling && <LessonSheet pack={pack} onClose={() => setScheduling(false)} />}
    </Group>
  );
}

export function MemberPacks({ memberId }: { memberId: string }): ReactElement | null {
  const packs = api.useQuery('get', '/api/packs', { params: { query: { memberId } } }).data?.items ?? [];
  return packs.length === 0 ? null : (
    <Section title="Packs">
      {packs.map((pack) => (
        <PackCard key={pack.id} pack={pack} />
      ))}
    </Section>
  );
}

/** One's own packs and, for a trainer, their clients'. */
export function PacksScreen(): ReactElement {
  return (
    <Screen title="Packs and lessons" back="/account">
      <QueryView query={api.useQuery('get', '/api/packs', { params: { query: { memberId: useSubject().memberId } } })}>
        {({ items }) =>
          items.length > 0 ? (
            items.map((pack) => <PackCard key={pack.id} pack={pack} />)
          ) : (
            <EmptyState
              icon={DumbbellIcon}
              title="No packs"
              detail="Lessons and training are bought as packs of sessions."
            >
              <Button label="See programs" onPress={() => router.push('/book?what=programs')} />
            </EmptyState>
          )
        }
      </QueryView>
    </Screen>
  );
}
