import { NoConnection, type Document } from '@safety/contract';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useSync } from '../../core';
import { Button, formatSize, IconButton, useConfirm, useErrorText, useOverlays } from '../../ui';
import type { OfflineCopies } from './data';
import { coveredBy, sizeOf, stopKeeping } from './keeping';
import { useStrings } from './strings';

interface KeepActions {
  /** Does not wait for the download, so that the same button can call it off. */
  keep: () => void;
  askToRemove: (title: string, message: string) => Promise<void>;
}

function useKeepActions(id: string, copies: OfflineCopies): KeepActions {
  const t = useStrings();
  const sync = useSync();
  const confirm = useConfirm();
  const errorText = useErrorText();
  const { toast } = useOverlays();
  return {
    keep() {
      copies.keep(id).catch((error: unknown) => {
        if (error instanceof NoConnection) toast(t('later'), 'warning');
        else toast(errorText(error), 'danger');
      });
    },
    async askToRemove(title, message) {
      const question = { title, message, confirmLabel: t('remove'), destructive: true };
      if (await confirm(question)) await stopKeeping(sync, id);
    },
  };
}

export function KeepDocumentButton({
  document,
  copies,
}: {
  document: Document;
  copies: OfflineCopies;
}): ReactNode {
  const t = useStrings();
  const { id, title } = document;
  const { keep, askToRemove } = useKeepActions(id, copies);
  return copies.isKept(document) ? (
    <IconButton
      label={t('removeDocument', { title })}
      icon={CircleMinus}
      onPress={() => askToRemove(t('removeQuestion'), t('removeMessage', { title }))}
    />
  ) : (
    <IconButton label={t('keepDocument', { title })} icon={Download} onPress={keep} />
  );
}

export function KeepFolderButton({ id, copies }: { id: string; copies: OfflineCopies }): ReactNode {
  const t = useStrings();
  const { store } = useSync();
  const confirm = useConfirm();
  const { keep, askToRemove } = useKeepActions(id, copies);

  async function askToKeep(): Promise<void> {
    const { documents } = await coveredBy(store, id);
    const size = formatSize(sizeOf(documents));
    const message = t('keepFolderMessage', { count: documents.length, size });
    if (await confirm({ title: t('keepFolderQuestion'), message, confirmLabel: t('keep') })) keep();
  }

  return copies.isKept({ id, folderId: id }) ? (
    <Button
      variant="quiet"
      label={t('removeFolder')}
      icon={CircleMinus}
      onPress={() => askToRemove(t('removeFolderQuestion'), t('removeFolderMessage'))}
    />
  ) : (
    <Button variant="quiet" label={t('keepFolder')} icon={Download} onPress={askToKeep} />
  );
}
