import { getDocumentAsync } from 'expo-document-picker';
import { bytesAt } from './file-bytes';

export async function pickFile(): Promise<{ name: string; bytes: ArrayBuffer } | undefined> {
  const [file] = (await getDocumentAsync({ base64: false })).assets ?? [];
  return file && { name: file.name, bytes: await bytesAt(file.uri) };
}
