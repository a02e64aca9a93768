import { NoConnection, type Document, type DocumentRevision } from '@safety/contract';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { FileViewer, useDayText } from '../../core';
import { Banner, Button, Empty, Failed, HeaderButton, Inset, Loading, Screen } from '../../ui';
import { detailsHref } from './addresses';
import { useOfflineCopies, useNewestCopy } from './data';
import { Downloading } from './offline-status';
import { SigningBanner } from './signing/signing-banner';
import { useSignButtons } from './signing/use-sign-buttons';
import { useStrings } from './strings';
import { withDocument } from './with-document';

function usePublishedText({ revision, publishedAt }: Document | DocumentRevision): string {
  return useStrings()('published', { revision, date: useDayText()(publishedAt) });
}

function Current({ document }: { document: Document }): ReactNode {
  const t = useStrings();
  const { id, folderId, title, fileKey, archived } = document;
  const published = usePublishedText(document);
  const copy = useNewestCopy(document);
  const isOlder = copy !== undefined && copy !== fileKey;
  const [shownKey, setShownKey] = useState<string>();
  const onShown = useCallback((shown: boolean) => setShownKey(shown ? copy : undefined), [copy]);
  const signButtons = useSignButtons(document, shownKey === fileKey);
  const {
    copies: { keep },
    progress,
  } = useOfflineCopies();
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

  return (
    <Screen
      kind="fill"
      title={title}
      subtitle={isOlder ? undefined : published}
      parent={`/folders/${folderId}`}
      notice={isOlder && progress && <Downloading {...progress} />}
      accessory={<HeaderButton label={t('details')} icon={Info} href={detailsHref(id)} />}
      actions={signButtons}
    >
      {archived && <Banner tone="muted" icon={Archive} message={t('isArchived')} />}
      {isOlder && (
        <Banner tone="warning" message={t(signButtons ? 'olderToSign' : 'olderVersion')} />
      )}
      {!archived && !isOlder && <SigningBanner document={document} />}
      {copy ? (
        <FileViewer key={copy} fileKey={copy} label={title} onShown={onShown} />
      ) : (
        <Inset>{drawWithoutCopy()}</Inset>
      )}
    </Screen>
  );
}

function Earlier(props: { document: Document; revision: DocumentRevision }): ReactNode {
  const t = useStrings();
  const { id, title, revision: current } = props.document;
  const published = usePublishedText(props.revision);
  return (
    <Screen kind="fill" title={title} subtitle={published} parent={detailsHref(id)}>
      <Banner tone="warning" message={t('replaced', { current })} />
      <FileViewer fileKey={props.revision.fileKey} label={title} />
    </Screen>
  );
}

export const DocumentScreen = withDocument(function Viewer({ document }) {
  const wanted = Number(useLocalSearchParams<{ revision?: string }>().revision);
  const earlier = document.revisions.slice(1).find(({ revision }) => revision === wanted);
  return earlier ? (
    <Earlier document={document} revision={earlier} />
  ) : (
    <Current document={document} />
  );
});
