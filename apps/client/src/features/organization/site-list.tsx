import type { Site } from '@safety/contract';
import Ban from 'lucide-react-native/icons/ban';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Badge, Button, Empty, List, Screen, useOverlays } from '../../ui';
import { useSites } from './data';
import { SiteDialog } from './site-dialog';
import { useStrings } from './strings';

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
