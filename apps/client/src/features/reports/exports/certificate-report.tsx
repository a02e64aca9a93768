import {
  certificateFilters,
  listCertificateReport,
  VERIFICATIONS,
  type CertificateFilters,
} from '@safety/contract';
import { CERTIFICATE_STATUSES } from '@safety/domain';
import type { ReactNode } from 'react';
import { useApiList, useToday } from '../../../core';
import { useAddressFilters } from '../../../core/address-filters';
import { useRefreshOnReturn } from '../../../core/refresh-on-return';
import { DateField, List, Select, Text } from '../../../ui';
import {
  CertificateBadges,
  certificateTone,
  useCertificateTypes,
  useExpiryText,
  withStatus,
} from '../../certificates';
import { ReportFrame } from './report-frame';
import { useStrings } from './strings';

function Results({ query, empty }: { query: CertificateFilters; empty: ReactNode }): ReactNode {
  const t = useStrings();
  const today = useToday();
  const expiryText = useExpiryText();
  const source = useApiList(listCertificateReport, { query });
  useRefreshOnReturn(listCertificateReport);
  const data = source.data?.map((row) => ({ ...withStatus(row, today), holder: row.holder }));
  return (
    <List
      key={JSON.stringify(query)}
      label={t('certificates')}
      source={{ ...source, data }}
      row={(one) => ({
        title: one.holder,
        subtitle: one.name,
        stamp: expiryText(one),
        tone: certificateTone(one),
        badges: <CertificateBadges certificate={one} />,
        href: `/certificates/${one.id}`,
      })}
      columns={[
        { title: t('person') },
        { title: t('certificate'), cell: ({ name }) => name },
        { title: t('issuer'), cell: ({ issuer }) => issuer },
        {
          title: t('expiry'),
          weight: 1.3,
          cell: (one) => <Text variant="stamp">{expiryText(one)}</Text>,
        },
        { title: t('status'), weight: 1.4, cell: (one) => <CertificateBadges certificate={one} /> },
      ]}
      empty={empty}
    />
  );
}

export function CertificateReport(): ReactNode {
  const t = useStrings();
  const filters = useAddressFilters(certificateFilters);
  const { input } = filters;
  const options = {
    typeId: useCertificateTypes()?.all.map(({ id, name }) => ({ value: id, label: name })) ?? [],
    status: CERTIFICATE_STATUSES.map((value) => ({ value, label: t(value) })),
    verification: VERIFICATIONS.map((value) => ({ value, label: t(value) })),
  };
  const inputs = [
    ...(['typeId', 'status', 'verification'] as const).map((name) => (
      <Select key={name} label={t(name)} options={options[name]} {...input(name)} />
    )),
    ...(['expiresFrom', 'expiresTo'] as const).map((name) => (
      <DateField key={name} label={t(name)} {...input(name)} />
    )),
  ];
  return (
    <ReportFrame kind="certificates" filters={filters} inputs={inputs}>
      {(query, empty) => <Results query={query} empty={empty} />}
    </ReportFrame>
  );
}
