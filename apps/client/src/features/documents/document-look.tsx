import type { Document } from '@safety/contract';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import { useCallback } from 'react';
import { formatSize } from '../../ui';
import type { ItemLook } from '../folders';
import type { Keeper } from './data';
import { KeepDocumentButton } from './keep-buttons';
import { OfflineBadge } from './offline-status';
import { useStrings } from './strings';

const ICONS = { sop: BookOpenText, pdf: FileText, image: Image };

/** How a document shows in a folder. */
export function useDocumentLook(keeper: Keeper): (document: Document) => ItemLook {
  const t = useStrings();
  return useCallback(
    (document) => ({
      icon: ICONS[document.kind],
      href: `/folders/documents/${document.id}`,
      kind: t(document.kind),
      detail: formatSize(document.fileSize),
      badges: keeper.isKept(document) && <OfflineBadge document={document} />,
      accessory: <KeepDocumentButton document={document} keeper={keeper} />,
    }),
    [keeper, t],
  );
}
