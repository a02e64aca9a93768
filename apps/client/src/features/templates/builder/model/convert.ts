import type { DraftContent, DraftField } from '@safety/contract';
import {
  formatNumber,
  isRemembered,
  limitsOf,
  readNumber,
  type Condition,
  type DecimalMark,
  type FieldDef,
} from '@safety/domain';
import {
  answersOf,
  blankField,
  comparedWith,
  everyField,
  hasOptions,
  takesAnswer,
  type DraftCondition,
} from './outline';

export interface Definition {
  title: string;
  language: string;
  fields: readonly FieldDef[];
}

export const BLANK_FORM: Definition = { title: '', language: 'en', fields: [] };

/** A version or a starter, as a draft. Its keys serve as the ids of its fields. */
export function draftOf({ title, language, fields }: Definition, mark: DecimalMark): DraftContent {
  const earlier = new Map<string, DraftField>();
  const typed = (value: unknown): string =>
    typeof value === 'number' ? formatNumber(value, mark) : '';

  function conditionOf({ key, test, value }: Condition): DraftField['showIf'] {
    const source = earlier.get(key);
    const wanted = Array.isArray(value) ? value.map((text) => text.normalize()) : [];
    const optionIds = (source ? answersOf(source) : [])
      .filter(({ text }) => wanted.includes(text.normalize()))
      .map(({ id }) => id);
    return { fieldId: key, test, optionIds, number: typed(value) };
  }

  function fieldOf({ key, label, type, required, ...more }: FieldDef): DraftField {
    const field: DraftField = {
      ...blankField(key, type),
      key,
      label,
      required,
      help: more.help ?? '',
      remember: more.remember ?? true,
      critical: more.critical ?? false,
      options: (more.options ?? []).map((text, index) => ({ id: String(index), text })),
      formula: more.formula ?? '',
      min: typed(more.min),
      max: typed(more.max),
      showIf: more.showIf ? conditionOf(more.showIf) : null,
      fields: type === 'group' ? (more.fields ?? []).map(fieldOf) : undefined,
    };
    earlier.set(key, field);
    return field;
  }

  return { title, language, folderId: null, fields: fields.map(fieldOf) };
}

/** A draft's fields as they would be published: each with only what its type uses. */
export function definitionsOf(fields: readonly DraftField[], mark: DecimalMark): FieldDef[] {
  const byId = new Map(everyField(fields).map((field) => [field.id, field]));
  function numberIn(text: string): number | undefined {
    const value = text && readNumber(text, mark).value;
    return typeof value === 'number' ? value : undefined;
  }

  function conditionOf(showIf: DraftCondition): Condition {
    const { test, optionIds } = showIf;
    const source = byId.get(showIf.fieldId);
    const key = source?.key ?? '';
    if (!source || comparedWith(test) === 'nothing') return { key, test };
    if (comparedWith(test) === 'number') return { key, test, value: numberIn(showIf.number) };
    const chosen = answersOf(source).filter(({ id }) => optionIds.includes(id));
    return { key, test, value: textsOf(chosen) };
  }

  function definitionOf({ key, type, ...field }: DraftField): FieldDef {
    return {
      key,
      type,
      label: field.label.trim(),
      required: field.required && takesAnswer(type),
      ...(field.help.trim() && { help: field.help.trim() }),
      ...(hasOptions(type) && { options: textsOf(field.options) }),
      ...(isRemembered(type) && !field.remember && { remember: false }),
      ...(limitsOf(type) && { min: numberIn(field.min), max: numberIn(field.max) }),
      ...(field.showIf && { showIf: conditionOf(field.showIf) }),
      ...(type === 'calc' && { formula: field.formula }),
      ...(type === 'check' && field.critical && { critical: true }),
      ...(type === 'group' && { fields: (field.fields ?? []).map(definitionOf) }),
    };
  }

  return fields.map(definitionOf);
}

function textsOf(options: DraftField['options']): string[] {
  return options.map(({ text }) => text.trim()).filter(Boolean);
}
