import { putSite, type Site } from '@safety/contract';
import Ban from 'lucide-react-native/icons/ban';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { v4 as uuid } from 'uuid';
import { useApiWrite, useForm } from '../../core';
import { FormDialog } from '../../core/form-dialog';
import { Badge, Button, Checkbox, Empty, List, Screen, TextField, useOverlays } from '../../ui';
import { useSites } from './data';
import { useStrings } from './strings';

function SiteDialog({ site, close }: { site?: Site; close: () => void }): ReactNode {
  const t = useStrings();
  const write = useApiWrite();
  const [id] = useState(() => site?.id ?? uuid());
  const form = useForm({
    schema: putSite.body,
    initial: { name: site?.name ?? '', closed: site?.closed ?? false },
    save: (body) => write(putSite, { params: { id }, body }).then(close),
  });
  return (
    <FormDialog title={t(site ? 'editSite' : 'addSite')} form={form} close={close}>
      <TextField label={t('name')} onSubmit={form.submit} {...form.field('name')} />
      {site && <Checkbox label={t('closed')} hint={t('closedHint')} {...form.field('closed')} />}
    </FormDialog>
  );
}

export function SiteList(): ReactNode {
  const t = useStrings();
  const { ask } = useOverlays();
  const sites = useSites();
  const data = sites && [...sites.all].sort((a, b) => Number(a.closed) - Number(b.closed));
  const edit = (site?: Site): void => void ask((close) => <SiteDialog site={site} close={close} />);

  return (
    <Screen
      title={t('sites')}
      parent="/organization"
      actions={
        <Button grow variant="primary" label={t('addSite')} icon={Plus} onPress={() => edit()} />
      }
    >
      <List
        label={t('sites')}
        source={{ data }}
        row={(site) => ({
          title: site.name,
          icon: MapPin,
          badges: site.closed && <Badge label={t('closed')} icon={Ban} tone="muted" />,
          onPress: () => edit(site),
        })}
        empty={<Empty icon={MapPin} title={t('noSites')} message={t('noSitesMessage')} />}
      />
    </Screen>
  );
}
