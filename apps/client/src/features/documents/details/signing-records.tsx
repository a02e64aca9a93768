import { getSigningProgress, type Document } from '@safety/contract';
import { useQueryClient } from '@tanstack/react-query';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useEffect, useState, type ReactNode } from 'react';
import { useApiQuery, useEntries } from '../../../core';
import { Column, Loaded, SearchField, Select } from '../../../ui';
import { Tabs } from '../../../ui/navigation/tabs';
import { sendSignature } from '../offline';
import { OwingList } from './owing-list';
import { ProgressCard } from './progress-card';
import { RevisionList } from './revision-list';
import { SignatureList } from './signature-list';
import { useDetailStrings } from './strings';

const VIEWS = ['owing', 'signed', 'revisions'] as const;

/** Reads the figures again on return, after a new revision, and when a signature leaves this device. */
function useFreshSignatures(revision: number): void {
  const queries = useQueryClient();
  const focused = useIsFocused();
  const unsent = useEntries(sendSignature).length;
  useEffect(() => {
    if (focused) void queries.invalidateQueries();
  }, [queries, focused, unsent, revision]);
}

/** Who has and has not signed: everyone for an admin, and their own teams for a supervisor. */
export function SigningRecords({ document }: { document: Document }): ReactNode {
  const t = useDetailStrings();
  const { id, archived, revisions } = document;
  const progress = useApiQuery(getSigningProgress, { params: { id } });
  useFreshSignatures(document.revision);
  const params = useLocalSearchParams<{ view?: string }>();
  const [typed, setTyped] = useState('');
  const search = useDeferredValue(typed.trim());
  const [chosen, setChosen] = useState<string | null>(null);
  const revision = Number(chosen ?? document.revision);

  const isAsked = !archived && progress.data?.asked !== 0;
  const views = VIEWS.filter((one) => one !== 'owing' || isAsked);
  const usual = isAsked && progress.data ? 'owing' : 'revisions';
  const view = views.find((one) => one === params.view) ?? usual;

  return (
    <>
      <Loaded source={progress}>
        {(data) => !archived && <ProgressCard document={document} progress={data} />}
      </Loaded>
      {Boolean(progress.data ?? progress.error) && (
        <Column>
          <Tabs
            label={t('show')}
            options={views.map((value) => ({ value, label: t(value) }))}
            value={view}
            onChange={(value) => router.setParams({ view: value })}
          />
          {view === 'signed' && revisions.length > 1 && (
            <Select
              unlabelled
              label={t('revisionColumn')}
              options={revisions.map((one) => ({
                value: String(one.revision),
                label: t('revision', { revision: one.revision }),
              }))}
              clearable={false}
              value={String(revision)}
              onChange={setChosen}
            />
          )}
          {view === 'revisions' ? (
            <RevisionList document={document} signatures={progress.data?.signatures} />
          ) : (
            <SearchField label={t('search')} value={typed} onChange={setTyped} />
          )}
          {view === 'owing' && <OwingList document={document} search={search} />}
          {view === 'signed' && (
            <SignatureList key={revision} documentId={id} revision={revision} search={search} />
          )}
        </Column>
      )}
    </>
  );
}
