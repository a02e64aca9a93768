import type { Cell, CompiledForm, DecimalMark, FormValue } from '@safety/domain';
import type { PickerHost } from '../../core/files/file-picker';

export interface FieldState extends Cell {
  /** The answer is from the person's last form, and they have not touched it. */
  remembered: boolean;
  /** Submit has been tried, so whatever is wrong is shown. */
  checked: boolean;
  /** Each new number above 0 scrolls the screen to this field. */
  attention: number;
}

/** What the renderer draws and changes. Its owner decides where the answers are kept. */
export interface FormState {
  form: CompiledForm;
  decimalMark: DecimalMark;
  subscribe: (listener: () => void) => () => void;
  /** The same object until something in it changes. */
  field: (key: string) => FieldState;
  answer: (key: string, answer: FormValue) => void;
}

/** What the form's owner does about its files. */
export interface FormFiles {
  /** The address of the screen that shows a file. */
  hrefOf: (fileKey: string) => string;
  hostFor?: (fieldKey: string) => PickerHost;
}
