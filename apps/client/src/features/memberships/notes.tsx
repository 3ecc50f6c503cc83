import { formatDate } from '@club/domain/format/time';
import { noteInput } from '@club/domain/memberships/schemas';
import TrashIcon from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { api, http } from '@/core/api/client';
import { withId } from '@/core/url-state';
import { Button, IconButton } from '@/ui/button';
import { Form } from '@/ui/form/form';
import { TextField } from '@/ui/form/text-fields';
import { Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { askFirst } from '@/ui/overlay-store';
import { PagedGroup } from '@/ui/paged-group';
import { onePage } from '@/ui/paged-list';
import { Sheet } from '@/ui/sheet';
import { useAction } from '@/ui/use-action';

export function Notes({ memberId }: { memberId: string }): ReactElement {
  const query = api.useQuery('get', '/api/members/{id}/notes', withId(memberId));
  const [adding, setAdding] = useState(false);
  const close = (): void => setAdding(false);
  const remove = useAction(
    async (noteId: string) =>
      (await askFirst({ title: 'Delete this note?', confirm: 'Delete', danger: true })) &&
      http.DELETE('/api/notes/{id}', withId(noteId)),
  );
  return (
    <Section title="Notes" action={<Button kind="quiet" label="Add a note" onPress={() => setAdding(true)} />}>
      <PagedGroup
        query={onePage(query, query.data?.items)}
        empty="No notes yet."
        row={({ id, body, author, createdAt }) => (
          <ListRow
            key={id}
            title={body}
            detail={`${author} · ${formatDate(createdAt)}`}
            action={<IconButton label="Delete this note" icon={TrashIcon} onPress={() => remove.run(id)} />}
          />
        )}
      />
      {adding && (
        <Sheet title="Add a note" onClose={close}>
          <Form
            schema={noteInput}
            initial={{ body: '' }}
            submit="Save note"
            onSubmit={(body) => http.POST('/api/members/{id}/notes', { ...withId(memberId), body }).then(close)}
          >
            <TextField
              name="body"
              label="Note"
              hint="For staff. It is also in the data that the member can download."
              multiline
            />
          </Form>
        </Sheet>
      )}
    </Section>
  );
}
