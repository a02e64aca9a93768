import { assetTitle } from '@safety/domain';
import Forklift from 'lucide-react-native/icons/forklift';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { Button, Dialog, Notice } from '../../../ui';
import { usePick } from '../../../ui/inputs/select';
import { useRegister } from '../../assets';
import type { DraftForm } from '../drafts/draft-form';
import { useAssetId, useCandidates } from './asset-field';
import { useLinkStrings } from './strings';

interface Props {
  form: DraftForm;
  /** What to say if the form is linked. With no asset, it never says that one was stopped. */
  linked: 'tagNow' | 'stopped';
  children?: ReactNode;
}

function Advice({ form, linked, children }: Props): ReactNode {
  const t = useLinkStrings();
  const assetId = useAssetId(form);
  const asset = useRegister()?.get(assetId);
  const words = assetId ? linked : 'unlinked';
  const title = t(words, { name: asset ? assetTitle(asset) : t('theAsset') });
  return (
    <Notice tone="danger" icon={Tag} title={title} message={t(`${words}Message`)}>
      {children}
    </Notice>
  );
}

/** Under a critical check as soon as it is failed, since the form may never be submitted. */
export function CriticalAdvice({ form }: { form: DraftForm }): ReactNode {
  const t = useLinkStrings();
  const pick = usePick();
  const options = useCandidates(form);
  const mayPick = useAssetId(form) === null && options.length > 0;
  const choose = (): void =>
    void pick({ label: t('asset'), options }).then((id) => id && form.setAsset(id));
  return (
    <Advice form={form} linked="tagNow">
      {mayPick && <Button label={t('choose')} icon={Forklift} onPress={choose} />}
    </Advice>
  );
}

/** After a form with a failed critical check has been queued. */
export function TagOutDialog({ form, close }: { form: DraftForm; close: () => void }): ReactNode {
  const t = useLinkStrings();
  const title = t(useAssetId(form) ? 'stoppedTitle' : 'unlinkedTitle');
  const button = <Button grow variant="primary" label={t('understood')} onPress={close} />;
  return (
    <Dialog title={title} actions={button}>
      <Advice form={form} linked="stopped" />
    </Dialog>
  );
}
