import type { Document } from '@safety/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Badge, formatSize, Progress } from '../../ui';
import { useHasBytes, useNewestCopy } from './data';
import type { DownloadProgress } from './keeping';
import { useStrings } from './strings';

const LOOKS = {
  available: { icon: CircleCheck, tone: 'valid' },
  outdated: { icon: TriangleAlert, tone: 'warning' },
  waiting: { icon: CloudDownload, tone: 'primary' },
} as const;

/** Where a kept document stands. */
export function OfflineBadge({ document }: { document: Document }): ReactNode {
  const t = useStrings();
  const copy = useNewestCopy(document);
  const hasBytes = useHasBytes(copy);
  if (hasBytes === undefined) return null;
  const state = !hasBytes ? 'waiting' : copy === document.fileKey ? 'available' : 'outdated';
  return <Badge label={t(state)} {...LOOKS[state]} />;
}

export function Downloading({ done, total }: DownloadProgress): ReactNode {
  const t = useStrings();
  const label = t('downloading', { done: formatSize(done), total: formatSize(total) });
  return <Progress label={label} fraction={done / total} />;
}
