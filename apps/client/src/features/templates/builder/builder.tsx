import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileX from 'lucide-react-native/icons/file-x';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useMemo, useState, useSyncExternalStore, type ReactNode } from 'react';
import { Banner, Button, Empty, IconButton, Row, Screen } from '../../../ui';
import { decimalMark } from '../../../ui/i18n';
import { Panes } from '../../../ui/panes';
import { useFolderOptions } from '../../folders';
import { BuildPane } from './build-pane';
import { DraftPreview } from './draft-preview';
import { HistoryPane } from './history-pane';
import type { DraftSaver } from './model/draft-saver';
import { Editor } from './model/editor';
import type { SaveState } from './model/save-state';
import { judge, placesOfFaults } from './model/verdict';
import { SaveTrouble, VersionNotices } from './notices';
import { SaveStatus } from './save-status';
import { useStrings } from './strings';
import { useFormActions } from './use-form-actions';

export function Builder({ saver, saved }: { saver: DraftSaver; saved: SaveState }): ReactNode {
  const t = useStrings();
  const [editor] = useState(() => new Editor(saver));
  const state = useSyncExternalStore(editor.subscribe, editor.read);
  const { published } = saved.bench;
  const hasDraft = saved.draftId !== null || saved.edited;
  const exists = hasDraft || published !== null;
  const [shown, setShown] = useState<'build' | 'preview' | 'history'>(exists ? 'build' : 'history');
  const [refused, setRefused] = useState(false);

  const filedIn = saved.content.folderId ?? published?.folderId;
  const folderId = useFolderOptions()?.find(({ value }) => value === filedIn)?.value ?? null;
  const content = useMemo(() => ({ ...saved.content, folderId }), [saved.content, folderId]);
  const verdict = useMemo(() => judge(content, decimalMark), [content]);
  const faults = placesOfFaults(verdict);
  const actions = useFormActions(saver, content);

  function pointAtFault(): void {
    setRefused(true);
    setShown('build');
    editor.pointAt(faults[0]?.id, faults[0]?.property);
  }

  function notice(): ReactNode {
    if (state.deleted && saved.status !== 'clash') {
      return (
        <Banner tone="muted" message={t('deleted', { label: state.deleted.label })}>
          <Button label={t('putBack')} onPress={() => editor.travel('past')} />
        </Banner>
      );
    }
    if (saved.status === 'failed' || saved.status === 'clash') {
      return <SaveTrouble saver={saver} state={saved} actions={actions} />;
    }
    if (!refused || faults.length === 0) return null;
    return (
      <Banner tone="danger" message={t('faults', { count: faults.length })}>
        <Button label={t('showMe')} onPress={pointAtFault} />
      </Banner>
    );
  }

  const build = exists ? (
    <>
      <VersionNotices state={saved} actions={actions} showHistory={() => setShown('history')} />
      <BuildPane {...{ editor, state, content, verdict, refused }} />
    </>
  ) : (
    <Empty icon={FileX} title={t('nothingHere')} message={t('nothingHereHint')} />
  );
  const preview = (
    <DraftPreview
      fields={content.fields}
      openId={state.openId}
      unfinished={verdict.ofFields.size}
    />
  );

  return (
    <Screen
      kind="fill"
      title={content.title.trim() || t('untitled')}
      subtitle={
        published
          ? t(hasDraft ? 'draftAfter' : 'version', { version: published.version })
          : t('unpublished')
      }
      parent="/templates"
      notice={notice()}
      actions={
        <>
          <Row gap="none">
            <IconButton
              label={t('undo')}
              icon={Undo2}
              disabled={state.past.length === 0}
              onPress={() => editor.travel('past')}
            />
            <IconButton
              label={t('redo')}
              icon={Redo2}
              disabled={state.future.length === 0}
              onPress={() => editor.travel('future')}
            />
            <IconButton
              label={t('more')}
              icon={Ellipsis}
              disabled={!exists}
              onPress={actions.showMenu}
            />
          </Row>
          <Button
            grow
            variant="primary"
            label={t('publish')}
            disabled={!hasDraft || saved.status === 'clash'}
            onPress={() => (verdict.write ? actions.publish(verdict.write) : pointAtFault())}
          />
        </>
      }
    >
      <Panes
        status={<SaveStatus state={saved} />}
        shown={shown}
        onShow={setShown}
        panes={[
          { name: 'build', label: t('build'), content: build },
          { name: 'preview', label: t('preview'), content: preview },
          { name: 'history', label: t('history'), content: <HistoryPane saver={saver} /> },
        ]}
      />
    </Screen>
  );
}
