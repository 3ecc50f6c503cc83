import { countOf } from '@club/domain/format/names';
import type { ImportOptions } from '@club/domain/member-import/schemas';
import { keepPreviousData, useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import FileSpreadsheetIcon from 'lucide-react-native/icons/file-spreadsheet';
import UploadIcon from 'lucide-react-native/icons/upload';
import { type ReactElement, useState } from 'react';
import { api, http, upload } from '@/core/api/client';
import { withId } from '@/core/url-state';
import { pickFile } from '@/platform/pick-file';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Card } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress-bar';
import { Screen } from '@/ui/screen';
import { EmptyState, QueryView } from '@/ui/states';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';
import { ImportReview } from './import-review';
import { ImportSummary } from './import-summary';

const POLL_MS = 400;

function Preview({ importId, onStarted }: { importId: string; onStarted(): void }): ReactElement {
  const [body, setBody] = useState<ImportOptions>({});
  // Working out a preview of a large file is not cheap, so it is done again only when the options change.
  const query = api.useQuery(
    'post',
    '/api/member-imports/{id}/preview',
    { ...withId(importId), body },
    { placeholderData: keepPreviousData, staleTime: 'static', gcTime: 0 },
  );
  const start = useAction(() =>
    http.POST('/api/member-imports/{id}/run', { ...withId(importId), body }).then(onStarted),
  );
  return (
    <QueryView query={query}>
      {(preview) => {
        const count = preview.created + preview.updated;
        return (
          <>
            {preview.problem ? <Banner tone="warning" text={preview.problem} /> : <ImportSummary report={preview} />}
            <ImportReview preview={preview} options={body} onChange={setBody} />
            <Button
              kind="primary"
              label={
                count > 0
                  ? `Import ${countOf(count, 'member')}`
                  : preview.problem
                    ? 'Answer the question above first'
                    : 'Nothing to change'
              }
              disabled={count === 0}
              busy={start.busy || query.isFetching}
              onPress={start.run}
            />
          </>
        );
      }}
    </QueryView>
  );
}

function Progress({ importId }: { importId: string }): ReactElement {
  const query = api.useQuery('get', '/api/member-imports/{id}', withId(importId), {
    refetchInterval: ({ state }) => state.data?.state !== 'done' && POLL_MS,
  });
  return (
    <QueryView query={query}>
      {({ progress, report }) =>
        report ? (
          <>
            <Banner tone="brand" text="Import finished. Activate members from their page, or at the desk." />
            <ImportSummary report={report} />
            <Button kind="primary" label="Open the directory" onPress={() => router.replace('/manage/members')} />
          </>
        ) : (
          <Card>
            <Text kind="strong">Importing…</Text>
            <ProgressBar label="Import" fraction={progress} />
            <Text kind="detail" tone="muted">
              It goes on if you leave this screen.
            </Text>
          </Card>
        )
      }
    </QueryView>
  );
}

export function ImportScreen(): ReactElement {
  const [file, setFile] = useState<{ id: string; name: string; started?: true }>();
  const send = useMutation({
    mutationFn: async ({ name, bytes }: { name: string; bytes: ArrayBuffer }) =>
      setFile({ name, id: (await upload<{ id: string }>('POST', '/api/member-imports', bytes)).id }),
  });
  const choose = (): unknown => pickFile().then((picked) => picked && send.mutate(picked));
  return (
    <Screen
      title="Import members"
      eyebrow={file?.name}
      back="/manage"
      inSidebar
      actions={file && <Button kind="quiet" label="Another file" busy={send.isPending} onPress={choose} />}
    >
      {send.error && <Banner tone="danger" text={send.error.message} />}
      {!file && (
        <EmptyState
          icon={FileSpreadsheetIcon}
          title="Bring in your member list"
          detail="A CSV or Excel file, as your old system exports it. You see a preview first, and nobody is invited or charged."
        >
          <Button kind="primary" label="Choose a file" icon={UploadIcon} busy={send.isPending} onPress={choose} />
        </EmptyState>
      )}
      {file &&
        (file.started ? (
          <Progress importId={file.id} />
        ) : (
          <Preview key={file.id} importId={file.id} onStarted={() => setFile({ ...file, started: true })} />
        ))}
    </Screen>
  );
}
