import type { FieldDef } from '@safety/domain';
import type { Entry } from '@safety/sync';
import type { ReactNode } from 'react';
import { useSync } from '../../core';
import { Button, Notice, useFailureText, useReplace } from '../../ui';
import { decimalMark } from '../../ui/language/current';
import { draftHref } from './addresses';
import { reopenAsDraft } from './drafts/stored-drafts';
import type { QueuedForm } from './offline';
import { useStrings } from './strings';

interface Props {
  entry: Entry<QueuedForm>;
  fields: readonly FieldDef[] | undefined;
}

/** Why a form failed, and what can be done about it. */
export function Refusal({ entry, fields }: Props): ReactNode {
  const t = useStrings();
  const sync = useSync();
  const failureText = useFailureText();
  const replace = useReplace();
  if (!entry.failure) return null;

  const details = Object.entries(entry.failure.fields ?? {}).map(([path, message]) => {
    const field = fields?.find(({ key }) => `${path}.`.startsWith(`values.${key}.`));
    return field ? t('refusedAnswer', { label: field.label, message }) : message;
  });
  const reopen = async (): Promise<void> =>
    replace(draftHref(await reopenAsDraft(sync, entry, decimalMark())));

  return (
    <Notice
      tone="danger"
      title={t('refused')}
      message={[failureText({ ...entry.failure, fields: {} }), ...details, t('answersKept')].join(
        '\n',
      )}
    >
      <Button grow label={t('retry')} onPress={() => sync.retry(entry.id)} />
      <Button grow label={t('reopen')} onPress={reopen} />
    </Notice>
  );
}
