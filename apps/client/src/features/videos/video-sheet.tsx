import { readDecimal, rounded } from '@club/domain/format/numbers';
import { EQUIPMENT, VIDEO_CATEGORIES } from '@club/domain/videos/exercises';
import {
  LARGEST_VIDEO_MB,
  linkedVideo,
  type VideoDetails,
  videoChanges,
  videoDetails,
} from '@club/domain/videos/schemas';
import UploadIcon from 'lucide-react-native/icons/upload';
import { type ReactElement, useState } from 'react';
import { http, upload } from '@/core/api/client';
import { uploadFile } from '@/core/api/upload-file';
import { withId } from '@/core/url-state';
import { type PickedFile, pickVideo } from '@/platform/pick-file';
import { pickPhoto } from '@/platform/pick-photo';
import { Button } from '@/ui/button';
import { choicesOf, Segmented } from '@/ui/choices';
import { MultiSelectField, SelectField } from '@/ui/form/choice-fields';
import { Field } from '@/ui/form/field';
import { Form, useFormValue } from '@/ui/form/form';
import { NumberField, type Numeric, TextField } from '@/ui/form/text-fields';
import { askFirst, toast } from '@/ui/overlay-store';
import { ProgressBar } from '@/ui/progress-bar';
import { Sheet } from '@/ui/sheet';
import { useAction } from '@/ui/use-action';
import type { Video } from './queries';

const BLANK = { title: '', category: 'strength' as const, equipment: [] };
const MINUTES: Numeric = {
  inputMode: 'decimal',
  read: (text) => Math.round((readDecimal(text) ?? 0) * 60) || undefined,
  show: (seconds) => String(rounded(seconds / 60, 2)),
};

function DetailFields({ linked }: { linked: boolean }): ReactElement {
  return (
    <>
      <TextField name="title" label="Title" />
      {linked && (
        <TextField
          name="url"
          label="Address"
          hint="The https:// address of an MP4 file, not of a page that shows one."
          inputMode="url"
          autoCapitalize="none"
        />
      )}
      {linked && <NumberField name="durationSec" label="Length in minutes" as={MINUTES} />}
      <SelectField name="category" label="Category" choices={choicesOf(VIDEO_CATEGORIES)} />
      <MultiSelectField name="equipment" label="Equipment" choices={choicesOf(EQUIPMENT)} />
    </>
  );
}

function FileField({ file, onPick }: { file: PickedFile | undefined; onPick(file: PickedFile): void }): ReactElement {
  const [title, setTitle] = useFormValue<string>('title');
  async function choose(): Promise<void> {
    const picked = await pickVideo();
    if (!picked) return;
    if (picked.size > LARGEST_VIDEO_MB * 1024 * 1024) return toast(`This file is larger than ${LARGEST_VIDEO_MB} MB.`);
    onPick(picked);
    if (!title) setTitle(picked.name.replace(/\.\w+$/, ''));
  }
  return (
    <Field
      name="file"
      label="File"
      hint={`MP4 in H.264, up to ${LARGEST_VIDEO_MB} MB. Only signed-in members can watch it.`}
    >
      <Button label={file?.name ?? 'Choose a file'} icon={UploadIcon} onPress={choose} />
    </Field>
  );
}

function UploadForm({ onSaved }: { onSaved(): void }): ReactElement {
  const [file, setFile] = useState<PickedFile>();
  const [progress, setProgress] = useState<number>();
  async function send({ equipment, ...details }: VideoDetails): Promise<void> {
    if (!file) throw new Error('Choose a file first.');
    await uploadFile(
      `/api/video-uploads?${new URLSearchParams({ ...details, equipment: equipment.join() })}`,
      file,
      setProgress,
    ).finally(() => setProgress(undefined));
    onSaved();
  }
  return (
    <Form schema={videoDetails} initial={BLANK} submit="Upload video" onSubmit={send}>
      <FileField file={file} onPick={setFile} />
      <DetailFields linked={false} />
      {progress !== undefined && <ProgressBar label="Upload" fraction={progress} />}
    </Form>
  );
}

function EditForm({ video, onSaved }: { video: Video; onSaved(): void }): ReactElement {
  const linked = video.source === 'link';
  const thumbnail = useAction(async () => {
    const picture = await pickPhoto('library');
    if (picture && picture !== 'denied')
      await upload('PUT', `/api/videos/${video.id}/thumbnail`, picture).then(() => toast('Thumbnail saved'));
  });
  const remove = useAction(async () => {
    if (
      await askFirst({
        title: `Remove ${video.title}?`,
        message: 'Plans that use it keep the exercise, without a tutorial.',
        confirm: 'Remove',
        danger: true,
      })
    )
      await http.DELETE('/api/videos/{id}', withId(video.id)).then(onSaved);
  });
  return (
    <>
      <Form
        schema={videoChanges}
        initial={{ ...video, url: linked ? video.url : undefined }}
        submit="Save video"
        onSubmit={(body) => http.PUT('/api/videos/{id}', { ...withId(video.id), body }).then(onSaved)}
      >
        <DetailFields linked={linked} />
      </Form>
      <Button label="Choose a thumbnail" busy={thumbnail.busy} onPress={thumbnail.run} />
      <Button kind="danger" label="Remove this video" onPress={remove.run} />
    </>
  );
}

export function VideoSheet({ video, onClose }: { video: Video | undefined; onClose(): void }): ReactElement {
  const [how, setHow] = useState<'upload' | 'address'>('upload');
  function added(): void {
    toast('Video added');
    onClose();
  }
  if (video)
    return (
      <Sheet title="Edit video" onClose={onClose}>
        <EditForm video={video} onSaved={onClose} />
      </Sheet>
    );
  return (
    <Sheet title="Add a video" onClose={onClose}>
      <Segmented
        label="How to add it"
        choices={choicesOf(['upload', 'address'] as const)}
        value={how}
        onChange={setHow}
      />
      {how === 'upload' ? (
        <UploadForm onSaved={added} />
      ) : (
        <Form
          schema={linkedVideo}
          initial={{ ...BLANK, url: '' }}
          submit="Add video"
          onSubmit={(body) => http.POST('/api/videos', { body }).then(added)}
        >
          <DetailFields linked />
        </Form>
      )}
    </Sheet>
  );
}
