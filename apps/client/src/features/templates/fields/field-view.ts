import type { Cell, DecimalMark, FieldDef, FormValue } from '@safety/domain';
import type { ComponentType } from 'react';
import type { InputProps } from '../../../ui';
import type { FormFiles } from '../form-state';

export interface FieldInputProps {
  field: FieldDef;
  cell: Cell;
  decimalMark: DecimalMark;
  files: FormFiles;
  /** What an input of the kit needs besides its value. */
  input: Omit<InputProps<FormValue>, 'value'>;
}

export interface FieldAnswerProps {
  field: FieldDef;
  value: NonNullable<FormValue>;
  files: FormFiles;
}

/** How one type of field is drawn. */
export interface FieldView {
  Input: ComponentType<FieldInputProps>;
  Answer: ComponentType<FieldAnswerProps>;
  /** The words for no answer, where the usual ones would not do. */
  blank?: 'unticked';
  /** Whether more typing cannot mend an invalid answer, so that its error need not wait for Submit. */
  failsEarly?: (answer: FormValue) => boolean;
}

export function textIn({ answer }: Cell): string | null {
  return typeof answer === 'string' ? answer : null;
}
