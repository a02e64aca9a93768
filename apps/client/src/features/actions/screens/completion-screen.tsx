import { completeAction, IMAGE_TYPES, type Action } from '@safety/contract';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { FileField, useForm, useSync } from '../../../core';
import { FormScreen } from '../../../core/form-screen';
import { Card, Text, TextField, useLeave, useOverlays } from '../../../ui';
import { assetOf, useActionTitle } from '../action-row';
import { actionHref, photoHref } from '../addresses';
import { useAction } from '../data';
import { reportDone, type QueuedCompletion } from '../offline';
import { AwaitedAction } from './action-detail';
import { useStrings } from './strings';

const schema = completeAction.body.pick({ note: true, photoKey: true });

function CompletionForm({ action }: { action: Action }): ReactNode {
  const t = useStrings();
  const sync = useSync();
  const { toast } = useOverlays();
  const title = useActionTitle()(action);
  const { id, round, note, sentBackReason } = action;
  const leave = useLeave(actionHref(id));
  const form = useForm({
    schema,
    initial: { note: '', photoKey: null as string | null },
    async save(report) {
      const body = { ...report, round, at: sync.now() };
      const completion: QueuedCompletion = { params: { id }, body, action };
      await sync.enqueue(reportDone, completion);
      toast(t('completionSaved'));
      leave();
    },
  });
  const task = sentBackReason ?? note;
  return (
    <FormScreen
      title={t('completeTitle')}
      subtitle={assetOf(action)}
      parent={actionHref(id)}
      form={form}
      submitLabel={t('completeTitle')}
    >
      <Card>
        <Text variant="strong">{title}</Text>
        {task ? <Text>{task}</Text> : null}
      </Card>
      <TextField
        kind="paragraph"
        label={t('whatWasDone')}
        mark="required"
        {...form.field('note')}
      />
      <FileField
        label={t('photoOfWork')}
        types={IMAGE_TYPES}
        hrefOf={photoHref}
        {...form.field('photoKey')}
      />
    </FormScreen>
  );
}

export function CompletionScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const source = useAction(id);
  // Kept as it was opened, so that what is being typed survives the action leaving the device.
  const [opened, setOpened] = useState<Action>();
  if (source.data && opened?.id !== id) setOpened(source.data);
  return opened ? (
    <CompletionForm key={opened.id} action={opened} />
  ) : (
    <AwaitedAction id={id} {...source} />
  );
}
