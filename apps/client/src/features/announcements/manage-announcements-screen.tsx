import { type AnnouncementInput, announcementInput } from '@club/domain/announcements/schemas';
import { capitalise } from '@club/domain/format/names';
import { formatWhen } from '@club/domain/format/time';
import { addDays } from '@club/domain/time/plain-date';
import MegaphoneIcon from 'lucide-react-native/icons/megaphone';
import PlusIcon from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { api, http, PAGED, type Schemas } from '@/core/api/client';
import { useNow, useToday } from '@/core/clock';
import { withId } from '@/core/url-state';
import { Badge } from '@/ui/badge';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { OptionalPart, ToggleField } from '@/ui/form/choice-fields';
import { Form, useFormValue } from '@/ui/form/form';
import { TextField } from '@/ui/form/text-fields';
import { DateTimeField } from '@/ui/form/time-fields';
import { ListRow } from '@/ui/list-row';
import { askFirst } from '@/ui/overlay-store';
import { PagedList } from '@/ui/paged-list';
import { Screen } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { EmptyState } from '@/ui/states';
import type { Tone } from '@/ui/theme';
import { useAction } from '@/ui/use-action';

type Announcement = Schemas['Announcement'];

const TONES: Record<Announcement['state'], Tone> = { scheduled: 'warning', live: 'brand', expired: 'muted' };

function Reach(): ReactElement | null {
  const [push] = useFormValue<boolean>('push');
  const [marketing] = useFormValue<boolean>('marketing');
  const audience = api.useQuery(
    'get',
    '/api/announcement-audience',
    { params: { query: { marketing: String(marketing) } } },
    { enabled: push },
  ).data;
  if (!push) return null;
  const [inbox, pushed, mailed, texted] = [audience?.inbox, audience?.push, audience?.email, audience?.sms].map(
    (count) => count?.toLocaleString('en-US') ?? '…',
  );
  return (
    <>
      <ToggleField
        name="marketing"
        label="This is a promotion"
        hint="Only members who opted in to marketing get it by push, e-mail or SMS."
      />
      <Banner text={`Audience: ${inbox} in the inbox, ${pushed} by push, ${mailed} by e-mail and ${texted} by SMS.`} />
    </>
  );
}

function AnnouncementSheet({
  announcement,
  onClose,
}: {
  announcement: Announcement | undefined;
  onClose(): void;
}): ReactElement {
  const today = useToday();
  const save = (body: AnnouncementInput) =>
    (announcement
      ? http.PUT('/api/announcements/{id}', { ...withId(announcement.id), body })
      : http.POST('/api/announcements', { body })
    ).then(onClose);
  const remove = useAction(async ({ id }: Announcement) => {
    if (
      await askFirst({
        title: 'Delete this announcement?',
        message: 'It also leaves members’ inboxes.',
        confirm: 'Delete',
        danger: true,
      })
    )
      await http.DELETE('/api/announcements/{id}', withId(id)).then(onClose);
  });
  const now = useNow();
  const expire = useAction((live: Announcement) =>
    save({ ...live, expiresAt: new Date(Math.max(now, Date.parse(live.publishedAt))).toISOString() }),
  );
  return (
    <Sheet title={announcement ? 'Edit announcement' : 'New announcement'} onClose={onClose}>
      <Form
        schema={announcementInput}
        initial={announcement ?? { title: '', body: '', push: false, marketing: false }}
        submit={announcement ? 'Save' : 'Publish'}
        onSubmit={save}
      >
        <TextField name="title" label="Title" />
        <TextField name="body" label="Message" multiline />
        {announcement && announcement.state !== 'scheduled' ? null : (
          <OptionalPart name="publishedAt" label="Schedule for later" whenOn={`${addDays(today, 1)}T09:00`}>
            <DateTimeField name="publishedAt" label="Publish" />
          </OptionalPart>
        )}
        <OptionalPart name="expiresAt" label="Expire" whenOn={`${addDays(today, 7)}T09:00`}>
          <DateTimeField name="expiresAt" label="Expires" />
        </OptionalPart>
        {announcement?.pushSent ? (
          <Banner text="Members have been notified. An announcement is pushed only once." />
        ) : (
          <>
            <ToggleField name="push" label="Notify members" hint="By push, e-mail and SMS, as each has chosen." />
            <Reach />
          </>
        )}
      </Form>
      {announcement?.state === 'live' && (
        <Button label="Expire now" busy={expire.busy} onPress={() => expire.run(announcement)} />
      )}
      {announcement && (
        <Button kind="danger" label="Delete this announcement" onPress={() => remove.run(announcement)} />
      )}
    </Sheet>
  );
}

export function ManageAnnouncementsScreen(): ReactElement {
  const today = useToday();
  const query = api.useInfiniteQuery('get', '/api/announcements/all', {}, PAGED);
  const [editing, setEditing] = useState<{ announcement?: Announcement }>();
  return (
    <Screen
      title="Announcements"
      back="/manage"
      inSidebar
      fill
      actions={
        <Button kind="primary" label="New" name="New announcement" icon={PlusIcon} onPress={() => setEditing({})} />
      }
    >
      <PagedList
        query={query}
        keyOf={({ id }) => id}
        row={(announcement) => (
          <ListRow
            title={announcement.title}
            detail={`${formatWhen(announcement.publishedAt, today)}${announcement.pushSent ? ' · members notified' : ''}`}
            trailing={<Badge label={capitalise(announcement.state)} tone={TONES[announcement.state]} />}
            onPress={() => setEditing({ announcement })}
          />
        )}
        empty={
          <EmptyState
            icon={MegaphoneIcon}
            title="No announcements"
            detail="Tell members about events, works and changes."
          />
        }
      />
      {editing && <AnnouncementSheet announcement={editing.announcement} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
