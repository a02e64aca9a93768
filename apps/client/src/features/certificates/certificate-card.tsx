import type { ReactNode } from 'react';
import { FileCard } from '../../core';
import { Card, Facts, formatDate, Row, Text } from '../../ui';
import { CertificateBadges, STATUS_LOOKS } from './certificate-status';
import type { ShownCertificate } from './data';
import { useStrings } from './strings';

/** A certificate's status, details and file. */
export function CertificateCard({ certificate }: { certificate: ShownCertificate }): ReactNode {
  const t = useStrings();
  const { id, issuer, issuedOn, expiresOn, fileKey, verifiedAt, status } = certificate;
  return (
    <>
      <Card tone={STATUS_LOOKS[status].tone}>
        <Row gap="sm" wrap>
          <CertificateBadges certificate={certificate} />
        </Row>
        <Facts
          facts={[
            { label: t('issuedOn'), value: issuedOn ? formatDate(issuedOn) : t('notRecorded') },
            { label: t('expiresOn'), value: expiresOn ? formatDate(expiresOn) : t('noExpiry') },
            { label: t('issuer'), value: issuer },
          ]}
        />
        {!verifiedAt && (
          <Text variant="small" color="muted">
            {t('selfReportedHint')}
          </Text>
        )}
      </Card>
      {fileKey !== null && <FileCard fileKey={fileKey} href={`/certificates/${id}/file`} />}
    </>
  );
}
