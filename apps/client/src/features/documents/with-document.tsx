import type { Document } from '@safety/contract';
import { useLocalSearchParams } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import type { ComponentType, ReactNode } from 'react';
import { useRow } from '../../core';
import { Empty, Loading, Screen } from '../../ui';
import { documents } from './offline';
import { useStrings } from './strings';

/** A screen for the document that the address names, which says so if the device has none. */
export function withDocument(Content: ComponentType<{ document: Document }>): () => ReactNode {
  return function WithDocument() {
    const t = useStrings();
    const { id } = useLocalSearchParams<{ id: string }>();
    const document = useRow(documents, id);
    if (document) return <Content key={id} document={document} />;
    return (
      <Screen title={t('document')} parent="/folders">
        {document === undefined ? (
          <Loading />
        ) : (
          <Empty icon={FileText} title={t('goneTitle')} message={t('goneMessage')} />
        )}
      </Screen>
    );
  };
}
