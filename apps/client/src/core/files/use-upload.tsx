import { ApiError, NoConnection, putFile, readAnswer, type FileInfo } from '@safety/contract';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { v4 as uuid } from 'uuid';
import type { PickedUpload } from '../../platform/choose-upload';
import { uploadFrom } from '../../platform/file-storage';
import { Button, defineStrings, formatSize, Progress } from '../../ui';
import { useSync } from '../sync-context';

const useStrings = defineStrings('upload', {
  uploading: 'Uploading: {{done}} of {{size}}',
  cancel: 'Cancel upload',
  broke: 'The upload did not finish. What you entered is kept, so you can try again.',
});

interface Upload {
  /** A file that has arrived already is not sent again. */
  send: (file: PickedUpload) => Promise<FileInfo>;
  /** Rethrows. The server may erase a file that it refuses, so another try must send it again. */
  forgetIfRefused: (error: unknown) => never;
  /** For `useForm`. */
  explain: (error: unknown) => string | undefined;
  /** These two are undefined unless a file is on its way. */
  progress: ReactNode;
  cancelButton: ReactNode;
}

/** For office work: sends a file straight from where it lies, without a copy in the outbox. */
export function useUpload(): Upload {
  const t = useStrings();
  const { files } = useSync();
  const [sending, setSending] = useState<{ done: number; size: number }>();
  const [arrived] = useState(() => new Map<string, FileInfo>());
  const abort = useRef<AbortController>(undefined);
  useEffect(() => () => abort.current?.abort(), []);

  async function send({ uri, size }: PickedUpload): Promise<FileInfo> {
    const known = arrived.get(uri);
    if (known) return known;
    const report = (done: number): void => setSending({ done, size });
    report(0);
    abort.current = new AbortController();
    const answer = await files
      .transfer(putFile, uuid(), (transfer) => uploadFrom(uri, transfer), report, abort.current)
      .finally(() => setSending(undefined));
    const file = readAnswer(putFile.response, answer);
    arrived.set(uri, file);
    return file;
  }

  return {
    send,
    forgetIfRefused(error) {
      if (error instanceof ApiError && !error.isTemporary) arrived.clear();
      throw error;
    },
    explain: (error) => (error instanceof NoConnection ? t('broke') : undefined),
    progress: sending && (
      <Progress
        label={t('uploading', { done: formatSize(sending.done), size: formatSize(sending.size) })}
        fraction={sending.done / (sending.size || 1)}
      />
    ),
    cancelButton: sending && (
      <Button grow label={t('cancel')} onPress={() => abort.current?.abort()} />
    ),
  };
}
