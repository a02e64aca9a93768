import type { DraftField } from '@safety/contract';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Banner, Button, Notice, useErrorText } from '../../../ui';
import { useAuthorship } from './data';
import type { DraftSaver } from './model/draft-saver';
import type { SaveState } from './model/save-state';
import { useStrings } from './strings';
import type { FormActions } from './use-form-actions';

interface Props {
  state: SaveState;
  actions: FormActions;
}

/** Why the draft is not saved, and what can be done about it. */
export function SaveTrouble({ saver, state, actions }: Props & { saver: DraftSaver }): ReactNode {
  const t = useStrings();
  const errorText = useErrorText();
  const authorship = useAuthorship();
  const queries = useQueryClient();
  const { error, status, bench } = state;

  async function keep(whose: 'mine' | 'theirs'): Promise<void> {
    await saver.resolve(whose);
    await queries.invalidateQueries();
  }

  if (status === 'clash' && bench.draft) {
    return (
      <Notice
        tone="danger"
        title={t('clashTitle', authorship(bench.draft))}
        message={t('clashMessage')}
      >
        <Button grow label={t('keepMine')} onPress={() => keep('mine')} />
        <Button grow label={t('keepTheirs')} onPress={() => keep('theirs')} />
        <Button grow label={t('saveCopy')} onPress={actions.duplicate} />
      </Notice>
    );
  }
  return <Notice tone="danger" message={errorText(error)} />;
}

export function Deleted({ field, undo }: { field: DraftField; undo: () => void }): ReactNode {
  const t = useStrings();
  const { label } = field;
  return (
    <Banner tone="muted" message={t(label ? 'deleted' : 'deletedUnlabelled', { label })}>
      <Button label={t('putBack')} onPress={undo} />
    </Banner>
  );
}

export function Refused({
  field,
  count,
  show,
}: {
  field?: DraftField;
  count: number;
  show: () => void;
}): ReactNode {
  const t = useStrings();
  const label = count === 1 && field?.label.trim();
  return (
    <Banner tone="danger" message={label ? t('faultIn', { label }) : t('faults', { count })}>
      <Button label={t('showMe')} onPress={show} />
    </Banner>
  );
}

/** What has happened to the published form that the draft's author should know. */
export function VersionNotices({
  state,
  actions,
  showHistory,
}: Props & { showHistory: () => void }): ReactNode {
  const t = useStrings();
  const authorship = useAuthorship();
  const { published } = state.bench;
  if (!published) return null;
  const { version, title, retired } = published;
  const newer = { ...authorship(published), version, title };
  return (
    <>
      {state.closedElsewhere && !state.edited && (
        <Notice tone="warning" message={t('closedElsewhere')} />
      )}
      {retired && (
        <Notice tone="muted" message={t('isRetired')}>
          <Button label={t('restore')} onPress={actions.restore} />
        </Notice>
      )}
      {version !== state.baseVersion && (
        <Notice tone="warning" title={t('newerTitle', newer)} message={t('newerMessage', newer)}>
          <Button label={t('seeHistory')} onPress={showHistory} />
          <Button label={t('saveCopy')} onPress={actions.duplicate} />
        </Notice>
      )}
    </>
  );
}
