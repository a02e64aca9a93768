import { listUserEnrollments, listUserSignatures } from '@safety/contract';
import { isMet, type RequirementStanding } from '@safety/domain';
import { useCallback, type ReactNode } from 'react';
import { useApiQuery } from '../../core';
import { StoredSignature } from '../../core/files/stored-signature';
import { Button, Column, Dialog, formatMoment, Loaded, Notice, Text, useOverlays } from '../../ui';
import { signingHref } from '../documents';
import { AttemptHistory } from '../training';
import { useEvidenceStrings } from './evidence-strings';
import { isStuck } from './next-step';
import { useStrings } from './strings';
import { StateBadge } from './badges';

export interface Holder {
  id: string;
  name: string;
}

interface Props {
  person: Holder;
  standing: RequirementStanding;
}

function Attempts({ person, standing }: Props): ReactNode {
  const t = useEvidenceStrings();
  const source = useApiQuery(listUserEnrollments, { params: { id: person.id } });
  return (
    <Loaded source={source}>
      {({ items }) => {
        const attempts = items.find(({ courseId }) => courseId === standing.targetId)?.attempts;
        if (!attempts) return <Text color="muted">{t('notAssigned')}</Text>;
        return <AttemptHistory attempts={attempts} />;
      }}
    </Loaded>
  );
}

function Signatures({ person, standing }: Props): ReactNode {
  const t = useEvidenceStrings();
  const source = useApiQuery(listUserSignatures, {
    params: { id: person.id },
    query: { documentId: standing.targetId },
  });
  return (
    <Loaded source={source}>
      {({ items }) => {
        if (items.length === 0) return <Text color="muted">{t('neverSigned')}</Text>;
        return items.map(({ id, revision, signedAt, fileKey }) => {
          const caption = t('signedRevision', { revision, time: formatMoment(signedAt) });
          return (
            <Column key={id} gap="sm">
              <Text>{caption}</Text>
              {fileKey && <StoredSignature fileKey={fileKey} label={caption} />}
            </Column>
          );
        });
      }}
    </Loaded>
  );
}

function EvidenceDialog({ close, ...props }: Props & { close: () => void }): ReactNode {
  const t = useEvidenceStrings();
  const shared = useStrings();
  const { person, standing } = props;
  const { kind, targetId, evidenceId } = standing;
  const next = {
    certificate: {
      label: t('addCertificate'),
      href: `/certificates/new?userId=${person.id}&typeId=${targetId}`,
    },
    course: !evidenceId && { label: t('assign'), href: `/training/courses/${targetId}/assign` },
    procedure: { label: t('collectSignature'), href: signingHref(targetId, person.id) },
  }[kind];
  return (
    <Dialog
      title={standing.name}
      actions={
        <>
          <Button grow label={t('close')} onPress={() => close()} />
          {next && !isMet(standing) && !standing.retired && (
            <Button grow variant="primary" {...next} />
          )}
        </>
      }
    >
      <Column gap="sm">
        <Text variant="strong">{person.name}</Text>
        <StateBadge standing={standing} />
      </Column>
      {isStuck(standing) && <Notice tone="warning" message={shared('outOfUse')} />}
      {kind === 'certificate' && <Text color="muted">{t('noCertificate')}</Text>}
      {kind === 'course' && <Attempts {...props} />}
      {kind === 'procedure' && <Signatures {...props} />}
    </Dialog>
  );
}

type Opener = (
  person: Holder,
  standing: RequirementStanding,
) => { href: string } | { onPress: () => void };

/** Returns what makes a row or cell open the record behind a standing, or say that there is none. */
export function useEvidenceOpener(): Opener {
  const { ask } = useOverlays();
  return useCallback<Opener>(
    (person, standing) => {
      const { kind, evidenceId } = standing;
      if (kind === 'certificate' && evidenceId) return { href: `/certificates/${evidenceId}` };
      return {
        onPress: () => void ask((close) => <EvidenceDialog {...{ person, standing, close }} />),
      };
    },
    [ask],
  );
}
