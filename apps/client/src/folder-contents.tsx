import type { Document, FormTemplate } from '@safety/contract';
import { useLocalSearchParams } from 'expo-router';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import { useCallback, useMemo, type ReactNode } from 'react';
import { useRows } from './core';
import { useKeeper } from './features/documents/data';
import { useDocumentLook } from './features/documents/document-look';
import { KeepFolderButton } from './features/documents/keep-buttons';
import { documents } from './features/documents/offline';
import { Downloading } from './features/documents/offline-status';
import type { ItemLook } from './features/folders';
import { FolderScreen } from './features/folders/folder-screen';
import { useTemplates } from './features/templates';
import { defineStrings } from './ui';

const useStrings = defineStrings('folderContents', {
  en: { form: 'Form', version: 'Version {{version}}' },
});

type Item = { type: 'document'; row: Document } | { type: 'template'; row: FormTemplate };

function useItems(): Item[] | undefined {
  const allDocuments = useRows(documents);
  const templates = useTemplates();
  return useMemo(
    () =>
      allDocuments &&
      templates && [
        ...allDocuments.map((row): Item => ({ type: 'document', row })),
        ...templates.map((row): Item => ({ type: 'template', row })),
      ],
    [allDocuments, templates],
  );
}

/** The Folders screen, filled with the documents and forms that `folders` may not import. */
export function FolderContents(): ReactNode {
  const t = useStrings();
  const { id = null } = useLocalSearchParams<{ id?: string }>();
  const { keeper, progress } = useKeeper();
  const documentLook = useDocumentLook(keeper);

  const describe = useCallback(
    ({ type, row }: Item): ItemLook =>
      type === 'document'
        ? documentLook(row)
        : {
            icon: ClipboardPen,
            href: `/submissions/new?templateId=${row.id}`,
            kind: t('form'),
            detail: t('version', { version: row.version }),
          },
    [documentLook, t],
  );
  const action = useMemo(() => id && <KeepFolderButton id={id} keeper={keeper} />, [id, keeper]);

  return (
    <FolderScreen
      folderId={id}
      items={useItems()}
      describe={describe}
      action={action}
      notice={progress && <Downloading {...progress} />}
    />
  );
}
