import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { useRows } from '../../../core';
import { ListSection, Text } from '../../../ui';
import { documentHref } from '../addresses';
import { signOffs } from '../offline';
import { OfflineBadge } from '../offline-status';
import { useOwed, type Owed } from '../sign-offs';
import { changesSince } from './changes';
import { RefusedSignatures } from './refused-signatures';
import { useSigningStrings } from './strings';

interface Props {
  title: string;
  data: readonly Owed[];
  describe: (owed: Owed) => string;
}

function OwedSection({ title, data, describe }: Props): ReactNode {
  return (
    <ListSection
      title={title}
      source={{ data }}
      row={(owed) => ({
        title: owed.title,
        subtitle: describe(owed),
        icon: PenLine,
        href: documentHref(owed.id),
        badges: <OfflineBadge document={owed} />,
      })}
    />
  );
}

const countWithoutSignIn = ({ byMembers }: Owed): number =>
  byMembers.filter(({ email }) => !email).length;

/** For a list of another feature that asks the signed-in person to sign this document. */
export function SigningNotes({ documentId }: { documentId: string }): ReactNode {
  const t = useSigningStrings();
  const owed = useOwed()?.find(({ id, byMe }) => id === documentId && byMe);
  if (!owed) return null;
  const { changes } = changesSince(owed, owed.byMe?.signedRevision);
  return (
    <>
      <OfflineBadge document={owed} />
      {changes !== '' && (
        <Text variant="small">
          {t('revisionWithChanges', { revision: owed.revision, changes })}
        </Text>
      )}
    </>
  );
}

interface Listed {
  /** The documents that the screen already asks this person to sign. */
  except: readonly string[];
}

function OwedSections({ except }: Listed): ReactNode {
  const t = useSigningStrings();
  const all = useOwed() ?? [];

  function describeMine(owed: Owed): string {
    const { changes } = changesSince(owed, owed.byMe?.signedRevision);
    return t(changes ? 'revisionWithChanges' : 'revision', { revision: owed.revision, changes });
  }

  return (
    <>
      <OwedSection
        title={t('toSign')}
        data={all.filter(({ id, byMe }) => byMe && !except.includes(id))}
        describe={describeMine}
      />
      <OwedSection
        title={t('toCollect')}
        data={all.filter((owed) => countWithoutSignIn(owed) > 0)}
        describe={(owed) => t('cannotSignIn', { count: countWithoutSignIn(owed) })}
      />
    </>
  );
}

/** For Home. The documents are read from the disk only if someone has been asked to sign. */
export function DocumentsToSign({ except }: Listed): ReactNode {
  const anyAsked = useRows(signOffs)?.some(({ asked }) => asked);
  return (
    <>
      <RefusedSignatures />
      {anyAsked && <OwedSections except={except} />}
    </>
  );
}
