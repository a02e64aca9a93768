import {
  assetTitle,
  type AssetChange,
  type AssetContent,
  type AssetFieldValue,
} from '@safety/domain';
import { useCertificateTypes } from '../../certificates';
import { useDirectory } from '../../people';
import { useTemplates } from '../../templates';
import type { Register } from '../register';
import { useNoticeStrings } from './strings';

/** The app writes text, but the API also takes numbers and yes or no. */
export function useFieldText(): (value: AssetFieldValue) => string {
  const t = useNoticeStrings();
  return (value) => (typeof value === 'boolean' ? t(value ? 'yes' : 'no') : String(value ?? ''));
}

/** Puts an edit's changes into words, one to a line, with names in place of ids. */
export function useChangesText(register: Register): (changes: readonly AssetChange[]) => string {
  const t = useNoticeStrings();
  const fieldText = useFieldText();
  const directory = useDirectory();
  const types = useCertificateTypes();
  const templates = useTemplates();

  function valueText(property: string, value: AssetChange['to']): string {
    if (Array.isArray(value)) {
      const titleOf = (id: string): string =>
        templates?.find((template) => template.id === id)?.title ?? t('retiredForm');
      return value.map(titleOf).join(', ') || t('none');
    }
    const text = fieldText(value);
    if (!text) return t(property === 'assignedUserId' ? 'nobody' : 'none');
    if (property === 'assignedUserId') return directory?.get(text)?.name ?? t('unknown');
    if (property === 'requiredTypeId') return types?.get(text)?.name ?? t('unknown');
    if (property !== 'parentId') return text;
    const parent = register.get(text);
    return parent ? assetTitle(parent) : t('unknown');
  }

  return (changes) =>
    changes
      .map(({ property, field, from, to }) =>
        t('change', {
          what: field ?? t(property as Exclude<keyof AssetContent, 'fields'>),
          from: valueText(property, from),
          to: valueText(property, to),
        }),
      )
      .join('\n');
}
