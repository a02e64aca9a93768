import { formatNumber } from '@safety/domain';
import type { ReactNode } from 'react';
import { DateField, formatDate, Text, TextField, useProblemText } from '../../../ui';
import { decimalMark as localMark } from '../../../ui/i18n';
import { Readout } from '../../../ui/readout';
import { textIn, type FieldInputProps, type FieldView } from './field-view';

export const text: FieldView = {
  Input: ({ cell, input }) => <TextField {...input} kind="growing" value={textIn(cell) ?? ''} />,
  Answer: ({ value }) => <Text selectable>{value}</Text>,
};

export const number: FieldView = {
  Input({ cell, decimalMark, input }) {
    const typed =
      typeof cell.answer === 'number' ? formatNumber(cell.answer, decimalMark) : textIn(cell);
    return <TextField {...input} kind="number" value={typed ?? ''} />;
  },
  Answer: ({ value }) => <Text selectable>{formatNumber(Number(value), localMark)}</Text>,
  failsEarly: (answer) => !/^\s*[-−]?[.,]?$/.test(String(answer ?? '')),
};

export const date: FieldView = {
  Input: ({ cell, input }) => <DateField {...input} value={textIn(cell)} />,
  Answer: ({ value }) => <Text selectable>{formatDate(String(value))}</Text>,
};

function Result({ field, cell: { value, warning }, decimalMark }: FieldInputProps): ReactNode {
  const problemText = useProblemText();
  return (
    <Readout
      label={field.label}
      value={value === null ? '' : formatNumber(Number(value), decimalMark)}
      warning={warning && problemText({ message: warning })}
    />
  );
}

export const calc: FieldView = { Input: Result, Answer: number.Answer };
