import { IMPORT_KINDS, listImports, type ImportRun } from '@safety/contract';
import Award from 'lucide-react-native/icons/award';
import Ban from 'lucide-react-native/icons/ban';
import FileUp from 'lucide-react-native/icons/file-up';
import Forklift from 'lucide-react-native/icons/forklift';
import IdCard from 'lucide-react-native/icons/id-card';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactNode } from 'react';
import { useApiList } from '../../core';
import { useLive } from '../../core/live';
import { Badge, Empty, formatMoment, List, Screen, Section, Text, type RowContent } from '../../ui';
import { useDirectory } from '../people';
import { useCountsText } from './outcome';
import { useStrings } from './strings';

const ICONS = { people: IdCard, certificates: Award, assets: Forklift };

/** The row that leads here from Organization. */
export function useImportLink(): RowContent {
  const t = useStrings();
  return { title: t('title'), subtitle: t('summary'), icon: FileUp, href: '/imports' };
}

function Result({ run }: { run: ImportRun }): ReactNode {
  const t = useStrings();
  const countsText = useCountsText();
  if (run.stage === 'stopped') return <Badge label={t('stopped')} icon={Ban} tone="danger" />;
  if (run.stage !== 'done') return <Badge label={t('running')} icon={RefreshCw} tone="primary" />;
  const rejected = t('rejectedBadge', { rejected: run.rejectedCount });
  return (
    <>
      <Text>{countsText(run)}</Text>
      {run.rejectedCount > 0 && <Badge label={rejected} icon={TriangleAlert} tone="warning" />}
    </>
  );
}

/** Its children are notices, shown at the top. */
export function ImportList({ children }: PropsWithChildren): ReactNode {
  const t = useStrings();
  const directory = useDirectory();
  const source = useApiList(listImports, { query: {} });
  useLive(listImports);
  const by = ({ userId }: ImportRun): string =>
    userId ? (directory?.get(userId)?.name ?? '') : t('commandLine');

  return (
    <Screen title={t('title')} parent="/organization">
      {children}
      <List
        label={t('title')}
        source={{ data: IMPORT_KINDS.map((id) => ({ id })) }}
        row={({ id }) => ({
          title: t(`${id}Title`),
          subtitle: t(`${id}About`),
          icon: ICONS[id],
          href: `/imports/new?kind=${id}`,
        })}
        empty={null}
      />
      <Section title={t('recent')}>
        <List
          label={t('recent')}
          source={source}
          row={(run) => ({
            title: run.fileName || t(run.kind),
            subtitle: `${t(run.kind)} · ${by(run)}`,
            stamp: formatMoment(run.startedAt),
            badges: <Result run={run} />,
          })}
          columns={[
            { title: t('file'), weight: 1.4 },
            { title: t('kind'), weight: 0.8, cell: ({ kind }) => t(kind) },
            {
              title: t('when'),
              weight: 1.2,
              cell: ({ startedAt }) => <Text variant="stamp">{formatMoment(startedAt)}</Text>,
            },
            { title: t('by'), cell: by },
            { title: t('result'), weight: 2.6, cell: (run) => <Result run={run} /> },
          ]}
          empty={<Empty icon={FileUp} title={t('none')} message={t('noneMessage')} />}
        />
      </Section>
    </Screen>
  );
}
