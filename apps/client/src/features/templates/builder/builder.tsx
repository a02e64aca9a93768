import { NoConnection } from '@safety/contract';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Redo2 from 'lucide-react-native/icons/redo-2';
import FileX from 'lucide-react-native/icons/file-x';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useMemo, useState, type ReactNode } from 'react';
import { useDebounced } from '../../../core/debounce';
import { useStateOf } from '../../../core/observable';
import { Button, Empty, IconButton, Row, Screen } from '../../../ui';
import { decimalMark } from '../../../ui/language/current';
import { Panes } from '../../../ui/layout/panes';
import { useFolderOptions } from '../../folders';
import { BuildPane } from './build-pane';
import { DraftPreview } from './draft-preview';
import { HistoryPane } from './history-pane';
import type { DraftSaver } from './model/draft-saver';
import { Editor } from './model/editor';
import { everyField } from './model/outline';
import { lastPage } from './model/pages';
import type { SaveState } from './model/save-state';
import { judge, placesOfFaults, type Verdict } from './model/verdict';
import { Deleted, Refused, SaveTrouble, VersionNotices } from './notices';
import { SaveStatus } from './save-status';
import { useStrings } from './strings';
import { useFormActions } from './use-form-actions';

const PAUSE_MS = 200;

export function Builder({ saver, saved }: { saver: DraftSaver; saved: SaveState }): ReactNode {
  const t = useStrings();
  const [editor] = useState(() => new Editor(saver));
  const state = useStateOf(editor);
  const { published } = saved.bench;
  const hasDraft = saved.draftId !== null || saved.edited;
  const exists = hasDraft || published !== null;
  const [shown, setShown] = useState<'build' | 'preview' | 'history'>(exists ? 'build' : 'history');
  const [refused, setRefused] = useState(false);

  const filedIn = saved.content.folderId ?? published?.folderId;
  const folderId = useFolderOptions()?.find(({ value }) => value === filedIn)?.value ?? null;
  const content = useMemo(() => ({ ...saved.content, folderId }), [saved.content, folderId]);
  // Judged at a pause in typing, so that no keystroke waits for it.
  const judged = useDebounced(content, PAUSE_MS);
  const verdict = useMemo(() => judge(judged, decimalMark()), [judged]);
  const faults = placesOfFaults(verdict);
  const actions = useFormActions(saver, content);
  const page = Math.min(state.page, lastPage(content.fields));
  if (refused && judged === content && faults.length === 0) setRefused(false);

  function publish(): Promise<void> | void {
    const now = judge(content, decimalMark());
    if (now.write) return actions.publish(now.write);
    setRefused(true);
    pointAtFault(now);
  }

  function pointAtFault(found: Verdict): void {
    const [first] = placesOfFaults(found);
    setShown('build');
    editor.pointAt(first?.id, first?.property);
  }

  function notice(): ReactNode {
    const { status, error } = saved;
    if (status === 'clash' || (status === 'failed' && !(error instanceof NoConnection))) {
      return <SaveTrouble saver={saver} state={saved} actions={actions} />;
    }
    if (state.deleted) return <Deleted field={state.deleted} undo={editor.undo} />;
    if (!refused || faults.length === 0) return null;
    const first = everyField(content.fields).find(({ id }) => id === faults[0]?.id);
    return <Refused field={first} count={faults.length} show={() => pointAtFault(verdict)} />;
  }

  const build = exists ? (
    <>
      <VersionNotices state={saved} actions={actions} showHistory={() => setShown('history')} />
      <BuildPane {...{ editor, state, content, page, verdict, refused }} />
    </>
  ) : (
    <Empty icon={FileX} title={t('nothingHere')} message={t('nothingHereHint')} />
  );
  const preview = (
    <DraftPreview
      fields={judged.fields}
      page={page}
      onTurn={editor.turnTo}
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
              onPress={editor.undo}
            />
            <IconButton
              label={t('redo')}
              icon={Redo2}
              disabled={state.future.length === 0}
              onPress={editor.redo}
            />
            <IconButton
              label={t('more')}
              icon={Ellipsis}
              disabled={!exists}
              onPress={actions.showMenu}
            />
          </Row>
          {!hasDraft && published?.retired === false ? (
            <Button grow variant="primary" {...actions.assign} />
          ) : (
            <Button
              grow
              variant="primary"
              label={t('publish')}
              disabled={!hasDraft || saved.status === 'clash'}
              onPress={publish}
            />
          )}
        </>
      }
    >
      <Panes
        label={t('builder')}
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
