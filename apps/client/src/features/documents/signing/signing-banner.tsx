import type { Document } from '@safety/contract';
import PenLine from 'lucide-react-native/icons/pen-line';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { SyncBadge, useDayText } from '../../../core';
import { Banner, Button, Column, IconButton } from '../../../ui';
import { detailsHref } from '../addresses';
import { changesSince } from './changes';
import { useSigningStrings } from './strings';
import { useSigner } from './use-signer';

/** Over an open document: that it is to be signed and what has changed, or that it has been signed. */
export function SigningBanner({ document }: { document: Document }): ReactNode {
  const t = useSigningStrings();
  const dayText = useDayText();
  const signer = useSigner(document);
  const [hidden, hide] = useState<string>();
  if (!signer) return null;
  const { name, isMe, signOff, hasSigned } = signer;

  if (hasSigned && signOff?.signedAt) {
    const message = t(isMe ? 'youSigned' : 'theySigned', { name, date: dayText(signOff.signedAt) });
    return (
      <Banner tone="valid" message={message}>
        <Column>
          <SyncBadge entry={signOff.entry} />
        </Column>
      </Banner>
    );
  }

  const { changes, isCut } = changesSince(document, signOff?.signedRevision);
  const request = isMe ? t('readThenSign') : t('handOver', { name });
  const message = changes && !isCut ? `${request} ${t('changes', { changes })}` : request;
  if (message === hidden) return null;
  const revisions = `${detailsHref(document.id)}?view=revisions`;
  return (
    <Banner tone="primary" icon={PenLine} message={message}>
      {isCut ? (
        <Button variant="quiet" label={t('allChanges')} href={revisions} />
      ) : (
        <IconButton label={t('hide')} icon={X} onPress={() => hide(message)} />
      )}
    </Banner>
  );
}
