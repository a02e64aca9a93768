import { useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useMe } from '../../../core';
import { Empty, Loading, Screen, useOverlays } from '../../../ui';
import { useManagedPeople } from '../../people';
import { useCertificateTypes } from '../data';
import { useStrings as useSharedStrings } from '../strings';
import { WithCertificate } from '../with-certificate';
import { CertificateForm } from './certificate-form';
import { useStrings } from './strings';

function Renewal({ id }: { id: string }): ReactNode {
  const t = useStrings();
  const shared = useSharedStrings();
  const { toast } = useOverlays();
  const me = useMe();
  return (
    <WithCertificate id={id} isForm>
      {(old) => (
        <CertificateForm
          title={shared('renew')}
          userId={old.userId}
          start={old}
          onSaved={() => toast(t(old.userId === me.id ? 'ownRenewalSaved' : 'renewalSaved'))}
        />
      )}
    </WithCertificate>
  );
}

/** The address may name the holder and the type, or the certificate that this one renews. */
export function NewCertificate(): ReactNode {
  const t = useStrings();
  const title = useSharedStrings()('add');
  const me = useMe();
  const params = useLocalSearchParams<{ userId?: string; typeId?: string; renews?: string }>();
  const { userId = me.id, typeId, renews } = params;
  const types = useCertificateTypes();
  const people = useManagedPeople();

  if (renews) return <Renewal id={renews} />;
  if (types && (userId === me.id || people?.get(userId))) {
    return <CertificateForm title={title} userId={userId} start={types.get(typeId)} />;
  }
  return (
    <Screen kind="form" title={title} parent="/">
      {types && people ? (
        <Empty icon={Lock} title={t('notYoursTitle')} message={t('notYoursMessage')} />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}

export function EditCertificate(): ReactNode {
  const t = useStrings();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithCertificate id={id} isForm>
      {(existing) => (
        <CertificateForm title={t('editTitle')} userId={existing.userId} existing={existing} />
      )}
    </WithCertificate>
  );
}
