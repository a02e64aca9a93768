import { assetTitle } from '@safety/domain';
import Forklift from 'lucide-react-native/icons/forklift';
import type { ReactNode } from 'react';
import { SyncBadge, useMe } from '../../../core';
import { Button, Card, Facts, formatMoment } from '../../../ui';
import { useRegister } from '../../assets';
import { useSites } from '../../organization';
import { useDirectory } from '../../people';
import type { SentForm } from '../data';
import { toneOf } from '../sections';
import { useStrings } from '../strings';
import { useDetailStrings } from './strings';

function AssetLink({ id }: { id: string }): ReactNode {
  const asset = useRegister()?.get(id);
  return asset && <Button label={assetTitle(asset)} icon={Forklift} href={`/equipment/${id}`} />;
}

export function SubmissionFacts({ form }: { form: SentForm }): ReactNode {
  const t = useDetailStrings();
  const words = useStrings();
  const me = useMe();
  const { userId = me.id, entry, assetId, receivedAt } = form;
  const person = useDirectory()?.get(userId);
  const site = useSites()?.get(form.siteId);
  const own = userId === me.id;
  return (
    <Card tone={own ? toneOf(form) : undefined}>
      {own && <SyncBadge entry={entry} />}
      <Facts
        facts={[
          { label: t('submittedBy'), value: person?.name },
          { label: t('site'), value: site?.name },
          { label: words('version'), value: String(form.templateVersion) },
          { label: t('started'), value: formatMoment(form.createdAt) },
          { label: t('submitted'), value: formatMoment(form.submittedAt) },
          { label: t('received'), value: receivedAt ? formatMoment(receivedAt) : words('notYet') },
        ]}
      />
      {assetId ? <AssetLink id={assetId} /> : null}
    </Card>
  );
}
