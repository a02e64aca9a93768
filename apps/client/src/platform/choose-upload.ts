import { getDocumentAsync } from 'expo-document-picker';

export interface PickedUpload {
  uri: string;
  name: string;
  size: number;
}

/** A file to send as it is, from where it lies. Null if the person backs out. */
export async function chooseUpload(types: readonly string[]): Promise<PickedUpload | null> {
  const file = (await getDocumentAsync({ type: [...types], base64: false })).assets?.[0];
  return file ? { uri: file.uri, name: file.name, size: file.size ?? 0 } : null;
}
