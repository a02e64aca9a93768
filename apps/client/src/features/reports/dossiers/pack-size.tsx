import {
  PACK_KINDS,
  PACK_LIMITS,
  sizeAuditPack,
  type PackScope,
  type PackSize,
} from '@safety/contract';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../../core';
import { Card, Facts, formatSize, Loaded, Notice, Section, Text } from '../../../ui';
import { formatCount } from '../../../ui/format';
import { useStrings } from './strings';

function Counts({ counts, records, files, bytes, over }: PackSize): ReactNode {
  const t = useStrings();
  if (over) {
    const limits = { ...PACK_LIMITS, size: formatSize(PACK_LIMITS.bytes) };
    return <Notice tone="warning" title={t('tooLarge')} message={t(`over_${over}`, limits)} />;
  }
  const sources = formatCount(files) + (files > 0 ? ` (${formatSize(bytes)})` : '');
  return (
    <Card>
      <Text variant="heading" aria-live="polite">
        {t('records', { count: records })}
      </Text>
      <Facts
        facts={[
          ...PACK_KINDS.map((kind) => ({
            label: t(kind),
            value: formatCount(counts[kind]),
          })),
          { label: t('sourceFiles'), value: sources },
        ]}
      />
    </Card>
  );
}

export function WhatItHolds({ scope }: { scope: PackScope }): ReactNode {
  const t = useStrings();
  const source = useApiQuery(sizeAuditPack, { body: scope });
  return (
    <Section title={t('holds')}>
      <Loaded source={source}>{(size) => <Counts {...size} />}</Loaded>
    </Section>
  );
}
