import { formatNumber } from '@safety/domain';
import type { ReactNode } from 'react';
import { DateField, formatDate, Text, TextField, useProblemText } from '../../../ui';
import { decimalMark } from '../../../ui/language/current';
import { Readout } from '../../../ui/status/readout';
import { textIn, textOf, type FieldInputProps, type FieldView } from './field-view';
import { useLimitsHint } from './limits-hint';

export const text: FieldView = {
  Input: ({ cell, input }) => <TextField {...input} kind="growing" value={textOf(cell.answer)} />,
  Answer: ({ value }) => <Text selectable>{textOf(value)}</Text>,
};

function NumberInput(props: FieldInputProps): ReactNode {
  const { answer } = props.cell;
  const typed =
    typeof answer === 'number' ? formatNumber(answer, props.state.decimalMark) : textOf(answer);
  return <TextField {...props.input} hint={useLimitsHint(props)} kind="number" value={typed} />;
}

export const number: FieldView = {
  Input: NumberInput,
  Answer: ({ value }) => <Text selectable>{formatNumber(Number(value), decimalMark())}</Text>,
  short: true,
  failsEarly({ answer, value }, { min, max }) {
    if (typeof value !== 'number') return !/^\s*[-−]?[.,]?$/.test(textOf(answer));
    // More digits only take a number further from zero.
    return value > Math.max(max ?? value, 0) || value < Math.min(min ?? value, 0);
  },
};

export const date: FieldView = {
  Input: ({ cell, input }) => <DateField {...input} value={textIn(cell)} />,
  Answer: ({ value }) => <Text selectable>{formatDate(textOf(value))}</Text>,
  short: true,
};

function Result({ cell: { value, warning }, state, input }: FieldInputProps): ReactNode {
  const problemText = useProblemText();
  return (
    <Readout
      label={input.label}
      hint={input.hint}
      value={value === null ? '' : formatNumber(Number(value), state.decimalMark)}
      warning={warning && problemText({ message: warning })}
    />
  );
}

export const calc: FieldView = { Input: Result, Answer: number.Answer, short: true };
