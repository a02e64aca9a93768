import { useMemo, type ReactNode } from 'react';
import { compareNames, Select, type InputProps } from '../../ui';
import { MultiSelect } from '../../ui/multi-select';
import { useCertificateTypes } from '../certificates';
import { useTemplates } from '../templates';
import { assetOptions } from './listing';
import type { Register } from './register';
import { useStrings } from './strings';

type Bound<Value> = Omit<InputProps<Value>, 'label'>;

interface Props {
  register: Register;
  assetId: string | undefined;
  parent: Bound<string | null>;
  forms: Bound<string[]>;
  requiredType: Bound<string | null>;
}

/** What only supervisors and admins set. */
export function SetupFields({ register, assetId, parent, forms, requiredType }: Props): ReactNode {
  const t = useStrings();
  const templates = useTemplates() ?? [];
  const types = useCertificateTypes()?.all ?? [];
  const parents = useMemo(
    () =>
      assetOptions(
        register.all.filter(
          ({ id, retired }) => id !== assetId && (!retired || id === parent.value),
        ),
      ),
    [register, assetId, parent.value],
  );
  return (
    <>
      <MultiSelect
        label={t('forms')}
        chooseLabel={t('attachForms')}
        options={templates
          .map(({ id, title }) => ({ value: id, label: title }))
          .sort((a, b) => compareNames(a.label, b.label))}
        {...forms}
      />
      <Select
        label={t('required')}
        hint={t(types.length > 0 ? 'requiredHint' : 'noTypes')}
        options={types
          .filter(({ id, retired }) => !retired || id === requiredType.value)
          .map(({ id, name }) => ({ value: id, label: name }))}
        {...requiredType}
      />
      <Select label={t('partOf')} hint={t('partOfHint')} options={parents} {...parent} />
    </>
  );
}
