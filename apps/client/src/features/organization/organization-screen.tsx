import { listTimeZones, putOrganization } from '@safety/contract';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useApiQuery, useApiWrite, useForm, useOrganization } from '../../core';
import { organizations } from '../../core/account';
import { useOverLatest } from '../../core/edits';
import { FormDialog } from '../../core/form-dialog';
import {
  Button,
  Card,
  Facts,
  List,
  Loaded,
  Row,
  Screen,
  Section,
  Select,
  SideBySide,
  TextField,
  useOverlays,
  type RowContent,
} from '../../ui';
import { useSites } from './data';
import { useStrings } from './strings';
import { Subscription } from './subscription';

/** A zone keeps its id when its city is renamed. */
const RENAMED: Record<string, string> = {
  Calcutta: 'Kolkata',
  Godthab: 'Nuuk',
  Katmandu: 'Kathmandu',
  Kiev: 'Kyiv',
  Rangoon: 'Yangon',
  Saigon: 'Ho Chi Minh',
};

const zoneName = (zone: string): string =>
  zone.replace(/\w+$/, (city) => RENAMED[city] ?? city).replaceAll('_', ' ');

function DetailsDialog({ close }: { close: () => void }): ReactNode {
  const t = useStrings();
  const write = useApiWrite();
  const organization = useOrganization();
  const { name, timeZone } = organization;
  const overLatest = useOverLatest(organizations, organization);
  const zones = useApiQuery(listTimeZones, {});
  const initial: { name: string; timeZone: string | null } = { name, timeZone };
  const form = useForm({
    schema: putOrganization.body,
    initial,
    save: async (saved) => write(putOrganization, { body: await overLatest(saved) }).then(close),
  });
  return (
    <FormDialog title={t('editDetails')} form={form} close={close}>
      <TextField label={t('name')} onSubmit={form.submit} {...form.field('name')} />
      <Loaded source={zones}>
        {({ items }) => (
          <Select
            label={t('timeZone')}
            hint={t('timeZoneHint')}
            clearable={false}
            options={items.map((value) => ({ value, label: zoneName(value) }))}
            {...form.field('timeZone')}
          />
        )}
      </Loaded>
    </FormDialog>
  );
}

function Details(): ReactNode {
  const t = useStrings();
  const { ask } = useOverlays();
  const { name, timeZone } = useOrganization();
  return (
    <Section title={t('details')}>
      <Card>
        <Facts
          facts={[
            { label: t('name'), value: name },
            // The spaces let a narrow screen break the line between words.
            { label: t('timeZone'), value: zoneName(timeZone).replaceAll('/', ' / ') },
          ]}
        />
        <Row>
          <Button
            label={t('editDetails')}
            icon={Pencil}
            onPress={() => void ask((close) => <DetailsDialog close={close} />)}
          />
        </Row>
      </Card>
    </Section>
  );
}

interface Props {
  /** Screens of later features that belong under this one. */
  links: RowContent[];
  /** Their settings. */
  children?: ReactNode;
}

export function OrganizationScreen({ links, children }: Props): ReactNode {
  const t = useStrings();
  const count = useSites()?.all.filter(({ closed }) => !closed).length;
  const sites = {
    title: t('sites'),
    subtitle: count === undefined ? undefined : t('siteCount', { count }),
    icon: MapPin,
    href: '/organization/sites',
  };
  const data = [sites, ...links].map((link) => ({ ...link, id: link.title }));

  return (
    <Screen title={t('title')}>
      <SideBySide
        first={<List label={t('title')} source={{ data }} row={(link) => link} empty={null} />}
        second={
          <>
            <Details />
            <Subscription />
            {children}
          </>
        }
      />
    </Screen>
  );
}
