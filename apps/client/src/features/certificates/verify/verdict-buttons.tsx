import { rejectCertificate, verifyCertificate } from '@safety/contract';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BadgeX from 'lucide-react-native/icons/badge-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useApiWrite, useForm } from '../../../core';
import { FormDialog } from '../../../core/form-dialog';
import { Button, TextField, useOverlays } from '../../../ui';
import { useDirectory } from '../../people';
import type { ShownCertificate } from '../data';
import { useStrings } from './strings';

interface Props {
  certificate: ShownCertificate;
}

const useHolder = ({ userId }: ShownCertificate): string => useDirectory()?.get(userId)?.name ?? '';

function RejectDialog({ certificate, close }: Props & { close: () => void }): ReactNode {
  const t = useStrings();
  const write = useApiWrite();
  const { toast } = useOverlays();
  const { id, name, revision } = certificate;
  const holder = useHolder(certificate);
  const form = useForm({
    schema: rejectCertificate.body,
    initial: { reason: '', revision },
    async save(body) {
      await write(rejectCertificate, { params: { id }, body });
      close();
      toast(t('rejectedToast', { holder, name }));
    },
  });
  return (
    <FormDialog
      destructive
      title={t('rejectTitle', { name })}
      submitLabel={t('reject')}
      form={form}
      close={close}
    >
      <TextField
        kind="paragraph"
        label={t('reason')}
        hint={t('reasonHint', { holder })}
        {...form.field('reason')}
      />
    </FormDialog>
  );
}

/** Each names the revision on screen. One that was verified by mistake can still be rejected. */
export function VerdictButtons({
  certificate,
  secondLook,
}: Props & { secondLook?: () => void }): ReactNode {
  const t = useStrings();
  const write = useApiWrite();
  const { ask, toast } = useOverlays();
  const { id, name, revision, verifiedAt, rejectedAt } = certificate;
  const holder = useHolder(certificate);

  async function verify(): Promise<void> {
    await write(verifyCertificate, { params: { id }, body: { revision } });
    toast(t('verifiedToast', { holder, name }));
  }
  const reject = (): void =>
    void ask((close) => <RejectDialog certificate={certificate} close={close} />);

  if (secondLook) {
    return (
      <Button
        grow
        variant="caution"
        label={t('changed')}
        icon={TriangleAlert}
        onPress={secondLook}
      />
    );
  }
  return (
    <>
      {!rejectedAt && (
        <Button
          grow={!verifiedAt}
          variant="caution"
          label={t('reject')}
          icon={BadgeX}
          onPress={reject}
        />
      )}
      {!verifiedAt && (
        <Button
          grow={!rejectedAt}
          variant="primary"
          label={t('verify')}
          icon={BadgeCheck}
          onPress={verify}
        />
      )}
    </>
  );
}
