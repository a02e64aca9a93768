import {
  getImportSample,
  IMPORT_KINDS,
  type ImportChoices,
  type ImportKind,
  type ImportRun,
} from '@safety/contract';
import { useLocalSearchParams } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { UploadField } from '../../core/files/upload-field';
import { useDownload } from '../../core/files/use-download';
import { useUpload } from '../../core/files/use-upload';
import {
  Button,
  Checkbox,
  Empty,
  Notice,
  Progress,
  Row,
  Screen,
  SideBySide,
  useLeave,
} from '../../ui';
import { Paid } from '../organization';
import { Columns, Questions } from './choices';
import { Outcome, useCountsText } from './outcome';
import { useStrings } from './strings';
import { useImport } from './use-import';

const IMPORTS = '/imports';
const BY_HAND: Partial<Record<ImportKind, string>> = {
  people: '/people/new',
  assets: '/equipment/new',
};
// Systems disagree about a CSV file's type. Windows calls it an Excel file.
const TYPES = [
  'text/*',
  'text/csv',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

/** Where each stage begins on the bar. Only storing knows how far it has come. */
const STAGES = { reading: 0.05, checking: 0.3, storing: 0.4 };

function Running({ stage = 'reading', fraction = 0 }: Partial<ImportRun>): ReactNode {
  const t = useStrings();
  const shown = stage === 'reading' || stage === 'checking' ? stage : 'storing';
  return <Progress label={t(shown)} fraction={STAGES[shown] + (1 - STAGES.storing) * fraction} />;
}

interface Props {
  /** The step that follows an import of people. */
  afterPeople: ReactNode;
}

function Importing({ kind, afterPeople }: Props & { kind: ImportKind }): ReactNode {
  const t = useStrings();
  const countsText = useCountsText();
  const download = useDownload();
  const leave = useLeave(IMPORTS);
  const upload = useUpload();
  const { file, choices, questions, columns, running, dryRun, result, error, progress, run } =
    useImport(kind, upload);
  const frame = { kind: 'form', title: t(`${kind}Title`), parent: IMPORTS } as const;
  const settled = result?.questions.length === 0 ? result : undefined;

  if (settled && !dryRun) {
    return (
      <Screen
        key="done"
        {...frame}
        actions={<Button grow variant="primary" label={t('done')} onPress={leave} />}
      >
        <Notice tone="valid" title={t('imported')} message={countsText(settled)} />
        {kind === 'people' && afterPeople}
        <Outcome title={t('result')} result={settled} />
      </Screen>
    );
  }
  if (running && !dryRun) {
    return (
      <Screen {...frame} subtitle={file?.name}>
        <Running {...progress} />
      </Screen>
    );
  }

  const preview = (next: ImportChoices): void => void (file && run(file, next, true));
  const count = settled ? settled.created + settled.updated : 0;
  const sample = { name: t('sampleName', { kind: t(kind) }), type: 'text/csv' };
  const picker = (
    <UploadField
      label={t('spreadsheet')}
      hint={file ? undefined : `${t(`${kind}About`)} ${t('spreadsheetHint')}`}
      types={TYPES}
      icon={FileSpreadsheet}
      chooseLabel={t('choose')}
      disabled={running !== undefined}
      value={file}
      onChange={(picked) => void (picked && picked !== file && run(picked, {}, true))}
    />
  );
  const failure = error && (
    <Notice tone="danger" message={error}>
      <Button label={t('tryAgain')} onPress={() => preview(choices)} />
    </Notice>
  );
  const confirm = file && settled && (
    <Button
      grow
      variant="primary"
      label={count > 0 ? t('import', { count }) : t('nothingToImport')}
      disabled={count === 0}
      onPress={() => run(file, choices, false)}
    />
  );

  const settings = (
    <>
      {kind === 'assets' ? <Paid feature={t('assets')}>{picker}</Paid> : picker}
      {!file && (
        <Row gap="sm" justify="center" wrap>
          <Button
            variant="quiet"
            label={t('sample')}
            icon={Download}
            onPress={() => download(getImportSample, { params: { kind } }, sample)}
          />
          {kind in BY_HAND && (
            <Button variant="quiet" label={t('byHand')} icon={Plus} href={BY_HAND[kind]} />
          )}
        </Row>
      )}
      <Questions questions={questions} choices={choices} onChange={preview} />
      {columns.length > 0 && (
        <Columns kind={kind} columns={columns} choices={choices} onChange={preview} />
      )}
      {columns.length > 0 && kind === 'certificates' && (
        <Checkbox
          label={t('verified')}
          hint={t('verifiedHint')}
          value={choices.verified ?? false}
          onChange={(verified) => preview({ ...choices, verified })}
        />
      )}
    </>
  );
  const outcome = settled ? (
    <Outcome title={t('preview')} result={settled} />
  ) : (
    <Empty icon={FileSpreadsheet} title={t('noPreview')} message={t('noPreviewMessage')} />
  );

  return (
    <Screen
      {...frame}
      kind="wide"
      notice={upload.progress ?? (running ? <Running {...progress} /> : failure)}
      actions={upload.cancelButton ?? confirm}
    >
      <SideBySide first={settings} second={outcome} weight={0.8} />
    </Screen>
  );
}

export function ImportScreen(props: Props): ReactNode {
  const params = useLocalSearchParams<{ kind?: string }>();
  const kind = IMPORT_KINDS.find((known) => known === params.kind) ?? 'people';
  return <Importing key={kind} kind={kind} {...props} />;
}
