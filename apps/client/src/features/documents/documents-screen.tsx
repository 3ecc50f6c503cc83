import { DOCUMENT_KINDS, DOCUMENT_TITLES, type DocumentKind, documentInput } from '@club/domain/documents/schemas';
import { formatDate } from '@club/domain/format/time';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import { type ReactElement, useState } from 'react';
import { http } from '@/core/api/client';
import { Button } from '@/ui/button';
import { Form } from '@/ui/form/form';
import { TextField } from '@/ui/form/text-fields';
import { Group } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { useDocument } from './legal-screen';

function DocumentRow({ kind }: { kind: DocumentKind }): ReactElement {
  const current = useDocument(kind).data;
  const [editing, setEditing] = useState(false);
  const close = (): void => setEditing(false);
  const unpublished =
    kind === 'waiver'
      ? 'None yet, so nobody is asked to sign'
      : 'The starting text. Have it checked, and make it your own';
  return (
    <>
      <ListRow
        icon={FileTextIcon}
        title={DOCUMENT_TITLES[kind]}
        detail={
          current &&
          (current.publishedAt ? `Version ${current.version}, ${formatDate(current.publishedAt)}` : unpublished)
        }
        action={
          <Button kind="quiet" label="Edit" name={`Edit ${DOCUMENT_TITLES[kind]}`} onPress={() => setEditing(true)} />
        }
      />
      {editing && current && (
        <Sheet title={DOCUMENT_TITLES[kind]} onClose={close}>
          <Form
            schema={documentInput}
            initial={current}
            submit="Publish"
            onSubmit={(body) => http.PUT('/api/documents/{kind}', { params: { path: { kind } }, body }).then(close)}
          >
            <TextField
              name="body"
              label="Text"
              multiline
              style={{ minHeight: 380 }}
              hint={
                kind === 'waiver'
                  ? 'Any change is a new version, which everyone is asked to sign.'
                  : 'Anyone can read this, without signing in.'
              }
            />
          </Form>
        </Sheet>
      )}
    </>
  );
}

export function DocumentsScreen(): ReactElement {
  return (
    <Screen title="Waiver and policies" back="/manage" inSidebar>
      <Group>
        {DOCUMENT_KINDS.map((kind) => (
          <DocumentRow key={kind} kind={kind} />
        ))}
      </Group>
    </Screen>
  );
}
