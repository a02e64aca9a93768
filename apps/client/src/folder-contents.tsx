import type { Document, FormTemplate } from '@safety/contract';
import { useLocalSearchParams } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ClipboardPlus from 'lucide-react-native/icons/clipboard-plus';
import Upload from 'lucide-react-native/icons/upload';
import { useCallback, useMemo, type ReactNode } from 'react';
import { useMe, useRows } from './core';
import { useOfflineCopies } from './features/documents/data';
import { useDocumentLook } from './features/documents/document-look';
import { KeepFolderButton } from './features/documents/keep-buttons';
import { documents } from './features/documents/offline';
import { Downloading } from './features/documents/offline-status';
import { FolderScreen } from './features/folders/folder-screen';
import { useAllTemplates } from './features/templates';
import { useTemplateLook } from './template-look';
import { Button, defineStrings } from './ui';

const useStrings = defineStrings('folder-contents', {
  upload: 'Upload document',
  newForm: 'New form',
  archive: 'Archive',
});

type Item = { archived: boolean } & (
  { type: 'document'; row: Document } | { type: 'template'; row: FormTemplate }
);

function useItems(): Item[] | undefined {
  const allDocuments = useRows(documents);
  const templates = useAllTemplates();
  return useMemo(
    () =>
      allDocuments &&
      templates && [
        ...allDocuments.map((row): Item => ({ type: 'document', row, archived: row.archived })),
        ...templates.map((row): Item => ({ type: 'template', row, archived: row.retired })),
      ],
    [allDocuments, templates],
  );
}

function ArchiveLink(): ReactNode {
  const t = useStrings();
  return <Button variant="quiet" label={t('archive')} icon={Archive} href="/folders/archive" />;
}

/** The Folders screen, filled with the documents and forms that `folders` may not import. */
export function FolderContents({ isArchive = false }: { isArchive?: boolean }): ReactNode {
  const t = useStrings();
  const isAdmin = useMe().role === 'admin';
  const { id = null } = useLocalSearchParams<{ id?: string }>();
  const { copies, progress } = useOfflineCopies();
  const documentLook = useDocumentLook(copies);
  const templateLook = useTemplateLook();

  const describe = useCallback(
    ({ type, row }: Item) => (type === 'document' ? documentLook(row) : templateLook(row)),
    [documentLook, templateLook],
  );
  const action = useMemo(
    () => (id ? <KeepFolderButton id={id} copies={copies} /> : isAdmin && <ArchiveLink />),
    [id, copies, isAdmin],
  );

  return (
    <FolderScreen
      folderId={id}
      isArchive={isArchive}
      items={useItems()}
      describe={describe}
      action={action}
      additions={[
        { label: t('upload'), icon: Upload, href: `/folders/documents/new?folderId=${id}` },
        { label: t('newForm'), icon: ClipboardPlus, href: `/templates/new?folderId=${id}` },
      ]}
      notice={progress && <Downloading {...progress} />}
    />
  );
}
