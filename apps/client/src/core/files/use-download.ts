import { NoConnection, readAnswer, type Endpoint, type Input, type Parts } from '@safety/contract';
import type { Transfer } from '@safety/sync';
import { z } from 'zod';
import { saveFile } from '../../platform/save-file';
import { useSync } from '../sync-context';

function noConnection(cause?: unknown): never {
  throw new NoConnection(cause);
}

async function request(
  { method }: Endpoint,
  { body }: Parts,
  type: string,
  { url, headers, signal, onProgress }: Transfer,
): Promise<ReadableStream<Uint8Array>> {
  const response = await fetch(url, {
    method,
    headers: { ...headers, ...(body !== undefined && { 'content-type': 'application/json' }) },
    body: JSON.stringify(body),
    signal,
  }).catch(noConnection);
  if (!response.ok || !response.headers.get('content-type')?.startsWith(type)) {
    // Throws the server's refusal, or NoConnection for a Wi-Fi portal's page.
    readAnswer(z.never(), {
      status: response.status,
      body: await response.text().catch(noConnection),
    });
  }
  const reader = response.body?.getReader() ?? noConnection();
  let received = 0;
  return new ReadableStream({
    async pull(stream) {
      const { done, value } = await reader.read().catch(noConnection);
      if (done) return stream.close();
      onProgress((received += value.length));
      stream.enqueue(value);
    },
  });
}

type Download = <E extends Endpoint & { response: 'bytes' }>(
  endpoint: E,
  input: Input<E>,
  file: { name: string; type: string },
  watcher?: { onBytes?: (received: number) => void; abort?: AbortController },
) => Promise<void>;

/** Returns a function that hands an endpoint's answer to the person as a file, once all of it is here. */
export function useDownload(): Download {
  const { files } = useSync();
  return (endpoint, input, { name, type }, { onBytes, abort } = {}) => {
    const parts = input as Parts;
    const save = async (transfer: Transfer): Promise<void> =>
      saveFile(name, type, await request(endpoint, parts, type, transfer));
    return files.transfer(endpoint, parts, save, onBytes, abort);
  };
}
