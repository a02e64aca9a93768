import {
  EXPORT_FORMATS,
  EXPORT_TYPES,
  type ExportEndpoint,
  type ExportFormat,
} from '@safety/contract';
import { outbox } from '@safety/sync';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useMe, useRows, useToday } from '../../../core';
import { useDownload } from '../../../core/files/use-download';
import {
  Button,
  Choice,
  Dialog,
  formatSize,
  Notice,
  Text,
  useErrorText,
  useOverlays,
} from '../../../ui';
import { EXPORTS, type ExportKind } from './kinds';
import { useStrings } from './strings';

interface Request {
  kind: ExportKind;
  filters: object;
  scope: 'listed' | 'everything';
}

function ExportDialog({ kind, filters, scope, close }: Request & { close: () => void }): ReactNode {
  const t = useStrings();
  const errorText = useErrorText();
  const download = useDownload();
  const today = useToday();
  const mayRead = useMe().role === 'admin' || kind === 'assets' ? 'all' : 'teams';
  const unsent = useRows(outbox)?.length ?? 0;
  const [format, setFormat] = useState<ExportFormat>('xlsx');
  const [{ received, failure }, setProgress] = useState<{ received?: number; failure?: string }>(
    {},
  );
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), []);

  async function start(): Promise<void> {
    const onBytes = (bytes: number): void => setProgress({ received: bytes });
    onBytes(0);
    await download<ExportEndpoint<object>>(
      EXPORTS[kind],
      { query: { ...filters, format } },
      { name: `${t(kind)} ${today}.${format}`, type: EXPORT_TYPES[format] },
      { onBytes, abort: (running.current = new AbortController()) },
    ).then(close, (error: unknown) => setProgress({ failure: errorText(error) }));
  }

  return (
    <Dialog
      title={t(`${kind}Export`)}
      notice={failure && <Notice tone="danger" message={t('failed', { reason: failure })} />}
      actions={
        <>
          <Button grow label={t('cancel')} onPress={() => close()} />
          <Button grow variant="primary" label={t('export')} onPress={start} />
        </>
      }
    >
      <Text>{t(scope === 'listed' ? 'listed' : `${mayRead}Records`)}</Text>
      {unsent > 0 && <Notice tone="warning" message={t('unsent')} />}
      {received === undefined ? (
        <Choice
          label={t('format')}
          hint={t(`${format}Hint`)}
          options={EXPORT_FORMATS.map((value) => ({ value, label: t(value) }))}
          value={format}
          onChange={setFormat}
        />
      ) : (
        <Text variant="stamp">{t('received', { size: formatSize(received) })}</Text>
      )}
    </Dialog>
  );
}

/** Returns a function that asks for a format, and hands over the file once all of it is here. */
export function useExport(): (request: Request) => void {
  const { ask } = useOverlays();
  return (request) => void ask((close) => <ExportDialog {...request} close={close} />);
}
