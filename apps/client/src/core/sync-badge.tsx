import type { Entry } from '@safety/sync';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { Badge } from '../ui';
import { useStrings } from './strings';
import { useSyncStatus } from './sync-context';

const LOOKS = {
  queued: { icon: CloudUpload, tone: 'primary' },
  syncing: { icon: RefreshCw, tone: 'primary' },
  synced: { icon: CloudCheck, tone: 'valid' },
  failed: { icon: CircleAlert, tone: 'danger' },
} as const;

/** Where a record stands, from its entry in the outbox. With no entry, the server has it. */
function useSyncState(entry: Entry | undefined): keyof typeof LOOKS {
  const sending = useSyncStatus(
    (status) =>
      status.connection !== 'offline' && Object.values(status.sending).includes(entry?.id ?? ''),
  );
  if (!entry) return 'synced';
  if (entry.failure) return 'failed';
  return sending ? 'syncing' : 'queued';
}

export function SyncBadge({ entry }: { entry: Entry | undefined }): ReactNode {
  const t = useStrings();
  const state = useSyncState(entry);
  return <Badge label={t(state)} {...LOOKS[state]} />;
}
