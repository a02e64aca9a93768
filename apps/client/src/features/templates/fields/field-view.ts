import type { Cell, FieldDef, FormValue } from '@safety/domain';
import type { ComponentType, ReactNode } from 'react';
import type { PickerHost } from '../../../core/files/file-picker';
import type { InputProps } from '../../../ui';
import type { FormState } from '../form-state';

/** What the form's owner does about its files. */
export interface FormFiles {
  /** The address of the screen that shows a file. */
  hrefOf?: (fileKey: string) => string;
  hostFor?: (path: string) => PickerHost;
  /** Resolves once every photo that was chosen is in its field. */
  allArrive?: () => Promise<unknown>;
}

/** What a form's owner hands to the renderer. */
export interface FormHost {
  state: FormState;
  files: FormFiles;
  /** Drawn beside a person on a crew sign-on, and in its picker. */
  signerBadge?: (userId: string) => ReactNode;
  /** Drawn under a critical check while it is failed. */
  criticalAdvice?: ReactNode;
}

interface Nesting {
  /** For a group: draws one of its fields as it stands in one row. */
  drawColumn: (column: FieldDef, row: number) => ReactNode;
}

export interface FieldInputProps extends FormHost, Nesting {
  field: FieldDef;
  path: string;
  cell: Cell;
  /** What an input of the kit needs besides its value. */
  input: Omit<InputProps<FormValue>, 'value'>;
}

export interface FieldAnswerProps extends Nesting {
  field: FieldDef;
  value: NonNullable<FormValue>;
  files: FormFiles;
}

/** How one type of field is drawn. */
export interface FieldView {
  Input: ComponentType<FieldInputProps>;
  Answer?: ComponentType<FieldAnswerProps>;
  /** The words for no answer, where the usual ones would not do. */
  blank?: 'unticked';
  /** In a row of a group, it can share a line. */
  short?: boolean;
  /** Whether more typing cannot mend an invalid answer, so that its error need not wait for Submit. */
  failsEarly?: (cell: Cell, field: FieldDef) => boolean;
}

export function textOf(value: FormValue): string {
  return typeof value === 'string' ? value : '';
}

export const textIn = ({ answer }: Cell): string | null => textOf(answer) || null;
