import { packScope, type PackScope } from '@safety/contract';
import { addMonths } from '@safety/domain';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import type { ReactNode } from 'react';
import { useForm, useMe, useToday } from '../../../core';
import { Button, Choice, DateField, Screen, Select, Text } from '../../../ui';
import { SideBySide } from '../../../ui/layout/layout';
import { useSiteOptions } from '../../organization';
import { PeopleAndTeams } from '../../people';
import { WhatItHolds } from './pack-size';
import { useStrings } from './strings';
import { usePack } from './use-pack';

const OWN: PackScope = { of: 'me', teamIds: [], userIds: [], siteId: null, from: null, to: null };

/** With `own`, a person's own records, of which they choose only the period. */
export function PackScreen({ own }: { own?: boolean }): ReactNode {
  const t = useStrings();
  const today = useToday();
  const isAdmin = useMe().role === 'admin';
  const sites = useSiteOptions('all');
  const title = t(own ? 'mine' : 'pack');
  const pack = usePack(`${title} ${today}.zip`);
  const initial: PackScope = own
    ? OWN
    : { ...OWN, of: 'all', from: addMonths(today, -12), to: today };
  const form = useForm({ schema: packScope, initial, save: pack.make });
  const { of } = form.values;
  const scope = packScope.safeParse(form.values).data;
  const choices: { value: typeof of; label: string }[] = [
    { value: 'all', label: t(isAdmin ? 'all' : 'myTeams') },
    { value: 'people', label: t('people') },
  ];
  if (sites.length > 0) choices.push({ value: 'site', label: t('site') });

  const action = pack.stop ? (
    <Button key="stop" grow label={t('stop')} onPress={pack.stop} />
  ) : (
    <Button
      grow
      variant="primary"
      label={t('download')}
      icon={FolderArchive}
      onPress={form.submit}
    />
  );
  return (
    <Screen
      kind="form"
      title={title}
      parent={own ? '/profile' : '/reports'}
      actions={action}
      notice={form.notice ?? pack.status}
    >
      <Text color="muted">{t(own ? 'mineIntro' : 'packIntro')}</Text>
      {!own && <Choice label={t('whose')} options={choices} {...form.field('of')} />}
      {of === 'people' && (
        <PeopleAndTeams
          withDeactivated
          people={form.field('userIds')}
          teams={form.field('teamIds')}
          teamsHint={t('teamsHint')}
        />
      )}
      {of === 'site' && (
        <Select
          label={t('siteLabel')}
          hint={t('siteHint')}
          options={sites}
          clearable={false}
          {...form.field('siteId')}
        />
      )}
      <SideBySide
        first={<DateField label={t('from')} mark="optional" {...form.field('from')} />}
        second={<DateField label={t('to')} mark="optional" {...form.field('to')} />}
      />
      {scope && <WhatItHolds scope={scope} />}
    </Screen>
  );
}
