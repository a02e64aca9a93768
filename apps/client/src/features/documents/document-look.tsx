import { fileDocument, type Document } from '@safety/contract';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import FileText from 'lucide-react-native/icons/file-text';
import FileUp from 'lucide-react-native/icons/file-up';
import History from 'lucide-react-native/icons/history';
import Image from 'lucide-react-native/icons/image';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useCallback, useMemo } from 'react';
import { useApiWrite } from '../../core';
import { Badge, formatSize } from '../../ui';
import type { ItemLook } from '../folders';
import { askHref, detailsHref, documentHref, reviseHref } from './addresses';
import type { OfflineCopies } from './data';
import { KeepDocumentButton } from './keep-buttons';
import { useManageStrings } from './manage/strings';
import { OfflineBadge } from './offline-status';
import { useOwed } from './sign-offs';
import { useStrings } from './strings';

const ICONS = { sop: BookOpenText, pdf: FileText, image: Image };

function useFiling(): (document: Document) => ItemLook['filing'] {
  const t = useManageStrings();
  const write = useApiWrite();
  return useCallback(
    ({ id, archived }) => {
      const details = { label: t('details'), icon: History, href: detailsHref(id) };
      const ask = { label: t('ask'), icon: PenLine, href: askHref(id) };
      const revise = { label: t('revise'), icon: FileUp, href: reviseHref(id) };
      const params = { id };
      return {
        actions: archived ? [details] : [details, ask, revise],
        archiveMessage: t('archiveMessage'),
        rename: (title) => write(fileDocument, { params, body: { title } }),
        file: ({ folderId, ...change }) =>
          write(fileDocument, { params, body: { ...change, folderId: folderId ?? undefined } }),
      };
    },
    [write, t],
  );
}

/** How a document shows in a folder. */
export function useDocumentLook(copies: OfflineCopies): (document: Document) => ItemLook {
  const t = useStrings();
  const filing = useFiling();
  const allOwed = useOwed();
  const owedById = useMemo(() => new Map(allOwed?.map((owed) => [owed.id, owed])), [allOwed]);
  return useCallback(
    (document) => {
      const { id, kind, revision, fileSize, archived } = document;
      // What has to be signed is on the device, whatever the person has chosen.
      const owed = owedById.get(id);
      const size = formatSize(fileSize);
      return {
        icon: ICONS[kind],
        href: documentHref(id),
        kind: t(kind),
        detail: revision > 1 ? t('revisionAndSize', { revision, size }) : size,
        badges: (owed ?? copies.isKept(document)) && (
          <>
            {owed?.byMe && <Badge label={t('toSign')} icon={PenLine} tone="warning" />}
            <OfflineBadge document={document} />
          </>
        ),
        accessory: !archived && !owed && <KeepDocumentButton document={document} copies={copies} />,
        filing: filing(document),
      };
    },
    [copies, owedById, filing, t],
  );
}
