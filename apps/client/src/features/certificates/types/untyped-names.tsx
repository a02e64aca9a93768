import { listUntypedNames } from '@safety/contract';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../../core';
import { List, Section, Text, useOverlays } from '../../../ui';
import { usePick } from '../../../ui/inputs/select';
import { useCertificateTypes } from '../data';
import { useStrings } from './strings';
import { TypeDialog } from './type-dialog';

/** The names that meet no requirement. Each can become a type, or a spelling of one. */
export function UntypedNames(): ReactNode {
  const t = useStrings();
  const pick = usePick();
  const { ask } = useOverlays();
  const types = useCertificateTypes();
  const names = useApiQuery(listUntypedNames, {}).data?.items;
  if (!types || !names?.length) return null;

  const place = async (name: string): Promise<void> => {
    const id = await pick({
      label: t('whichType', { name }),
      options: types.all.map((type) => ({ value: type.id, label: type.name })),
      add: {
        label: t('add'),
        make: () => ask((close) => <TypeDialog name={name} close={() => close()} />),
      },
    });
    const known = types.get(id);
    if (!known) return;
    const type = { ...known, spellings: [...known.spellings, name] };
    await ask((close) => <TypeDialog type={type} close={close} />);
  };

  return (
    <Section title={t('untyped')}>
      <Text color="muted">{t('untypedMessage')}</Text>
      <List
        label={t('untyped')}
        source={{ data: names.map((one) => ({ ...one, id: one.name })) }}
        row={({ name, count }) => ({
          title: name,
          subtitle: t('certificates', { count }),
          onPress: () => void place(name),
        })}
        empty={null}
      />
    </Section>
  );
}
