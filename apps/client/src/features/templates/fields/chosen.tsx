import type { ReactNode } from 'react';
import { Checkbox, Choice, Select, Text } from '../../../ui';
import { useStrings } from '../strings';
import { textIn, type FieldView } from './field-view';

const MOST_OPTIONS_IN_VIEW = 6;

export const select: FieldView = {
  Input({ field, cell, input }) {
    const options = (field.options ?? []).map((option) => ({ value: option, label: option }));
    const props = { ...input, options, value: textIn(cell) };
    return options.length > MOST_OPTIONS_IN_VIEW ? (
      <Select {...props} />
    ) : (
      <Choice {...props} onClear={field.required ? undefined : () => input.onChange(null)} />
    );
  },
  Answer: ({ value }) => <Text selectable>{value}</Text>,
};

function Ticked(): ReactNode {
  return <Text>{useStrings()('ticked')}</Text>;
}

export const checkbox: FieldView = {
  Input: ({ cell, input }) => <Checkbox {...input} value={cell.answer === true} />,
  Answer: Ticked,
  blank: 'unticked',
};
