import { useMemo, type ReactNode } from 'react';
import { Select, type InputBinding } from '../../ui';
import { MultiSelect } from '../../ui/inputs/multi-select';
import { useCertificateTypes } from '../certificates';
import { useTemplateOptions } from '../templates';
import { assetOptions } from './listing';
import type { Register } from './register';
import { useStrings } from './strings';

interface Props {
  register: Register;
  assetId: string | undefined;
  parent: InputBinding<string | null>;
  forms: InputBinding<string[]>;
  requiredType: InputBinding<string | null>;
}

/** What only supervisors and admins set. */
export function SetupFields({ register, assetId, parent, forms, requiredType }: Props): ReactNode {
  const t = useStrings();
  const templates = useTemplateOptions() ?? [];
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
        options={templates}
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
