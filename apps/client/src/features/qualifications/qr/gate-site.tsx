import { cachedCollection, put } from '@safety/sync';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { useMe, useRow, useSync } from '../../../core';
import { Select } from '../../../ui';
import { useSiteOptions, useSites } from '../../organization';
import { useStrings } from './strings';

const OWN_SITE = 'own';

const remembered = cachedCollection(
  'gateSite',
  z.object({ id: z.literal('site'), siteId: z.string().nullable() }),
);

/** Null stands for the own site of whoever is scanned. */
export interface GateSite {
  siteId: string | null;
  onChange: (siteId: string | null) => void;
}

/** The site that the scanner last picked, at first their own. Undefined while it is read. */
export function useGateSite(): GateSite | undefined {
  const { store } = useSync();
  const me = useMe();
  const sites = useSites();
  const stored = useRow(remembered, 'site');
  const [picked, setPicked] = useState<Pick<GateSite, 'siteId'>>();
  if (!sites || stored === undefined) return undefined;

  const site = sites.get((picked ?? stored ?? me).siteId);
  return {
    siteId: site && !site.closed ? site.id : null,
    onChange(siteId) {
      setPicked({ siteId });
      // On a full disk the choice still holds while the screen is open.
      store.write([put(remembered, { id: 'site', siteId })]).catch(() => undefined);
    },
  };
}

export function GateSiteSelect({ siteId, onChange }: GateSite): ReactNode {
  const t = useStrings();
  const open = useSiteOptions();
  if (open.length === 0) return null;
  return (
    <Select
      label={t('checkFor')}
      clearable={false}
      options={[{ value: OWN_SITE, label: t('ownSite') }, ...open]}
      value={siteId ?? OWN_SITE}
      onChange={(value) => onChange(value === OWN_SITE ? null : value)}
    />
  );
}
