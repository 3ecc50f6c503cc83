import { fullName } from '@club/domain/format/names';
import { router } from 'expo-router';
import ClipboardListIcon from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { api, PAGED } from '@/core/api/client';
import { useToday } from '@/core/clock';
import { useRouteId, useUrlState, withId } from '@/core/url-state';
import { useVideos } from '@/features/videos/public';
import { Button } from '@/ui/button';
import { choicesOf, Segmented } from '@/ui/choices';
import { Column, Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { EmptyState, QueryView } from '@/ui/states';
import { useIsDesktop } from '@/ui/theme';
import { Chat } from './chat';
import { describeClient } from './clients-screen';
import { PlanEditor } from './plan-editor';
import { doneDates, PlanWeeks } from './plan-view';
import { type Coaching, useCoaching } from './queries';
import { Results } from './results';
import { SharedLogs } from './shared-logs';

const RECORDS = ['plan', 'logs', 'results'];

function ClientPlan({ coaching: { member, plan, unit, performed, sharesLogs } }: { coaching: Coaching }): ReactElement {
  const edit = (): void => router.push(`/clients/${member.id}?view=edit`);
  return plan ? (
    <PlanWeeks
      plan={plan}
      unit={unit}
      done={sharesLogs ? doneDates(performed) : undefined}
      action={<Button label="Edit plan" onPress={edit} />}
    />
  ) : (
    <EmptyState icon={ClipboardListIcon} title="No plan yet" detail="Start with an empty week, or from a template.">
      <Button kind="primary" label="Write a plan" onPress={edit} />
    </EmptyState>
  );
}

/** A desktop has room to keep the chat beside the rest. */
function Client({ memberId }: { memberId: string }): ReactElement {
  const [today, desktop] = [useToday(), useIsDesktop()];
  const [wanted, setView] = useUrlState('view');
  const query = useCoaching(memberId);
  const client = api.useQuery('get', '/api/clients').data?.items.find(({ id }) => id === memberId);
  const chatTab = { value: 'chat', label: client?.unread ? `Chat (${client.unread})` : 'Chat' };
  const tabs = [...choicesOf(RECORDS), ...(desktop ? [] : [chatTab])];
  const view = tabs.find(({ value }) => value === wanted)?.value ?? 'plan';
  const workouts = api.useInfiniteQuery('get', '/api/coaching/{id}/workouts', withId(memberId), {
    ...PAGED,
    gcTime: 0,
    enabled: view === 'logs',
  });
  const chat = <Chat memberId={memberId} />;
  const records = (
    <ScrollView key={view} tabIndex={0} contentContainerStyle={{ paddingTop: 16, paddingBottom: 32 }}>
      <QueryView query={query}>
        {(coaching) => (
          <>
            {view === 'plan' && <ClientPlan coaching={coaching} />}
            {view === 'logs' && <SharedLogs coaching={coaching} workouts={workouts} />}
            {view === 'results' && <Results coaching={coaching} editable />}
          </>
        )}
      </QueryView>
    </ScrollView>
  );
  const person = query.data?.member ?? client;
  return (
    <Screen
      title={person ? fullName(person) : 'Client'}
      eyebrow={client && describeClient(client, today)}
      back="/clients"
      fill
      wide
    >
      <Row grow gap={32} style={{ alignItems: 'stretch' }}>
        <Column style={{ flex: 1.3 }}>
          <Segmented label="Client" choices={tabs} value={view} onChange={setView} />
          {view === 'chat' ? chat : records}
        </Column>
        {desktop && chat}
      </Row>
    </Screen>
  );
}

export function ClientScreen(): ReactElement {
  const [memberId, [view]] = [useRouteId(), useUrlState('view')];
  // A plan's tutorials are asked for beside it, not after it.
  useVideos();
  const Shown = view === 'edit' ? PlanEditor : Client;
  return <Shown key={memberId} memberId={memberId} />;
}
