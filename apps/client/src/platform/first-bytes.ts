import { File, FileMode } from 'expo-file-system';

/** The start of a local file, without reading the rest. */
export function firstBytes(uri: string, count: number): Promise<Uint8Array> {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    return Promise.resolve(handle.readBytes(count));
  } finally {
    handle.close();
  }
}
