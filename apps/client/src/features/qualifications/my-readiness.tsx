import { isMet } from '@safety/domain';
import type { ReactNode } from 'react';
import { StaleRecordsAge, SyncBadge, useMe } from '../../core';
import { Button, List, Notice, Row, Section } from '../../ui';
import { useCertificates } from '../certificates';
import { SigningNotes, useSignOffs } from '../documents';
import { useTrainingListing, useTrainingOf } from '../training';
import { useReadiness } from './data';
import { ownHref, stepFor } from './next-step';
import { ReadinessSummary } from './readiness-card';
import { useStrings } from './strings';
import { unsentEvidence } from './unsent-evidence';
import { StateBadge } from './badges';

/** The signed-in person's, with each reason leading to what mends it. */
export function MyReadiness(): ReactNode {
  const t = useStrings();
  const me = useMe();
  const readiness = useReadiness(me.id);
  const certificates = useCertificates(me.id);
  const training = useTrainingOf(me.id);
  const listing = useTrainingListing();
  const unsent = unsentEvidence({
    certificates,
    training,
    signOffs: useSignOffs()?.filter(({ userId }) => userId === me.id),
  });
  if (!readiness) return null;
  const all = readiness.standings.map((standing) => ({ ...standing, id: standing.targetId }));
  const reasons = all.filter((standing) => !isMet(standing));
  const restsOnChanged = all.some(
    (one) => isMet(one) && certificates?.some(({ id, entry }) => entry && id === one.evidenceId),
  );
  return (
    <Section title={t('myReadiness')}>
      <ReadinessSummary readiness={readiness}>
        {readiness.status === 'unset' && me.role === 'admin' && (
          <Row>
            <Button label={t('setRequirements')} href="/organization/requirements" />
          </Row>
        )}
        <StaleRecordsAge />
      </ReadinessSummary>
      {restsOnChanged && <Notice tone="primary" message={t('unconfirmed')} />}
      {reasons.length > 0 && (
        <List
          label={t('reasons')}
          source={{ data: reasons }}
          row={(reason) => {
            const entry = unsent.get(reason.id);
            const step = stepFor(reason);
            const taken = training?.find(({ course }) => course.id === reason.id);
            return {
              title: reason.name,
              tone: 'danger',
              // Asking again would have them do it twice.
              subtitle: t(
                entry
                  ? 'unsent'
                  : step === 'awaitIt' && me.role === 'admin'
                    ? 'adminAwaitsIt'
                    : step,
              ),
              stamp: taken && listing.row(taken).stamp,
              badges: entry ? (
                <SyncBadge entry={entry} />
              ) : (
                <>
                  <StateBadge standing={reason} />
                  {reason.kind === 'procedure' && <SigningNotes documentId={reason.id} />}
                </>
              ),
              href: entry ? undefined : ownHref(reason, me.id),
            };
          }}
          empty={null}
        />
      )}
    </Section>
  );
}
