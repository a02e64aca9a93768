import { listUntypedNames } from '@safety/contract';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../../core';
import { Select, useOverlays, type InputProps } from '../../../ui';
import type { Option } from '../../../ui/inputs/option-list';
import { useStrings } from './strings';
import { TypeDialog } from './type-dialog';

interface Props extends InputProps<string | null> {
  options: readonly Option<string>[];
}

/** An admin's choice of a type. One can be made on the spot, also of a name that is on record. */
export function TypeField({ options, onChange, ...field }: Props): ReactNode {
  const t = useStrings();
  const { ask } = useOverlays();
  const untyped = (useApiQuery(listUntypedNames, {}).data?.items ?? []).map(({ name, count }) => ({
    value: name,
    label: name,
    detail: t('noTypeYet', { count }),
  }));
  const make = (name?: string): Promise<string | undefined> =>
    ask((close) => <TypeDialog name={name} close={close} />);

  async function choose(chosen: string | null): Promise<void> {
    const name = untyped.find(({ value }) => value === chosen)?.value;
    const id = name ? await make(name) : chosen;
    if (id) onChange(id);
  }

  return (
    <Select
      {...field}
      clearable={false}
      options={[...options, ...untyped]}
      add={{ label: t('add'), make }}
      onChange={(chosen) => void choose(chosen)}
    />
  );
}
