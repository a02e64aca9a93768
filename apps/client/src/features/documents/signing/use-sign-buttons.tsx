import { MAX_ATTACHMENT_BYTES, type Document } from '@safety/contract';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { useMe, useSync } from '../../../core';
import { Button, useLeave, useOverlays } from '../../../ui';
import { usePick } from '../../../ui/inputs/select';
import { SignatureDialog } from '../../../ui/inputs/signature';
import { usePersonOptions } from '../../people';
import { detailsHref } from '../addresses';
import { sendSignature } from '../offline';
import { useOwed } from '../sign-offs';
import { useSigningStrings } from './strings';
import { useSigner } from './use-signer';

/** Null if nobody has to sign. `isShown` is whether the current revision's own file is on the screen. */
export function useSignButtons(document: Document, isShown: boolean): ReactNode {
  const t = useSigningStrings();
  const me = useMe();
  const sync = useSync();
  const { ask, toast } = useOverlays();
  const pick = usePick();
  const signer = useSigner(document);
  const { id, title, revision } = document;
  const members = useOwed()?.find((owed) => owed.id === id)?.byMembers ?? [];
  const options = usePersonOptions(members);
  const leave = useLeave(detailsHref(id));
  const isDue = signer && !signer.hasSigned;
  const isHandedOver = isDue && !signer.isMe;
  if (document.archived || (!isDue && members.length === 0)) return null;

  // The pad keeps the revision that was shown when it opened, even if another arrives meanwhile.
  function sign({ id: signerId, name }: { id: string; name: string }): void {
    const userId = signerId === me.id ? undefined : signerId;
    const words = { title, revision, collector: me.name };
    void ask((close) => (
      <SignatureDialog
        title={t('signatureOf', { name })}
        statement={t(userId ? 'collectedStatement' : 'statement', words)}
        onCancel={close}
        onSigned={async (png) => {
          const { key: fileKey } = await sync.files.add(png, 'image/png', MAX_ATTACHMENT_BYTES);
          const body = { revision, userId, fileKey, signedAt: sync.now() };
          await sync.enqueue(sendSignature, { params: { id }, body });
          close();
          if (userId) toast(t('collected', { name }));
          if (isHandedOver) leave();
        }}
      />
    ));
  }

  async function collect(): Promise<void> {
    const chosen = await pick({ label: t('whoSigns'), options });
    const member = members.find((one) => one.id === chosen);
    if (member) sign(member);
  }

  return (
    <>
      {members.length > 0 && !isHandedOver && (
        <Button
          grow
          variant={isDue ? 'secondary' : 'primary'}
          label={t('collect')}
          disabled={!isShown}
          onPress={() => void collect()}
        />
      )}
      {isDue && (
        <Button
          grow
          variant="primary"
          label={t('sign')}
          icon={PenLine}
          disabled={!isShown}
          onPress={() => sign(signer)}
        />
      )}
    </>
  );
}
