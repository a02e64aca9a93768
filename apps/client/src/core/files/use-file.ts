import type { FileInfo } from '@safety/contract';
import { useEffect, useState } from 'react';
import { lendFile } from '../../platform/file-storage';
import type { Source } from '../../ui';
import { useMe } from '../account';
import { useIsOffline, useSync } from '../sync-context';

interface OpenFile extends Source<FileInfo & { uri: string }> {
  /** From 0 to 1 while the file is being downloaded. */
  progress?: number;
}

/** A file to show: from the device, or downloaded to it first. */
export function useFile(key: string): OpenFile {
  const { files } = useSync();
  const { id: userId } = useMe();
  const [attempt, setAttempt] = useState(0);
  const [state, setState] = useState<Partial<OpenFile> & { request?: string }>({});
  const request = `${key} ${attempt}`;

  // What failed is tried again when the connection returns.
  const offline = useIsOffline();
  const [wasOffline, setWasOffline] = useState(offline);
  if (offline !== wasOffline) {
    setWasOffline(offline);
    if (!offline && state.error) setAttempt(attempt + 1);
  }

  useEffect(() => {
    let wanted = true;
    const report = (news: Partial<OpenFile>): unknown => wanted && setState({ ...news, request });
    const lending = files
      .fetch(key, (progress) => report({ progress }))
      .then(async (file) => {
        const lent = await lendFile(userId, key);
        report({ data: { ...file, uri: lent.uri } });
        return lent;
      })
      .catch((error: unknown) => void report({ error }));
    return () => {
      wanted = false;
      void lending.then((lent) => lent?.release());
    };
  }, [files, userId, key, request]);

  return {
    data: undefined,
    ...(state.request === request && state),
    refetch: () => setAttempt(attempt + 1),
  };
}
