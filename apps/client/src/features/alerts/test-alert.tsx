import { listSupervisors, sendTestAlert } from '@safety/contract';
import { router } from 'expo-router';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useApiQuery, useApiWrite, useForm } from '../../core';
import { FormDialog } from '../../core/form-dialog';
import { Button, Loaded, Select, Text, useOverlays } from '../../ui';
import { useStrings } from './strings';

function TestDialog({ close }: { close: () => void }): ReactNode {
  const t = useStrings();
  const write = useApiWrite();
  const responders = useApiQuery(listSupervisors, {});
  const form = useForm({
    schema: sendTestAlert.body,
    initial: { recipientId: null as string | null },
    async save(body) {
      const { id } = await write(sendTestAlert, { body });
      close();
      router.push(`/alerts?id=${id}`);
    },
  });
  return (
    <FormDialog title={t('sendTest')} submitLabel={t('send')} form={form} close={close}>
      <Text>{t('testMessage')}</Text>
      <Loaded source={responders}>
        {({ items }) => (
          <Select
            label={t('testRecipient')}
            mark="optional"
            hint={t('testRecipientHint')}
            options={items.map(({ id, name }) => ({ value: id, label: name }))}
            {...form.field('recipientId')}
          />
        )}
      </Loaded>
    </FormDialog>
  );
}

export function TestAlertButton(): ReactNode {
  const t = useStrings();
  const { ask } = useOverlays();
  const open = (): void => void ask((close) => <TestDialog close={close} />);
  return <Button grow icon={Send} label={t('sendTest')} onPress={open} />;
}
