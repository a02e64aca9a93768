import { getDocumentAsync } from 'expo-document-picker';

export interface PickedZip {
  uri: string;
  name: string;
  size: number;
}

/** Null if the person backs out. */
export async function chooseZip(): Promise<PickedZip | null> {
  const type = ['application/zip', 'application/x-zip-compressed'];
  const file = (await getDocumentAsync({ type, base64: false })).assets?.[0];
  return file ? { uri: file.uri, name: file.name, size: file.size ?? 0 } : null;
}
