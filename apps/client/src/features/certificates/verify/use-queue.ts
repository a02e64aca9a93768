import { listCertificatesToVerify } from '@safety/contract';
import { useEffect, useState } from 'react';
import { useApiList, useEntries, useRows, useToday } from '../../../core';
import type { ListSource } from '../../../ui';
import { withStatus, type ShownCertificate } from '../data';
import { certificates, saveCertificate } from '../offline';

interface Queue {
  source: ListSource<ShownCertificate>;
  open: ShownCertificate | undefined;
  choose: (id: string) => void;
}

/** The open certificate stays open while the queue shifts. When it leaves, the next takes its place. */
export function useQueue(): Queue {
  const today = useToday();
  const source = useApiList(listCertificatesToVerify, { query: {} });
  const corrections = useEntries(saveCertificate).filter(({ failure }) => !failure);
  const data = source.data
    ?.filter(({ id }) => !corrections.some(({ input }) => input.params.id === id))
    .map((row) => withStatus(row, today));

  // A correction that went through the outbox has changed the queue too.
  const stored = useRows(certificates);
  const { refetch } = source;
  useEffect(() => void refetch?.(), [stored, refetch]);

  const [place, setPlace] = useState({ id: '', index: 0 });
  const open = data?.find(({ id }) => id === place.id) ?? data?.[place.index] ?? data?.[0];
  const index = open && data?.indexOf(open);
  if (open && (open.id !== place.id || index !== place.index)) {
    setPlace({ id: open.id, index: index ?? 0 });
  }
  return { source: { ...source, data }, open, choose: (id) => setPlace({ ...place, id }) };
}
