import {
  createImport,
  getImport,
  MAX_IMPORT_BYTES,
  NoConnection,
  type ImportChoices,
  type ImportKind,
  type ImportQuestion,
  type ImportResult,
  type ImportRun,
} from '@safety/contract';
import { MINUTE, SECOND } from '@safety/domain';
import { useQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { useApiWrite, useSync } from '../../core';
import type { useUpload } from '../../core/files/use-upload';
import type { PickedUpload } from '../../platform/choose-upload';
import { useErrorText } from '../../ui';
import { useStrings } from './strings';

interface State {
  file: PickedUpload | null;
  choices: ImportChoices;
  /** Answered ones stay, so that an answer can be changed. */
  questions: ImportQuestion[];
  columns: ImportResult['columns'];
  /** The id of the request that is under way. */
  running?: string;
  dryRun: boolean;
  /** Always of the file and choices above. */
  result?: ImportResult;
  error?: string;
}

interface Import extends State {
  progress?: ImportRun;
  run: (file: PickedUpload, choices: ImportChoices, dryRun: boolean) => Promise<void>;
}

const EMPTY: State = { file: null, choices: {}, questions: [], columns: [], dryRun: true };

export function useImport(kind: ImportKind, upload: ReturnType<typeof useUpload>): Import {
  const t = useStrings();
  const errorText = useErrorText();
  const { call } = useSync();
  const write = useApiWrite();
  const [state, setState] = useState(EMPTY);
  const latest = useRef('');
  const { running = '' } = state;
  const { data: progress } = useQuery({
    queryKey: [getImport.path, running],
    queryFn: () => call(getImport, { params: { id: running } }),
    enabled: running !== '' && !upload.progress,
    refetchInterval: SECOND / 2,
    retry: false,
  });

  async function run(file: PickedUpload, choices: ImportChoices, dryRun: boolean): Promise<void> {
    const id = (latest.current = uuid());
    const kept = file === state.file ? state : EMPTY;
    const next = { file, choices, dryRun, questions: kept.questions, columns: kept.columns };
    if (file.size > MAX_IMPORT_BYTES) return setState({ ...next, error: t('tooLarge') });
    setState({ ...next, running: id });
    try {
      const { key: fileKey } = await upload.send(file);
      const body = { ...choices, id, kind, fileKey, fileName: file.name, dryRun };
      const result = await (dryRun ? call : write)(
        createImport,
        { body },
        { timeoutMs: 10 * MINUTE },
      );
      const earlier = kept.questions.filter(
        (one) => one.id !== 'columns' && !result.questions.some((open) => open.id === one.id),
      );
      const questions = [...earlier, ...result.questions];
      if (latest.current === id) setState({ ...next, questions, columns: result.columns, result });
    } catch (error) {
      const message = !dryRun && error instanceof NoConnection ? t('unheard') : errorText(error);
      if (latest.current === id) setState({ ...next, dryRun: true, error: message });
    }
  }

  return { ...state, progress, run };
}
