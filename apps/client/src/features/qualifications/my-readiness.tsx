import { isMet } from '@safety/domain';
import type { ReactNode } from 'react';
import { useMe } from '../../core';
import { Button, List, Notice, Row, Section } from '../../ui';
import { useCertificates } from '../certificates';
import { useSignOffs } from '../documents';
import { useTrainingOf } from '../training';
import { useReadiness } from './data';
import { ownHref, stepFor } from './mending';
import { Verdict } from './readiness-card';
import { StaleRecordsAge } from './records-age';
import { useStrings } from './strings';
import { StateBadge } from './wording';

/** The certificate types, courses and procedures in which this person has work that is unsent. */
function useUnsent(userId: string): Set<string | null> {
  return new Set([
    ...(useCertificates(userId) ?? []).flatMap((one) => (one.entry ? one.typeId : [])),
    ...(useTrainingOf(userId) ?? []).flatMap((one) => (one.entry ? one.courseId : [])),
    ...(useSignOffs() ?? []).flatMap((one) =>
      one.entry && one.userId === userId ? one.documentId : [],
    ),
  ]);
}

/** The signed-in person's, with each reason leading to what mends it. */
export function MyReadiness(): ReactNode {
  const t = useStrings();
  const me = useMe();
  const readiness = useReadiness(me.id);
  const unsent = useUnsent(me.id);
  if (!readiness) return null;
  const all = readiness.standings.map((standing) => ({ ...standing, id: standing.targetId }));
  const reasons = all.filter((standing) => !isMet(standing));
  return (
    <Section title={t('readiness')}>
      <Verdict readiness={readiness}>
        {readiness.status === 'unset' && me.role === 'admin' && (
          <Row>
            <Button label={t('setRequirements')} href="/organization/requirements" />
          </Row>
        )}
        <StaleRecordsAge />
      </Verdict>
      {all.some(({ id }) => unsent.has(id)) && <Notice tone="primary" message={t('unconfirmed')} />}
      {reasons.length > 0 && (
        <List
          label={t('reasons')}
          source={{ data: reasons }}
          row={(reason) => ({
            title: reason.name,
            subtitle: t(stepFor(reason)),
            tone: 'danger',
            badges: <StateBadge standing={reason} />,
            href: ownHref(reason, me.id),
            // Asking again would have them do it twice.
            ...(unsent.has(reason.id) && { subtitle: t('unsent'), href: undefined }),
          })}
          empty={null}
        />
      )}
    </Section>
  );
}
