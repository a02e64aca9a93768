import { NoConnection, type Document } from '@safety/contract';
import { dateIn } from '@safety/domain';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileText from 'lucide-react-native/icons/file-text';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { FileViewer, useOrganization, useRow } from '../../core';
import { Banner, Button, Empty, Failed, formatDate, Inset, Loading, Screen } from '../../ui';
import { useKeeper, useNewestCopy } from './data';
import { documents } from './offline';
import { Downloading } from './offline-status';
import { useStrings } from './strings';

function Viewer({ document }: { document: Document }): ReactNode {
  const t = useStrings();
  const { timeZone } = useOrganization();
  const { id, folderId, title, fileKey, publishedAt } = document;
  const copy = useNewestCopy(document);
  const isOlder = copy !== undefined && copy !== fileKey;
  const {
    keeper: { keep },
    progress,
  } = useKeeper();
  const [error, setError] = useState<unknown>();
  const download = useCallback(
    () => keep(id).then(() => setError(undefined), setError),
    [keep, id],
  );

  // Opening a document keeps it. A screen that only waits for Back must not undo a removal.
  const focused = useIsFocused();
  // The copy may go while it is open: by another tab, or by a removal that was still under way.
  const lacksCopy = copy === undefined;
  useEffect(() => {
    if (focused) void download();
  }, [focused, download, fileKey, lacksCopy]);

  function drawWithoutCopy(): ReactNode {
    if (progress) return <Downloading {...progress} />;
    if (!error) return <Loading />;
    if (!(error instanceof NoConnection)) return <Failed error={error} refetch={download} />;
    return (
      <Empty icon={CloudOff} title={t('notHereTitle')} message={t('notHereMessage')}>
        <Button label={t('tryAgain')} onPress={download} />
      </Empty>
    );
  }

  const published = t('published', { date: formatDate(dateIn(timeZone, publishedAt)) });
  return (
    <Screen
      kind="fill"
      title={title}
      subtitle={isOlder ? undefined : published}
      parent={`/folders/${folderId}`}
      notice={isOlder && progress && <Downloading {...progress} />}
    >
      {isOlder && <Banner tone="warning" message={t('olderVersion')} />}
      {copy ? <FileViewer fileKey={copy} label={title} /> : <Inset>{drawWithoutCopy()}</Inset>}
    </Screen>
  );
}

export function DocumentScreen(): ReactNode {
  const t = useStrings();
  const { id } = useLocalSearchParams<{ id: string }>();
  const document = useRow(documents, id);
  if (document) return <Viewer key={id} document={document} />;
  return (
    <Screen title={t('document')} parent="/folders">
      {document === undefined ? (
        <Loading />
      ) : (
        <Empty icon={FileText} title={t('goneTitle')} message={t('goneMessage')} />
      )}
    </Screen>
  );
}
