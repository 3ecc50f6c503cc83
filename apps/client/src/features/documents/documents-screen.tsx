import { DOCUMENT_KINDS, DOCUMENT_TITLES, type DocumentKind, documentInput } from '@club/domain/documents/schemas';
import { formatDate } from '@club/domain/format/time';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import { type ReactElement, useState } from 'react';
import { http, type Schemas } from '@/core/api/client';
import { Button } from '@/ui/button';
import { Form } from '@/ui/form/form';
import { TextField } from '@/ui/form/text-fields';
import { Column, Group } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { askFirst } from '@/ui/overlay-store';
import { Screen } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { QueryView } from '@/ui/states';
import { useDocument } from './legal-screen';

function DocumentRow({ kind, current }: { kind: DocumentKind; current: Schemas['Document'] }): ReactElement {
  const [editing, setEditing] = useState(false);
  const close = (): void => setEditing(false);
  const waiver = kind === 'waiver';
  const unpublished = waiver
    ? 'None yet, so nobody is asked to sign'
    : 'The starting text. Have it checked, and make it your own';
  async function publish(body: { body: string }): Promise<void> {
    const voidsSignatures = waiver && current.version > 0 && body.body !== current.body;
    const message = 'Everyone is asked to sign again, and is flagged at the desk until they have.';
    if (voidsSignatures && !(await askFirst({ title: 'Publish a new waiver?', message, confirm: 'Publish' }))) return;
    await http.PUT('/api/documents/{kind}', { params: { path: { kind } }, body });
    close();
  }
  return (
    <>
      <Group>
        <ListRow
          icon={FileTextIcon}
          title={DOCUMENT_TITLES[kind]}
          detail={current.publishedAt ? `Version ${current.version}, ${formatDate(current.publishedAt)}` : unpublished}
          href={`/legal/${kind}`}
          action={
            <Button kind="quiet" label="Edit" name={`Edit ${DOCUMENT_TITLES[kind]}`} onPress={() => setEditing(true)} />
          }
        />
      </Group>
      {editing && (
        <Sheet title={DOCUMENT_TITLES[kind]} onClose={close}>
          <Form schema={documentInput} initial={current} submit="Publish" onSubmit={publish}>
            <TextField
              name="body"
              label="Text"
              multiline
              style={{ minHeight: 380 }}
              hint={
                waiver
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

function Document({ kind }: { kind: DocumentKind }): ReactElement {
  return <QueryView query={useDocument(kind)}>{(current) => <DocumentRow kind={kind} current={current} />}</QueryView>;
}

export function DocumentsScreen(): ReactElement {
  return (
    <Screen title="Waiver and policies" back="/manage" inSidebar>
      <Column gap={8}>
        {DOCUMENT_KINDS.map((kind) => (
          <Document key={kind} kind={kind} />
        ))}
      </Column>
    </Screen>
  );
}
