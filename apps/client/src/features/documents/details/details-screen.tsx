import Archive from 'lucide-react-native/icons/archive';
import { useMe } from '../../../core';
import { Button, Notice, Screen } from '../../../ui';
import { askHref, documentHref, reviseHref } from '../addresses';
import { useManageStrings } from '../manage/strings';
import { useStrings } from '../strings';
import { withDocument } from '../with-document';
import { RevisionList } from './revision-list';
import { SigningRecords } from './signing-records';
import { useDetailStrings } from './strings';

export const DetailsScreen = withDocument(function Details({ document }) {
  const t = useDetailStrings();
  const words = useStrings();
  const manage = useManageStrings();
  const { role } = useMe();
  const { id, title, archived } = document;
  const isWorker = role === 'worker';
  const actions = role === 'admin' && !archived && (
    <>
      <Button grow label={manage('revise')} href={reviseHref(id)} />
      <Button grow variant="primary" label={manage('ask')} href={askHref(id)} />
    </>
  );
  return (
    <Screen
      title={title}
      subtitle={isWorker ? t('revisions') : manage('details')}
      parent={documentHref(id)}
      actions={actions}
    >
      {archived && <Notice tone="muted" icon={Archive} message={words('isArchived')} />}
      {isWorker ? <RevisionList document={document} /> : <SigningRecords document={document} />}
    </Screen>
  );
});
