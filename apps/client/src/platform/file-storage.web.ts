import { NoConnection, readAnswer, type RawAnswer } from '@safety/contract';
import type { FileStorage, Transfer } from '@safety/sync';
import { z } from 'zod';
import { openKeyValues } from './key-values.web';

const blobsOf = (userId: string): ReturnType<typeof openKeyValues<Blob>> =>
  openKeyValues(`files-${userId}`);

/** Unlike fetch, XMLHttpRequest reports an upload's progress. */
async function exchange(
  method: string,
  { url, headers, signal, onProgress }: Transfer,
  body?: Blob,
): Promise<{ status: number; blob: Blob }> {
  if (signal.aborted) throw new NoConnection();
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(method, url);
    request.responseType = 'blob';
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    (body ? request.upload : request).onprogress = ({ loaded }) => onProgress(loaded);
    request.onload = () => resolve({ status: request.status, blob: request.response as Blob });
    request.onerror = request.onabort = () => reject(new NoConnection());
    signal.addEventListener('abort', () => request.abort());
    request.send(body);
  });
}

const blobAt = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

async function uploadBlob(body: Blob | undefined, transfer: Transfer): Promise<RawAnswer> {
  const { status, blob } = await exchange('PUT', transfer, body);
  return { status, body: await blob.text() };
}

export async function uploadFrom(uri: string, transfer: Transfer): Promise<RawAnswer> {
  return uploadBlob(await blobAt(uri), transfer);
}

/** The browser writes a large answer to its disk as it arrives, so it is never held in memory. */
export async function downloadBlob(size: number, transfer: Transfer): Promise<Blob> {
  const { status, blob } = await exchange('GET', transfer);
  // Throws the server's refusal, or NoConnection for a Wi-Fi portal's page.
  if (status !== 200) readAnswer(z.never(), { status, body: await blob.text() });
  if (blob.size !== size) throw new NoConnection();
  return blob;
}

export function openFileStorage(userId: string): FileStorage {
  const blobs = blobsOf(userId);
  return {
    async add(key, source, type) {
      const part = typeof source === 'string' ? await blobAt(source) : new Uint8Array(source);
      const blob = new Blob([part], { type });
      await blobs.write([[key, blob]]);
      return blob.size;
    },
    has: async (key) => (await blobs.get(key)) !== undefined,
    remove: (key) => blobs.write([[key, null]]),
    upload: async (key, transfer) => uploadBlob(await blobs.get(key), transfer),
    download: async ({ key, size }, transfer) =>
      blobs.write([[key, await downloadBlob(size, transfer)]]),
  };
}

export async function lendFile(
  userId: string,
  key: string,
): Promise<{ uri: string; release(): void }> {
  const blobs = blobsOf(userId);
  const blob = await blobs.get(key).finally(() => blobs.close());
  if (!blob) throw new Error('The file is not on this device.');
  const uri = URL.createObjectURL(blob);
  return { uri, release: () => URL.revokeObjectURL(uri) };
}
