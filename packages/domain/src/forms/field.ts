export const FIELD_TYPES = [
  'text',
  'number',
  'select',
  'checkbox',
  'date',
  'signature',
  'photo',
  'calc',
] as const;
export type FieldType = (typeof FIELD_TYPES)[number];

export interface FieldDef {
  key: string;
  label: string;
  type: FieldType;
  required: boolean;
  options?: string[] | null;
  formula?: string | null;
  /** False keeps a select or checkbox from opening with the person's last answer. */
  remember?: boolean | null;
}

/** One answer: as it was typed in a draft, and as it is stored in a submission. */
export type FormValue = string | number | boolean | null;
/** By field key. */
export type FormValues = Record<string, FormValue>;

/** What is wrong with one input: an English sentence, which is also its key for translation. */
export interface Problem {
  message: string;
  /** Fills the sentence's `{{placeholders}}`. */
  values?: Record<string, string | number>;
}

/** An answer's stored value, which is null if it is blank or has a problem. */
export interface Reading {
  value: FormValue;
  problem?: Problem;
}

export function refuse(message: string, values?: Problem['values']): Reading {
  return { value: null, problem: { message, values } };
}
