import { listDocumentSignatures, type DocumentSignature } from '@safety/contract';
import type { ReactNode } from 'react';
import { useApiList } from '../../../core';
import { formatMoment, List, Text, useOverlays, type RowContent } from '../../../ui';
import { useDirectory } from '../../people';
import { SignatureRecord } from './signature-record';
import { useDetailStrings } from './strings';

interface Props {
  documentId: string;
  revision: number;
  search: string;
}

export function SignatureList({ documentId, ...query }: Props): ReactNode {
  const t = useDetailStrings();
  const { ask } = useOverlays();
  const directory = useDirectory();
  const source = useApiList(listDocumentSignatures, { params: { id: documentId }, query });
  const collectorOf = ({ collectedBy }: DocumentSignature): string | undefined =>
    directory?.get(collectedBy)?.name;

  function rowOf(signature: DocumentSignature): RowContent {
    const name = collectorOf(signature);
    return {
      title: signature.name,
      subtitle: name && t('collectedByName', { name }),
      stamp: formatMoment(signature.signedAt),
      onPress: () =>
        void ask((close) => (
          <SignatureRecord documentId={documentId} signature={signature} close={close} />
        )),
    };
  }

  return (
    <List
      key={query.search}
      search={query.search}
      label={t('signed')}
      source={source}
      row={rowOf}
      columns={[
        { title: t('name') },
        { title: t('jobTitle'), cell: ({ jobTitle }) => jobTitle },
        { title: t('signed'), cell: (one) => <Text variant="stamp">{rowOf(one).stamp}</Text> },
        { title: t('collectedBy'), cell: collectorOf },
      ]}
      empty={<Text color="muted">{t(query.search ? 'noMatches' : 'nobodySigned')}</Text>}
    />
  );
}
