import { qrClaimsOf, type Member } from '@safety/contract';
import { isMet } from '@safety/domain';
import type { ReactNode } from 'react';
import { usePulledAt } from '../../../core';
import { useNow } from '../../../core/live';
import { Column, formatMoment, Section, Text } from '../../../ui';
import { formatSpan } from '../../../ui/format';
import { useCertificates, useExpiryText, type ShownCertificate } from '../../certificates';
import { useMembers } from '../../people';
import { useReadiness } from '../data';
import { useStateText } from '../badges';
import { useStrings } from './strings';

function Lines({ title, lines }: { title: string; lines: readonly string[] }): ReactNode {
  if (lines.length === 0) return null;
  return (
    <Column gap="xs">
      <Text variant="label">{title}</Text>
      {lines.map((line, index) => (
        <Text key={index} variant="small" color="muted">
          {line}
        </Text>
      ))}
    </Column>
  );
}

function RecordOf({ person, siteId }: { person: Member; siteId: string | null }): ReactNode {
  const t = useStrings();
  const expiryText = useExpiryText();
  const stateText = useStateText();
  const now = useNow();
  const pulledAt = usePulledAt();
  const certificates = useCertificates(person.id)?.filter(({ supersededBy }) => !supersededBy);
  const lacking = useReadiness(person.id, siteId)?.standings.filter((one) => !isMet(one));
  if (!pulledAt || !certificates || !lacking) return null;

  function lineOf(certificate: ShownCertificate): string {
    const words = { name: certificate.name, state: expiryText(certificate) };
    if (certificate.verifiedAt) return t('recordLine', words);
    return t(certificate.rejectedAt ? 'recordLineRejected' : 'recordLineSelfReported', words);
  }

  return (
    <Section title={t('lastRecord')}>
      <Text variant="small">
        {t('lastRecordAge', { time: formatMoment(pulledAt), age: formatSpan(pulledAt, now) })}
      </Text>
      <Text variant="small">{t('lastRecordCaveat')}</Text>
      <Text variant="strong">{person.name}</Text>
      <Lines
        title={t('lacking')}
        lines={lacking.map((one) => t('recordLine', { name: one.name, state: stateText(one) }))}
      />
      <Lines
        title={t('certificates')}
        lines={certificates.length > 0 ? certificates.map(lineOf) : [t('noCertificates')]}
      />
    </Section>
  );
}

/**
 * What this device holds of the person whom an unchecked code names. It has no card, colour, badge
 * or verdict, so that at a glance it cannot pass for a verification.
 */
export function LastRecord({ code, siteId }: { code: string; siteId: string | null }): ReactNode {
  const person = useMembers()?.get(qrClaimsOf(code)?.userId);
  return person?.active ? <RecordOf person={person} siteId={siteId} /> : null;
}
