import type { PropsWithChildren, ReactNode } from 'react';
import { useToday } from '../../core';
import { Card, Facts, formatDate, formatMoment, Row, Text } from '../../ui';
import { useDirectory } from '../people';
import { CertificateBadges, certificateTone, verdictOf } from './certificate-status';
import { useCertificateTypes, type ShownCertificate } from './data';
import { useStrings } from './strings';

/** A certificate's status and details, and who has checked it. */
export function CertificateCard({
  certificate,
  children,
}: PropsWithChildren<{ certificate: ShownCertificate }>): ReactNode {
  const t = useStrings();
  const today = useToday();
  const types = useCertificateTypes();
  const directory = useDirectory();
  const { issuer, issuedOn, expiresOn, typeId } = certificate;
  const type = types?.get(typeId);
  const verdict = verdictOf(certificate);
  const checkedAt = certificate.verifiedAt ?? certificate.rejectedAt;
  const checker = directory?.get(certificate.verifiedBy ?? certificate.rejectedBy);
  const notes = [
    checkedAt &&
      checker &&
      t(`${verdict}Note`, { name: checker.name, time: formatMoment(checkedAt) }),
    checkedAt && !checker && t('checkedNote', { time: formatMoment(checkedAt) }),
    !checkedAt && !certificate.entry && t('selfReportedNote'),
    issuedOn && issuedOn > today && t('upcomingNote'),
    !type && types?.all.length && t('untypedNote'),
  ].filter(Boolean);

  return (
    <Card tone={certificateTone(certificate)}>
      <Row gap="sm" wrap>
        <CertificateBadges certificate={certificate} />
      </Row>
      <Facts
        facts={[
          { label: t('issuedOn'), value: issuedOn ? formatDate(issuedOn) : t('notRecorded') },
          { label: t('expiresOn'), value: expiresOn ? formatDate(expiresOn) : t('noExpiry') },
          { label: t('issuer'), value: issuer || t('notRecorded') },
          { label: t('type'), value: type?.name },
          { label: t('topic'), value: type?.topic },
        ]}
      />
      {notes.length > 0 && (
        <Text variant="small" color="muted">
          {notes.join(' ')}
        </Text>
      )}
      {children}
    </Card>
  );
}
