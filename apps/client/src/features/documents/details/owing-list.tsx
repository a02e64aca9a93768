import { listOwedSignatures, type Document, type OwedSignature } from '@safety/contract';
import MailX from 'lucide-react-native/icons/mail-x';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactNode } from 'react';
import { SyncBadge, useApiList } from '../../../core';
import { Badge, Button, Column, IconButton, List, Row, Text } from '../../../ui';
import { signingHref } from '../addresses';
import { useSignOffs } from '../sign-offs';
import { useDetailStrings } from './strings';
import { useWithdraw } from './use-withdraw';

export function OwingList({ document, search }: { document: Document; search: string }): ReactNode {
  const t = useDetailStrings();
  const source = useApiList(listOwedSignatures, { params: { id: document.id }, query: { search } });
  const { canWithdraw, withdraw } = useWithdraw(document.id);
  const unsent = useSignOffs()?.filter(
    (one) =>
      one.entry && one.documentId === document.id && one.signedRevision === document.revision,
  );

  const lastSigned = ({ signedRevision: revision }: OwedSignature): string =>
    revision ? t('signedEarlier', { revision }) : t('neverSigned');

  function badge({ id, canSignIn }: OwedSignature): ReactNode {
    const entry = unsent?.find(({ userId }) => userId === id)?.entry;
    if (entry) return <SyncBadge entry={entry} />;
    return !canSignIn && <Badge label={t('noSignIn')} icon={MailX} tone="muted" />;
  }

  const buttons = ({ id, name, ...person }: OwedSignature): ReactNode => (
    <Row gap="none">
      {canWithdraw(person) && (
        <IconButton
          label={t('withdrawName', { name })}
          icon={UserMinus}
          onPress={() => withdraw({ userIds: [id] }, name)}
        />
      )}
      <Button variant="quiet" label={t('collect')} href={signingHref(document.id, id)} />
    </Row>
  );

  const lastCell = (person: OwedSignature): ReactNode => (
    <Row grow gap="sm">
      <Column grow>{badge(person)}</Column>
      {buttons(person)}
    </Row>
  );

  return (
    <List
      key={search}
      search={search}
      label={t('owing')}
      source={source}
      row={(person) => ({
        title: person.name,
        subtitle: [person.jobTitle, lastSigned(person)].filter(Boolean).join(' · '),
        badges: badge(person),
        accessory: buttons(person),
      })}
      columns={[
        { title: t('name') },
        { title: t('jobTitle'), cell: ({ jobTitle }) => jobTitle },
        { title: t('lastSigned'), cell: lastSigned },
        { title: t('status'), weight: 1.5, cell: lastCell },
      ]}
      empty={<Text color="muted">{t(search ? 'noMatches' : 'nobodyOwes')}</Text>}
    />
  );
}
