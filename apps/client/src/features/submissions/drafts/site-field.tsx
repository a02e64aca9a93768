import { useSyncExternalStore, type ReactNode } from 'react';
import { useMe } from '../../../core';
import { Select } from '../../../ui';
import { useSiteOptions } from '../../organization';
import { PersonReadiness } from '../../qualifications';
import { useStrings } from '../strings';
import type { DraftForm } from './draft-form';

function useSiteId(form: DraftForm): string | null {
  const { siteId: own } = useMe();
  const chosen = useSyncExternalStore(form.subscribe, () => form.keeper.draft.siteId);
  return chosen === undefined ? own : chosen;
}

/** Whether a signer is qualified for the site that the form names. */
export function SignerReadiness({ form, userId }: { form: DraftForm; userId: string }): ReactNode {
  return <PersonReadiness userId={userId} siteId={useSiteId(form)} />;
}

export function SiteField({ form }: { form: DraftForm }): ReactNode {
  const t = useStrings();
  const siteId = useSiteId(form);
  const sites = useSiteOptions([siteId]);
  if (sites.length === 0) return null;
  return (
    <Select label={t('site')} options={sites} value={siteId} onChange={(id) => form.setSite(id)} />
  );
}
