import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { v4 as uuid } from 'uuid';
import { Button, Empty, Loading, Screen } from '../../ui';
import { SUBMISSIONS } from './addresses';
import type { DraftForm } from './drafts/draft-form';
import { useDraftForm, type FormToOpen } from './drafts/use-draft-form';
import { FormEditor } from './form-editor';
import { useStrings } from './strings';

/** Without a reason, the form is still opening. */
function NoForm({ reason }: { reason?: 'noTemplate' | 'draftGone' }): ReactNode {
  const t = useStrings();
  return (
    <Screen kind="form" title={t('form')} parent={SUBMISSIONS}>
      {reason ? (
        <Empty icon={ClipboardList} title={t(reason)} message={t(`${reason}Message`)}>
          <Button label={t('seeSubmissions')} href={SUBMISSIONS} />
        </Empty>
      ) : (
        <Loading />
      )}
    </Screen>
  );
}

function OpenForm({ form }: { form: DraftForm }): ReactNode {
  const { keeper, subscribe } = form;
  const { draft } = useLocalSearchParams<{ draft?: string }>();
  const focused = useIsFocused();
  const stored = useSyncExternalStore(subscribe, () => keeper.standing === 'stored');
  const gone = useSyncExternalStore(
    subscribe,
    () => keeper.standing === 'gone' && !keeper.hasUnsavedEdits,
  );
  // Once there is a draft the address names it, so that a reload goes on with the same one.
  useEffect(() => {
    if (stored && focused && !draft) router.setParams({ draft: keeper.draft.id });
  }, [stored, focused, draft, keeper]);
  return gone ? <NoForm reason="draftGone" /> : <FormEditor form={form} />;
}

function Opening(props: FormToOpen): ReactNode {
  const form = useDraftForm(props);
  if (form === undefined) return <NoForm />;
  return form ? (
    <OpenForm form={form} />
  ) : (
    <NoForm reason={props.start ? 'noTemplate' : 'draftGone'} />
  );
}

/** `?templateId=` starts a form, for the asset `assetId` if that is given. `?draft=` goes on with one. */
export function FormFillScreen(): ReactNode {
  const { draft, ...start } = useLocalSearchParams<{
    draft?: string;
    templateId?: string;
    assetId?: string;
  }>();
  const [newId] = useState(() => uuid());
  const id = draft ?? newId;
  return <Opening key={id} id={id} start={id === newId ? start : undefined} />;
}
