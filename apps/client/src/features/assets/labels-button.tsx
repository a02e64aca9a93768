import {
  LABEL_PAPERS,
  MAX_ASSET_LABELS,
  printAssetLabels,
  type LabelPaper,
} from '@safety/contract';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { useForm } from '../../core';
import { useDownload } from '../../core/files/use-download';
import { FormDialog } from '../../core/form-dialog';
import { Button, Choice, Text, useOverlays } from '../../ui';
import { currentLocale } from '../../ui/language/current';
import { useStrings } from './strings';

const schema = printAssetLabels.body.pick({ paper: true });
const initial: { paper: LabelPaper } = {
  paper: /-(US|CA|MX)\b/.test(currentLocale()) ? 'LETTER' : 'A4',
};

function LabelsDialog({ assetIds, close }: { assetIds: string[]; close: () => void }): ReactNode {
  const t = useStrings();
  const download = useDownload();
  const file = { name: t('labelsFile'), type: 'application/pdf' };
  const form = useForm({
    schema,
    initial,
    save: ({ paper }) =>
      download(printAssetLabels, { body: { assetIds, paper } }, file).then(close),
  });
  return (
    <FormDialog title={t('printLabels')} submitLabel={t('getPdf')} form={form} close={close}>
      <Text>{t('labels', { count: assetIds.length })}</Text>
      <Choice
        label={t('paper')}
        options={LABEL_PAPERS.map((value) => ({ value, label: t(value) }))}
        {...form.field('paper')}
      />
    </FormDialog>
  );
}

interface Props {
  label: string;
  assets: readonly { id: string }[];
}

export function LabelsButton({ label, assets }: Props): ReactNode {
  const t = useStrings();
  const { ask, toast } = useOverlays();
  function open(): void {
    if (assets.length > MAX_ASSET_LABELS)
      toast(t('tooManyLabels', { max: MAX_ASSET_LABELS }), 'warning');
    else void ask((close) => <LabelsDialog assetIds={assets.map(({ id }) => id)} close={close} />);
  }
  return <Button variant="quiet" label={label} icon={QrCode} onPress={open} />;
}
