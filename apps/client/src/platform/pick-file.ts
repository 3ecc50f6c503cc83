import { getDocumentAsync } from 'expo-document-picker';
import { bytesAt } from './file-bytes';

export async function pickFile(): Promise<{ name: string; bytes: ArrayBuffer } | undefined> {
  const [file] = (await getDocumentAsync({ base64: false })).assets ?? [];
  return file && { name: file.name, bytes: await bytesAt(file.uri) };
}

export interface PickedFile {
  name: string;
  size: number;
  /** A browser's File, or the `{uri}` that React Native streams from storage. */
  body: Blob;
}

export async function pickVideo(): Promise<PickedFile | undefined> {
  const [picked] = (await getDocumentAsync({ base64: false, type: 'video/mp4' })).assets ?? [];
  return (
    picked && {
      name: picked.name,
      size: picked.size ?? 0,
      body: picked.file ?? ({ uri: picked.uri } as unknown as Blob),
    }
  );
}
