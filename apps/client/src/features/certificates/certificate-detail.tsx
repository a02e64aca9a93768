import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { FileCard, useMe } from '../../core';
import { DiscardButton, RefusalNotice } from '../../core/refusal-notice';
import { Button, Notice, Row, Screen, useConfirm, useLeave } from '../../ui';
import { useDirectory } from '../people';
import { CertificateCard } from './certificate-card';
import { useCertificates, type ShownCertificate } from './data';
import { LostChanges } from './lost-changes';
import { useStrings } from './strings';
import { useSecondLook } from './verify/second-look';
import { VerdictButtons } from './verify/verdict-buttons';
import { useCertificateWrite } from './writes';

interface Props {
  certificate: ShownCertificate;
  kind?: 'form';
  /** What later features add. */
  children?: ReactNode;
}

const lineageOf = ({ typeId, name }: ShownCertificate): string => typeId ?? name.toLowerCase();

function isUncheckedRenewal(one: ShownCertificate, old: ShownCertificate): boolean {
  const isLater =
    (one.issuedOn ?? '') >= (old.issuedOn ?? '') &&
    (one.expiresOn ?? '9999') > (old.expiresOn ?? '9999');
  return lineageOf(one) === lineageOf(old) && isLater && !one.verifiedAt && !one.rejectedAt;
}

/** Whoever can read a certificate may change it, and anyone but its holder may judge it. */
export function CertificateDetail({ certificate, kind, children }: Props): ReactNode {
  const t = useStrings();
  const confirm = useConfirm();
  const { id, userId, name, fileKey, expiresOn, rejectedAt, supersededBy, entry } = certificate;
  const isMine = useMe().id === userId;
  const holder = useDirectory()?.get(userId)?.name ?? '';
  const parent = isMine ? '/certificates' : '/';
  const leave = useLeave(parent);
  const write = useCertificateWrite(userId, certificate);
  const secondLook = useSecondLook(certificate);
  const editHref = `/certificates/${id}/edit`;
  const renewalId = useCertificates(userId)?.find((other) =>
    isUncheckedRenewal(other, certificate),
  )?.id;
  const successorId = supersededBy ?? renewalId;
  const mayRenew = expiresOn !== null && !successorId && !rejectedAt;

  async function remove(): Promise<void> {
    const question = {
      title: t('deleteQuestion'),
      message: t(isMine ? 'deleteMessage' : 'deleteTheirsMessage', { name, holder }),
      confirmLabel: t('delete'),
      destructive: true,
    };
    if (!(await confirm(question))) return;
    // Without the file, so that a certificate whose file was refused can still be deleted.
    await write({ ...certificate, fileKey: null }, { deleted: true });
    leave();
  }

  return (
    <Screen
      kind={kind}
      title={name}
      subtitle={isMine ? undefined : holder}
      parent={parent}
      actions={
        <>
          <Button grow label={t('edit')} icon={Pencil} href={editHref} />
          {mayRenew && (
            <Button
              grow
              variant={certificate.status === 'valid' ? 'secondary' : 'primary'}
              label={t('renew')}
              icon={CalendarPlus}
              href={`/certificates/new?renews=${id}`}
            />
          )}
        </>
      }
    >
      <LostChanges certificateId={id} />
      {entry && (
        <RefusalNotice entry={entry} title={t(certificate.deleted ? 'deletionRefused' : 'refused')}>
          <DiscardButton entries={[entry]} />
        </RefusalNotice>
      )}
      {rejectedAt !== null && (
        <Notice
          tone="danger"
          title={t('rejectedTitle')}
          message={certificate.rejectionReason ?? ''}
        >
          {isMine && !supersededBy && <Button label={t('correct')} href={editHref} />}
        </Notice>
      )}
      {successorId !== undefined && (
        <Notice tone="muted" message={t(supersededBy ? 'supersededNote' : 'renewalWaits')}>
          <Button label={t('openRenewal')} href={`/certificates/${successorId}`} />
        </Notice>
      )}
      <CertificateCard certificate={certificate}>
        {!isMine && !entry && (
          <Row wrap>
            <VerdictButtons certificate={certificate} secondLook={secondLook} />
          </Row>
        )}
      </CertificateCard>
      {fileKey !== null && <FileCard fileKey={fileKey} href={`/certificates/${id}/file`} />}
      {children}
      <Row>
        <Button variant="caution" label={t('delete')} icon={Trash} onPress={remove} />
      </Row>
    </Screen>
  );
}
