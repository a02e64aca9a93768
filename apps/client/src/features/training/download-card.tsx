import { NoConnection, type CoursePackage } from '@safety/contract';
import Download from 'lucide-react-native/icons/download';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useRow } from '../../core';
import { useStateOf } from '../../core/observable';
import {
  Badge,
  Button,
  Card,
  Column,
  formatSize,
  Notice,
  Progress,
  Row,
  Text,
  useConfirm,
  useErrorText,
} from '../../ui';
import { downloaded, useDownloads } from './downloads';
import { useStrings } from './strings';

export function ReadyOffline(): ReactNode {
  const t = useStrings();
  return <Badge label={t('readyOffline')} icon={HardDriveDownload} tone="primary" />;
}

export function DownloadCard({ version }: { version: CoursePackage }): ReactNode {
  const t = useStrings();
  const confirm = useConfirm();
  const errorText = useErrorText();
  const downloads = useDownloads();
  const download = useStateOf(downloads)[version.courseId];
  const held = useRow(downloaded, version.courseId);
  const ready = held?.packageId === version.id;
  const size = formatSize(version.contentBytes);

  async function remove(): Promise<void> {
    const question = {
      title: t('removeQuestion'),
      message: t('removeMessage'),
      confirmLabel: t('remove'),
      destructive: true,
    };
    if (await confirm(question)) await downloads.remove(version.courseId);
  }

  if (held === undefined) return null;
  if (download && 'fraction' in download) {
    const { fraction, cancel } = download;
    const done = formatSize(fraction * version.contentBytes);
    return (
      <Card>
        <Progress
          label={fraction < 1 ? t('downloading', { done, size }) : t('storing')}
          fraction={fraction}
        />
        <Row>
          <Button label={t('cancelDownload')} onPress={cancel} />
        </Row>
      </Card>
    );
  }
  return (
    <Card>
      <Column gap="sm">
        {ready && <ReadyOffline />}
        <Text color="muted">
          {t(ready ? 'onDevice' : held ? 'otherVersionOnDevice' : 'notOnDevice', { size })}
        </Text>
      </Column>
      {download && (
        <Notice
          tone="danger"
          message={
            download.error instanceof NoConnection ? t('downloadBroke') : errorText(download.error)
          }
        />
      )}
      <Row wrap>
        {!ready && (
          <Button label={t('download')} icon={Download} onPress={() => downloads.start(version)} />
        )}
        {held && (
          <Button variant="caution" label={t('removeDownload')} icon={Trash} onPress={remove} />
        )}
      </Row>
    </Card>
  );
}
