import type { LogKind } from '@club/domain/tracking/kinds';
import type { LogInputs } from '@club/domain/tracking/schemas';
import { type ReactElement, type ReactNode, useState } from 'react';
import type { z } from 'zod';
import { queueLog, unqueueLog } from '@/core/log-queue';
import { newId } from '@/core/new-id';
import { useSignedIn } from '@/core/signed-in';
import { Badge } from '@/ui/badge';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Form } from '@/ui/form/form';
import { Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { toast } from '@/ui/overlay-store';
import { Sheet } from '@/ui/sheet';
import type { Log } from './queries';

export interface LogActions<Kind extends LogKind> {
  save(id: string, body: LogInputs[Kind]): Promise<void>;
  remove(log: Log<Kind>): Promise<void>;
}

export function useLogActions<Kind extends LogKind>(kind: Kind): LogActions<Kind> {
  const { me } = useSignedIn();
  const save = (id: string, body: LogInputs[Kind]): Promise<void> => queueLog(me.id, { kind, id, body });
  return {
    save,
    async remove(log) {
      await queueLog(me.id, { kind, id: log.id, body: null });
      toast({ text: 'Deleted', action: { label: 'Undo', onPress: () => save(log.id, { ...log, queued: undefined }) } });
    },
  };
}

export function LogRow({
  log,
  title,
  detail,
  action,
  onEdit,
}: {
  log: Log<LogKind>;
  title: string;
  detail: string;
  action?: ReactNode;
  onEdit(): void;
}): ReactElement {
  const { me } = useSignedIn();
  const refusal = log.queued?.refusal;
  return (
    <Column>
      <ListRow
        title={title}
        detail={detail}
        action={action}
        onPress={onEdit}
        trailing={
          log.queued && <Badge label={refusal ? 'Not saved' : 'Pending'} tone={refusal ? 'danger' : 'warning'} />
        }
      />
      {refusal && (
        <Banner tone="danger" text={refusal}>
          <Row>
            <Button label="Edit" onPress={onEdit} />
            <Button kind="quiet" label="Discard" onPress={() => unqueueLog(me.id, log.id)} />
          </Row>
        </Banner>
      )}
    </Column>
  );
}

/** The sheet of any log. One that exists can also be deleted. */
export function LogSheet<Kind extends LogKind>({
  kind,
  noun,
  schema,
  log,
  onClose,
  children,
}: {
  kind: Kind;
  noun: string;
  schema: z.ZodType<LogInputs[Kind], object>;
  log: Partial<Log<Kind>>;
  onClose(): void;
  children: ReactNode;
}): ReactElement {
  const { save, remove } = useLogActions(kind);
  const [id] = useState(log.id ?? newId);
  return (
    <Sheet title={`${log.id ? 'Edit' : 'Log'} ${noun}`} onClose={onClose}>
      <Form schema={schema} initial={log} submit={`Save ${noun}`} onSubmit={(body) => save(id, body).then(onClose)}>
        {children}
      </Form>
      {log.id && (
        <Button kind="danger" label={`Delete ${noun}`} onPress={() => remove(log as Log<Kind>).then(onClose)} />
      )}
    </Sheet>
  );
}
