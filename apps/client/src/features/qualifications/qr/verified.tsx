import type { QrVerification } from '@safety/contract';
import type { ReactNode } from 'react';
import { Card, Column, List, Section, SideBySide, Text } from '../../../ui';
import { LiveRegion } from '../../../ui/status/live-region';
import { CertificateBadges, certificateTone, useExpiryText } from '../../certificates';
import { ReadinessCard } from '../readiness-card';
import { useStrings as useReadinessStrings } from '../strings';
import { GateSiteSelect, type GateSite } from './gate-site';
import { Identity } from './identity';
import { useStrings } from './strings';

interface Props {
  verification: QrVerification;
  site: GateSite;
}

export function Verified({ verification, site }: Props): ReactNode {
  const t = useStrings();
  const expiryText = useExpiryText();
  const { user, readiness, certificates } = verification;
  const verdict = useReadinessStrings()(readiness.status);
  return (
    <SideBySide
      first={
        <Column>
          <LiveRegion role="alert" words={`${user.name}: ${verdict}`}>
            <ReadinessCard readiness={readiness} />
          </LiveRegion>
          <Card>
            <Identity person={user}>{t(user.photoKey ? 'compareFace' : 'noPhoto')}</Identity>
          </Card>
          <GateSiteSelect {...site} />
        </Column>
      }
      second={
        <Section title={t('certificates')}>
          <List
            label={t('certificates')}
            source={{ data: certificates }}
            empty={<Text color="muted">{t('noCertificates')}</Text>}
            row={(certificate) => ({
              title: certificate.name,
              subtitle: certificate.issuer,
              stamp: expiryText(certificate),
              tone: certificateTone(certificate),
              badges: <CertificateBadges certificate={certificate} />,
            })}
          />
        </Section>
      }
    />
  );
}
