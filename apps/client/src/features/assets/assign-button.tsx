import { assetContentSchema } from '@safety/contract';
import { assetTitle } from '@safety/domain';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { useForm, useMe, useSync } from '../../core';
import { FormDialog } from '../../core/form-dialog';
import { Button, Select, useOverlays } from '../../ui';
import { useDirectory, usePersonOptions } from '../people';
import { useRegister } from './data';
import { OperatorNotice } from './notices/operator-notice';
import type { ShownAsset } from './register';
import { useStrings } from './strings';
import { editAsset } from './writes';

const schema = assetContentSchema.pick({ assignedUserId: true });

function AssignDialog({ opened, close }: { opened: ShownAsset; close: () => void }): ReactNode {
  const t = useStrings();
  const sync = useSync();
  const me = useMe();
  const asset = useRegister()?.get(opened.id) ?? opened;
  const options = usePersonOptions(useDirectory()?.all, [opened.assignedUserId]);
  const form = useForm({
    schema,
    initial: { assignedUserId: opened.assignedUserId },
    save: (values) => editAsset(sync, opened, values, asset).then(close),
  });
  const person = form.field('assignedUserId');
  return (
    <FormDialog title={t('assignTitle', { name: assetTitle(asset) })} form={form} close={close}>
      <Select label={t('assignedTo')} options={options} {...person} />
      {person.value !== null && <OperatorNotice affirm asset={asset} userId={person.value} />}
      {person.value !== me.id && (
        <Button label={t('assignToMe')} onPress={() => person.onChange(me.id)} />
      )}
    </FormDialog>
  );
}

export function AssignButton({ asset }: { asset: ShownAsset }): ReactNode {
  const t = useStrings();
  const { ask } = useOverlays();
  const open = (): void => void ask((close) => <AssignDialog opened={asset} close={close} />);
  return <Button grow label={t('assign')} icon={UserCheck} onPress={open} />;
}
