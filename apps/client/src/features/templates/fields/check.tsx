import { IMAGE_TYPES } from '@safety/contract';
import { CHECK_RESULTS, checkOf, type CheckValue } from '@safety/domain';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { FileCard, FileField } from '../../../core';
import { Badge, Card, Choice, Column, Row, Text, TextField } from '../../../ui';
import { useStrings } from '../strings';
import type { FieldAnswerProps, FieldInputProps, FieldView } from './field-view';

const LOOKS = {
  pass: { icon: Check, tone: 'valid' },
  fail: { icon: X, tone: 'danger' },
  na: { icon: Minus, tone: 'muted' },
} as const;

function CheckInput({
  field,
  path,
  cell,
  state,
  files,
  criticalAdvice,
  input,
}: FieldInputProps): ReactNode {
  const t = useStrings();
  const { onChange, error, attention, hint, ...frame } = input;
  const answer = checkOf(cell.answer);
  const failed = answer?.result === 'fail';

  // From the latest answer, since the note may have grown while a photo was on its way.
  const change = (part: Partial<CheckValue>): void =>
    onChange({ result: 'fail', ...checkOf(state.field(path).answer), ...part });

  return (
    <>
      <Choice
        {...frame}
        {...(!failed && { error, attention })}
        hint={[field.critical && t('criticalHint'), hint].filter(Boolean).join(' ')}
        options={CHECK_RESULTS.map((value) => ({ value, label: t(value), look: LOOKS[value] }))}
        value={answer?.result ?? null}
        onChange={(result) => change({ result })}
        notesFirst
      />
      {failed && field.critical ? criticalAdvice : null}
      {failed && (
        <Card tone="danger">
          <TextField
            kind="growing"
            label={t('whatIsWrong')}
            about={field.label}
            mark="required"
            error={error}
            attention={attention}
            value={answer.note ?? ''}
            onChange={(note) => change({ note })}
          />
          <FileField
            label={t('photoOfIt')}
            about={field.label}
            types={IMAGE_TYPES}
            hrefOf={files.hrefOf}
            host={files.hostFor?.(path)}
            value={answer.photo ?? null}
            onChange={(photo) => change({ photo })}
          />
        </Card>
      )}
    </>
  );
}

function CheckAnswer({ field, value, files }: FieldAnswerProps): ReactNode {
  const t = useStrings();
  const { result, note, photo } = checkOf(value) ?? {};
  if (!result) return null;
  return (
    <Column gap="sm">
      <Row gap="sm" wrap>
        <Badge label={t(result)} {...LOOKS[result]} />
        {result === 'fail' && field.critical ? (
          <Badge label={t('critical')} icon={TriangleAlert} tone="danger" />
        ) : null}
      </Row>
      {note ? <Text selectable>{note}</Text> : null}
      {photo ? <FileCard fileKey={photo} href={files.hrefOf?.(photo)} /> : null}
    </Column>
  );
}

export const check: FieldView = { Input: CheckInput, Answer: CheckAnswer };
