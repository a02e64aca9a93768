import { ApiError, putFile, readAnswer } from '@safety/contract';
import { useEffect, useRef, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { useSync } from '../../../core';
import type { PickedZip } from '../../../platform/choose-zip';
import { uploadFrom } from '../../../platform/shelf';

interface PackageUpload {
  sentBytes: number;
  /** Answers the file's key. A zip that has arrived already is not sent again. */
  send: (zip: PickedZip) => Promise<string>;
  cancel: () => void;
  /** Rethrows. The server erases a package that it refuses, so another try must send it again. */
  forgetIfRefused: (error: unknown) => never;
}

/** Sends a zip straight from where it lies: a package is too large to copy into the outbox. */
export function usePackageUpload(): PackageUpload {
  const { files } = useSync();
  const [sentBytes, setSentBytes] = useState(0);
  const [keys] = useState(() => new Map<string, string>());
  const abort = useRef<AbortController>(undefined);
  useEffect(() => () => abort.current?.abort(), []);

  async function send(zip: PickedZip): Promise<string> {
    const known = keys.get(zip.uri);
    if (known) return known;
    setSentBytes(0);
    abort.current = new AbortController();
    const answer = await files.transfer(
      putFile,
      uuid(),
      (transfer) => uploadFrom(zip.uri, transfer),
      setSentBytes,
      abort.current,
    );
    const { key, size } = readAnswer(putFile.response, answer);
    keys.set(zip.uri, key);
    setSentBytes(size);
    return key;
  }

  function forgetIfRefused(error: unknown): never {
    if (error instanceof ApiError && !error.isTemporary) keys.clear();
    throw error;
  }

  return { sentBytes, send, forgetIfRefused, cancel: () => abort.current?.abort() };
}
